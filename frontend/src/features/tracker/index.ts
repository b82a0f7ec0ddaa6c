export const ActivityFormScreen = () => null;
export const TrackerScreen = () => null;
