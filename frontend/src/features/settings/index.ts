export { CareCallRow } from './components/CareCallRow';
export { CreditsScreen } from './screens/CreditsScreen';
export { PreferencesScreen } from './screens/PreferencesScreen';
export { configApi } from './store/configApi';
