export { ALERT_TYPE_STYLES } from './alertStyles';
export { AlertCard } from './components/AlertCard';
export { AlertExplanation } from './components/AlertExplanation';
export { FarmerHeaderActions } from './components/FarmerHeaderActions';
export { AlertDetailScreen } from './screens/AlertDetailScreen';
export { AlertListScreen } from './screens/AlertListScreen';
export { selectUnreadAlerts } from './store/alertSelectors';
export { changeAlertState, completeAlert } from './store/alertThunks';
