export { ALERT_TYPE_STYLES } from './alertStyles';
export { AlertExplanation } from './components/AlertExplanation';
export { FarmerHeaderActions } from './components/FarmerHeaderActions';
export const AlertDetailScreen = () => null;
export const AlertListScreen = () => null;
