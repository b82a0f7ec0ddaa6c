export const MAP_COLORS = {
  sea: '#BFE3F7',
  river: '#7CC0EA',
  foreignLand: '#ECEEF0',
  land: '#E8F3D8',
  states: ['#F3F5D9', '#DFF1DC', '#F8F2D8', '#E8F3D8', '#D8EFE2', '#EFF1E4'],
  grid: '#47556914',
  border: '#94AD8B',
  builtUpArea: '#F7DCA6',
  builtUpAreaBorder: '#E8C47E',
};

export const PLACE_STYLES = {
  city: { textSize: 'body', isBold: true, dotRadius: 5 },
  town: { textSize: 'label', isBold: true, dotRadius: 4 },
  village: { textSize: 'caption', isBold: false, dotRadius: 2.5 },
} as const;

export const PIN_SIZE = { width: 36, height: 48 };
