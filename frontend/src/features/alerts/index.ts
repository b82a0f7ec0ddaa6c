export const AlertDetailScreen = () => null;
export const AlertListScreen = () => null;
