export { CareCallRow } from './components/CareCallRow';
export { CreditsScreen } from './screens/CreditsScreen';
export { SettingsScreen } from './screens/SettingsScreen';
export { configApi } from './store/configApi';
