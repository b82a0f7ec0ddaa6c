export { formatQuantity } from './activityFormats';
export { ACTIVITY_TYPE_STYLES } from './activityStyles';
export { ActivityFormScreen } from './screens/ActivityFormScreen';
export { TrackerScreen } from './screens/TrackerScreen';
