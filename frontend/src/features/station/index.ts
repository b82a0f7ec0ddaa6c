export { SensorGrid } from './components/SensorGrid';
export { StationStatusTag } from './components/StationStatusTag';
export { StationTile } from './components/StationTile';
export { useLinkedStation } from './hooks/useLinkedStation';
export { StationScreen } from './screens/StationScreen';
