export { WeatherSummaryCard } from './components/WeatherSummaryCard';
export { useFarmWeather } from './hooks/useFarmWeather';
export { WeatherDayScreen } from './screens/WeatherDayScreen';
export { WeatherScreen } from './screens/WeatherScreen';
