import memoize from 'lodash/memoize.js';

/** What a screen or message shows in place of a null value. */
export const MISSING_VALUE_TEXT = '–';

// `en-IN` in every language: other locales change the digits or drop lakh grouping.
const getNumberFormat = memoize(
  (maximumFractionDigits: number) => new Intl.NumberFormat('en-IN', { maximumFractionDigits }),
);

const rupeesAndPaiseFormat = new Intl.NumberFormat('en-IN', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** Returns `value` in Latin digits with lakh grouping (2,06,397), or a dash for null. */
export function formatNumber(value: number | null, maxFractionDigits = 0): string {
  if (value === null) return MISSING_VALUE_TEXT;
  const text = getNumberFormat(maxFractionDigits).format(value);
  return text === '-0' ? '0' : text;
}

/** Returns `₹1,24,500`, with paise only when there are any: `₹12.50`. */
export function formatRupees(rupees: number): string {
  return `₹${Number.isInteger(rupees) ? formatNumber(rupees) : rupeesAndPaiseFormat.format(rupees)}`;
}

/** Returns a mobile or toll-free number as it is written in India: `98765 43210`. */
export function formatPhone(phone: string): string {
  return phone
    .replace(/^\+91(\d{5})(\d{5})$/, '$1\u00a0$2')
    .replace(/^(1800|1860)(\d{3})(\d{4})$/, '$1\u00a0$2\u00a0$3');
}
