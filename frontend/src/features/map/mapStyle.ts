export const MAP_COLORS = {
  sea: '#BFE3F7',
  river: '#7CC0EA',
  foreignLand: '#ECEEF0',
  land: '#EAF4DC',
  border: '#94AD8B',
  builtUpArea: '#F6E2B8',
  builtUpAreaBorder: '#EBCF96',
};

export const PLACE_STYLES = {
  city: { textSize: 'body', isBold: true, dotRadius: 5 },
  town: { textSize: 'label', isBold: true, dotRadius: 4 },
  village: { textSize: 'caption', isBold: false, dotRadius: 2.5 },
} as const;

export const PIN_SIZE = { width: 36, height: 48 };
