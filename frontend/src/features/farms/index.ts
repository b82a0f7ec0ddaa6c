export const FarmDetailScreen = () => null;
export const FarmFormScreen = () => null;
export const FarmListScreen = () => null;
