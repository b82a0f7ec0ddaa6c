export { PendingWritesScreen } from './screens/PendingWritesScreen';
