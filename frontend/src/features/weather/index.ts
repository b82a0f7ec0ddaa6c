export { WeatherSummaryCard } from './components/WeatherSummaryCard';
export { WeatherDayScreen } from './screens/WeatherDayScreen';
export { WeatherScreen } from './screens/WeatherScreen';
