import { describe, expect, it } from 'vitest';
import { parseCareNumberInput } from '../config';

describe('parseCareNumberInput', () => {
  it.each([
    ['1800-180-1551', '18001801551'],
    ['+91 1800 180 1551', '18001801551'],
    ['१८०० ११ ४०००', '1800114000'],
    ['14447', '14447'],
    ['098765 43210', '+919876543210'],
    ['(0253) 231 4567', '+912532314567'],
    ['011-2345 6789', '+911123456789'],
    ['231 4567', null],
    ['*123#', null],
  ])('reads %s as %s', (text, expectedNumber) => {
    expect(parseCareNumberInput(text)).toBe(expectedNumber);
  });
});
