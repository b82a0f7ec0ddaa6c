export { BrandMark } from './components/BrandMark';
export { LanguageGrid } from './components/LanguageGrid';
export { useLanguageSync } from './hooks/useLanguageSync';
export { CodeEntryScreen } from './screens/CodeEntryScreen';
export { FirstSyncScreen } from './screens/FirstSyncScreen';
export { LanguagePickerScreen } from './screens/LanguagePickerScreen';
export { PhoneEntryScreen } from './screens/PhoneEntryScreen';
export { changeLanguage, deleteAccount, saveProfile, signOut } from './store/sessionThunks';
