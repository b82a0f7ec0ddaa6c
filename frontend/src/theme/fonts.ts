import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansGujarati_400Regular } from '@expo-google-fonts/noto-sans-gujarati/400Regular';
import { NotoSansGujarati_700Bold } from '@expo-google-fonts/noto-sans-gujarati/700Bold';
import { NotoSansKannada_400Regular } from '@expo-google-fonts/noto-sans-kannada/400Regular';
import { NotoSansKannada_700Bold } from '@expo-google-fonts/noto-sans-kannada/700Bold';
import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import { NotoSansTelugu_700Bold } from '@expo-google-fonts/noto-sans-telugu/700Bold';

// One family per weight: Android falls back to the system font when given `fontWeight`.
export const FONT_ASSETS = {
  'devanagari-regular': NotoSansDevanagari_400Regular,
  'devanagari-bold': NotoSansDevanagari_700Bold,
  'gujarati-regular': NotoSansGujarati_400Regular,
  'gujarati-bold': NotoSansGujarati_700Bold,
  'kannada-regular': NotoSansKannada_400Regular,
  'kannada-bold': NotoSansKannada_700Bold,
  'telugu-regular': NotoSansTelugu_400Regular,
  'telugu-bold': NotoSansTelugu_700Bold,
};

const SCRIPT_PATTERNS = [
  ['gujarati', /[\u0a80-\u0aff]/],
  ['telugu', /[\u0c00-\u0c7f]/],
  ['kannada', /[\u0c80-\u0cff]/],
] as const;

/** Matches a run of one of the scripts above, with its spaces, digits, punctuation and joiners. */
const SCRIPT_RUN_PATTERN = new RegExp(
  `(${SCRIPT_PATTERNS.map(([, { source }]) => `${source}(?:${source}|[ -@]|\u200c|\u200d)*`).join('|')})`,
);

/**
 * `widthRatio` compares the width of a word with that of a Latin word of the same length.
 * Each font reserves space for signs below the letters, which lifts them above the middle of their
 * line; `baselineShift`, in ems, levels them with the icon beside them.
 */
const FONT_METRICS = {
  devanagari: { widthRatio: 1, baselineShift: 0.07 },
  gujarati: { widthRatio: 1, baselineShift: 0.07 },
  telugu: { widthRatio: 1, baselineShift: 0.1 },
  kannada: { widthRatio: 1.16, baselineShift: 0.16 },
};

/** Returns the script whose font `text` needs. The Devanagari font also serves Latin. */
function detectScript(text: string): keyof typeof FONT_METRICS {
  return SCRIPT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'devanagari';
}

export function getFontFamily(text: string, isBold: boolean): keyof typeof FONT_ASSETS {
  return `${detectScript(text)}-${isBold ? 'bold' : 'regular'}`;
}

export function getFontMetrics(text: string) {
  return FONT_METRICS[detectScript(text)];
}

/** Splits `text` into runs that each need one font. */
export function splitByScript(text: string): string[] {
  return text.split(SCRIPT_RUN_PATTERN).filter(Boolean);
}
