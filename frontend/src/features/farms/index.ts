export const FarmDetailScreen = () => null;
export const FarmFormScreen = () => null;
export const FarmListScreen = () => null;
export { FarmChip } from './components/FarmChip';
export { FirstFarmCard } from './components/FirstFarmCard';
export { NoPlotView } from './components/NoPlotView';
