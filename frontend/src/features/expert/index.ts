export { useLiveQuestions } from './hooks/useLiveQuestions';
export { AssignmentsScreen } from './screens/AssignmentsScreen';
export { ExpertThreadScreen } from './screens/ExpertThreadScreen';
export { QueueScreen } from './screens/QueueScreen';
