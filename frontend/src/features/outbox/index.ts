export const PendingWritesScreen = () => null;
