export { ActivityFormScreen } from './screens/ActivityFormScreen';
export { TrackerScreen } from './screens/TrackerScreen';
