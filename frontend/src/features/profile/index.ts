export const ProfileSetupScreen = () => null;
export const ProfileFormScreen = () => null;
