export { FarmChip } from './components/FarmChip';
export { FirstFarmCard } from './components/FirstFarmCard';
export { NoPlotView } from './components/NoPlotView';
export { FarmDetailScreen } from './screens/FarmDetailScreen';
export { FarmFormScreen } from './screens/FarmFormScreen';
export { FarmListScreen } from './screens/FarmListScreen';
