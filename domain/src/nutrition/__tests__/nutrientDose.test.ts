import { describe, expect, it } from 'vitest';
import { calculateNutrientDose } from '..';
import { NUTRITION_RULE, buildRule } from '../../irrigation/__tests__/fixtures';

const PLOT = { areaAcres: 2, irrigation: 'flood', soilRatings: null };

function listProducts(rates) {
  const rule = buildRule('nutrition', { irrigatedKgPerAcre: rates, rainfedKgPerAcre: rates });
  return calculateNutrientDose(rule, { ...PLOT, areaAcres: 1 }).products;
}

describe('calculateNutrientDose', () => {
  it('scales each nutrient by the area', () => {
    expect(calculateNutrientDose(NUTRITION_RULE, PLOT).nutrientsKg).toEqual({
      nitrogen: 40,
      phosphorus: 20,
      potassium: 0,
    });
  });

  it('uses the rainfed rates on a rainfed plot', () => {
    expect(
      calculateNutrientDose(NUTRITION_RULE, { ...PLOT, irrigation: 'rainfed' }).nutrientsKg
        .nitrogen,
    ).toBe(24);
  });

  it('scales by the Soil Health Card ratings', () => {
    const soilRatings = { nitrogen: 'low', phosphorus: 'high', potassium: 'medium' };
    expect(
      calculateNutrientDose(NUTRITION_RULE, { ...PLOT, soilRatings }).nutrientsKg,
    ).toMatchObject({ nitrogen: 50, phosphorus: 15 });
  });

  it("counts DAP's nitrogen toward 25:60:40", () => {
    expect(listProducts({ nitrogen: 25, phosphorus: 60, potassium: 40 })).toEqual([
      { product: 'urea', kg: 3.3, bagCount: 0.1 },
      { product: 'dap', kg: 130.4, bagCount: 2.6 },
      { product: 'mop', kg: 66.7, bagCount: 1.3 },
    ]);
  });

  it('omits urea when DAP supplies all the nitrogen', () => {
    expect(listProducts({ nitrogen: 5, phosphorus: 23, potassium: 0 })).toEqual([
      { product: 'dap', kg: 50, bagCount: 1 },
    ]);
  });
});
