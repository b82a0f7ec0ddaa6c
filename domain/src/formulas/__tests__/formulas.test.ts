import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { evaluateFormula, validateRule } from '..';
import { NUTRITION_RULE, buildPestRule, buildRule } from '../../irrigation/__tests__/fixtures';

const validateFormula = (quantityFormula) =>
  validateRule(buildRule('irrigation', {}, { quantityFormula }));

describe('evaluateFormula', () => {
  it('follows precedence and brackets', () => {
    expect(evaluateFormula('-1 + (area - 1) * 6 / 4', { area: 3 })).toBe(2);
  });

  it('accepts Indic digits, typographic operators and any letter case', () => {
    expect(evaluateFormula('AREA × १० ÷ 2 − 1', { area: 3 })).toBe(14);
  });
});

describe('validateRule', () => {
  it.each([buildRule('irrigation'), buildPestRule('rust'), NUTRITION_RULE])(
    'accepts a default $type rule',
    (rule) => {
      expect(validateRule(rule)).toEqual([]);
    },
  );

  it.each([
    ['', 'formula_empty'],
    ['(areaM2 * 2', 'formula_syntax'],
    ['Math.max(1, 2)', 'formula_not_arithmetic'],
    ['areaM2 * 1,000', 'formula_not_arithmetic'],
    ['areaM2 ^ 2', 'formula_not_arithmetic'],
    ['constructor', 'formula_unknown_variable'],
    ['areaM2 / 0', 'formula_invalid_result'],
    ['vwcPct - fieldCapacityPct', 'formula_invalid_result'],
  ])('refuses "%s" as %s', (formula, cause) => {
    expect(validateFormula(formula)).toMatchObject([{ field: 'quantityFormula', cause }]);
  });

  it('names an unknown variable', () => {
    expect(validateFormula('kgPerAcre * 2')[0].variableName).toBe('kgPerAcre');
  });

  const noNutrients = { nitrogen: 0, phosphorus: 0, potassium: 0 };
  it.each([
    ['refill_point_too_high', buildRule('irrigation', { refillPointPct: 35 })],
    ['temperature_range_reversed', buildPestRule('rust', { minTempC: 31 })],
    [
      'dose_empty',
      buildRule('nutrition', { irrigatedKgPerAcre: noNutrients, rainfedKgPerAcre: noNutrients }),
    ],
  ])('reports %s', (cause, rule) => {
    expect(validateRule(rule)).toMatchObject([{ cause }]);
  });

  it('never throws, whatever the formula', () => {
    const tokens = fc.constantFrom(
      ...'areaM2 vwcPct this 1 0 1e999 . + - * / ( ) [ ] ? : , " !'.split(' '),
    );
    const formulas = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: tokens }));
    fc.assert(
      fc.property(formulas, (formula) => {
        expect(() => validateFormula(formula)).not.toThrow();
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
