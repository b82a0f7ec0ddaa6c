export { AdviceScreen } from './screens/AdviceScreen';
