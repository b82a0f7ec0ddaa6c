export { RefusalActions } from './components/RefusalActions';
export { PendingWritesScreen } from './screens/PendingWritesScreen';
