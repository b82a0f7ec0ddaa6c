export const WeatherDayScreen = () => null;
export const WeatherScreen = () => null;
