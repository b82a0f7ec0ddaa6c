export const PreferencesScreen = () => null;
export const CreditsScreen = () => null;
