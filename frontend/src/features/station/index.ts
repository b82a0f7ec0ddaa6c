export { SensorGrid } from './components/SensorGrid';
export { StationStatusTag } from './components/StationStatusTag';
export { StationTile } from './components/StationTile';
export { useLinkedStation } from './hooks/useLinkedStation';
export { useSensorFormats } from './hooks/useSensorFormats';
export { StationScreen } from './screens/StationScreen';
