export { ProfileFormScreen } from './screens/ProfileFormScreen';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
