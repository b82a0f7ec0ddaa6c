export const StationScreen = () => null;
