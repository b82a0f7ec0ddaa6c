export const AdminNavigator = () => null;
