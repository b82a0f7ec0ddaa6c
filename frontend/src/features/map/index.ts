export { LocationCaption } from './components/LocationCaption';
export { MapPreview } from './components/MapPreview';
export { PinPicker } from './components/PinPicker';
export { formatDistrict, searchDistricts } from './data/districtSearch';
export { localizePlaceName } from './data/places';
export { useLocationLabel } from './hooks/useLocationLabel';
