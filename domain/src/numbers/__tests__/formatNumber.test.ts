import { describe, expect, it } from 'vitest';
import { formatNumber, formatRupees } from '..';

describe('formatNumber', () => {
  it('groups digits in lakhs', () => {
    expect(formatNumber(206397)).toBe('2,06,397');
  });

  it('returns a dash for null', () => {
    expect(formatNumber(null)).toBe('–');
  });

  it('omits the sign of a negative value that rounds to zero', () => {
    expect(formatNumber(-0.2)).toBe('0');
  });
});

describe('formatRupees', () => {
  it('omits the paise of a whole amount', () => {
    expect(formatRupees(124500)).toBe('₹1,24,500');
  });

  it('writes paise with two digits', () => {
    expect(formatRupees(12.5)).toBe('₹12.50');
  });
});
