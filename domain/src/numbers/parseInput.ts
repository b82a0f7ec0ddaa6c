/** Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada and Malayalam digits. */
const INDIC_DIGIT_PATTERN = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;

/** Zero-width and directional marks, which arrive with text pasted from contacts and messages. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

const CURRENCY_PATTERN = /^(₹|rs\.?|inr|रु\.?|रू\.?)\s*|\s*(₹|\/-)$/gi;

/** Digits without commas, in lakh grouping (1,25,000) or in thousands (125,000), then decimals. */
const NUMBER_PATTERN = /^[+-]?((\d+|[1-9]\d?(,\d{2})*,\d{3}|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?|\.\d+)$/;

const MOBILE_NUMBER_PATTERN = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/;

/** Returns `text` trimmed, with Latin digits and without invisible characters. */
export function normalizeDigits(text: string): string {
  // Each Indic block has its zero at a code point that ends in hexadecimal 6.
  const toLatinDigit = (digit: string) => String((digit.charCodeAt(0) % 16) - 6);
  return text
    .replace(INDIC_DIGIT_PATTERN, toLatinDigit)
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .trim();
}

/** Returns `text` with Latin digits and without the spaces and punctuation that group them. */
export function removeDigitSeparators(text: string): string {
  return normalizeDigits(text).replace(/[\s().\u2010-\u2015-]/g, '');
}

/** Returns the number that `text` spells, or null when it is empty, invalid or ambiguous (`2,5`). */
export function parseNumberInput(text: string): number | null {
  const numberText = normalizeDigits(text).replace(CURRENCY_PATTERN, '');
  if (!NUMBER_PATTERN.test(numberText)) return null;
  const value = Number(numberText.replace(/,/g, ''));
  return Number.isFinite(value) ? value : null;
}

/** Returns the Indian mobile number in `text` in E.164 form, or null when there is none. */
export function parsePhoneInput(text: string): string | null {
  const nationalNumber = MOBILE_NUMBER_PATTERN.exec(removeDigitSeparators(text))?.[1];
  return nationalNumber === undefined ? null : `+91${nationalNumber}`;
}
