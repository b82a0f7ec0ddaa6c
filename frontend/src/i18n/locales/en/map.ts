export const map = {
  title: 'Show us your farm',
  label: 'Map',
  hint: 'Drag the map to put the pin near your village.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  confirm: 'My farm is here',
  near: 'Near {{place}}',
  distanceFrom: '{{distance}} km from {{place}}',
  noPlaceNearby: 'Far from any town on the map',
  kilometres: '{{distance}} km',
  showVillages: 'Show the villages here',
} as const;
