import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatNumber, parseNumberInput, parsePhoneInput } from '..';

describe('parseNumberInput', () => {
  it.each([
    ['1,25,000', 125000],
    ['125,000', 125000],
    ['५००', 500],
    ['૧૨.૫', 12.5],
    ['౧,౨౦౦', 1200],
    ['೯೦', 90],
    ['₹ 500', 500],
    ['Rs. 1,500/-', 1500],
    [' 2.5 ', 2.5],
    ['.5', 0.5],
    ['-4', -4],
  ])('parses %j as %d', (text, expected) => {
    expect(parseNumberInput(text)).toBe(expected);
  });

  it.each(['2,5', '2,50', '0,500', '', ' ', '₹', '1.2.3', '1e5', '0x10', '2 5', 'abc'])(
    'returns null for %j',
    (text) => {
      expect(parseNumberInput(text)).toBeNull();
    },
  );

  it('parses every number that formatNumber writes', () => {
    const property = fc.property(fc.nat(), (paise) => {
      expect(parseNumberInput(formatNumber(paise / 100, 2))).toBe(paise / 100);
    });
    fc.assert(property, { seed: 1 });
  });

  it('returns null or a finite number for any text', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(Number.isFinite(parseNumberInput(text) ?? 0)).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('parsePhoneInput', () => {
  it.each([
    '+91 98765 43210',
    '098765-43210',
    '९८७६५४३२१०',
    '919876543210',
    '\u202a9876543210\u202c',
  ])('normalises %j to E.164', (text) => {
    expect(parsePhoneInput(text)).toBe('+919876543210');
  });

  it('keeps a national number that starts with 91', () => {
    expect(parsePhoneInput('9123456789')).toBe('+919123456789');
  });

  it.each(['', '98765', '1234567890', '+1 987 654 3210', '98765432101'])(
    'returns null for %j',
    (text) => {
      expect(parsePhoneInput(text)).toBeNull();
    },
  );
});
