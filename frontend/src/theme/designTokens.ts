import tokens from './tokens.json';

export const {
  colors,
  tones,
  spacing,
  cornerRadius,
  fontSizes,
  lineHeightRatio,
  touchTarget,
  pressedOpacity,
  disabledOpacity,
} = tokens;

export type Tone = keyof typeof tones;
export type TextSize = keyof typeof fontSizes;
export type SpacingSize = keyof typeof spacing;

/** The colour of text or an icon: a tone's foreground, or one of the text colours. */
export type ForegroundColor = Tone | 'text' | 'secondary' | 'inverse';

export function getForegroundColor(color: ForegroundColor): string {
  if (color === 'text') return colors.text;
  if (color === 'secondary') return colors.textSecondary;
  return color === 'inverse' ? colors.textInverse : tones[color].foreground;
}
