import { describe, expect, it } from 'vitest';
import { formatCsv } from '..';

const formatWithoutBom = (rows) => formatCsv(rows).slice(1);

describe('formatCsv', () => {
  it('starts with a byte order mark', () => {
    expect(formatCsv([['कापूस']])).toBe('\ufeffकापूस');
  });

  it('writes numbers without grouping and null as an empty cell', () => {
    expect(formatWithoutBom([[125000.5, null, 0]])).toBe('125000.5,,0');
  });

  it('quotes commas, quotes and line breaks', () => {
    expect(formatWithoutBom([['a, "b"\nc']])).toBe('"a, ""b""\nc"');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1+1\nsecond line'])(
    'writes %j as text',
    (cell) => {
      expect(formatWithoutBom([[cell]])).toBe(`"'${cell}"`);
    },
  );
});
