import mapValues from 'lodash/mapValues.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import { evaluateFormula, type FormulaVariables } from '../formulas';
import {
  FERTILISER_PRODUCTS,
  type FertiliserProduct,
  type NutrientDose,
} from '../schemas/calculationInputs';
import type { Plot, SoilRating, SoilRatings } from '../schemas/plot';
import type { NutritionRule } from '../schemas/rule';

const SOIL_FACTORS: Record<SoilRating, number> = { low: 1.25, medium: 1, high: 0.75 };
const BAG_KG: Record<FertiliserProduct, number> = { urea: 45, dap: 50, mop: 50 };

const UREA_NITROGEN_FRACTION = 0.46;
const DAP_NITROGEN_FRACTION = 0.18;
const DAP_PHOSPHORUS_FRACTION = 0.46;
const MOP_POTASSIUM_FRACTION = 0.6;

/** Returns the dose of `rule` for the whole plot. Alerts and calendar tasks both use it. */
export function calculateNutrientDose(
  rule: NutritionRule,
  plot: Pick<Plot, 'areaAcres' | 'irrigation' | 'soilRatings'>,
): NutrientDose {
  const { rainfedKgPerAcre, irrigatedKgPerAcre } = rule.condition;
  const rates = plot.irrigation === 'rainfed' ? rainfedKgPerAcre : irrigatedKgPerAcre;

  function calculateKg(nutrient: keyof SoilRatings): number {
    if (rates[nutrient] === 0) return 0;
    return evaluateFormula(rule.quantityFormula, {
      kgPerAcre: rates[nutrient],
      areaAcres: plot.areaAcres,
      soilFactor: SOIL_FACTORS[plot.soilRatings?.[nutrient] ?? 'medium'],
    } satisfies FormulaVariables<'nutrition'>);
  }

  const nutrientsKg = {
    nitrogen: calculateKg('nitrogen'),
    phosphorus: calculateKg('phosphorus'),
    potassium: calculateKg('potassium'),
  };
  return {
    nutrientsKg: mapValues(nutrientsKg, (kg) => round(kg, 1)),
    products: convertToProducts(nutrientsKg),
  };
}

/** Returns the weight of all products of `dose`, which is the quantity that an activity logs. */
export function sumProductKg(dose: NutrientDose): number {
  return round(sumBy(dose.products, 'kg'), 1);
}

/** DAP supplies the phosphorus, and urea only the nitrogen that the DAP leaves. */
function convertToProducts(nutrientsKg: NutrientDose['nutrientsKg']): NutrientDose['products'] {
  const dapKg = nutrientsKg.phosphorus / DAP_PHOSPHORUS_FRACTION;
  const productsKg: Record<FertiliserProduct, number> = {
    urea: (nutrientsKg.nitrogen - dapKg * DAP_NITROGEN_FRACTION) / UREA_NITROGEN_FRACTION,
    dap: dapKg,
    mop: nutrientsKg.potassium / MOP_POTASSIUM_FRACTION,
  };
  return FERTILISER_PRODUCTS.map((product) => ({
    product,
    kg: round(productsKg[product], 1),
    bagCount: round(productsKg[product] / BAG_KG[product], 1),
  })).filter(({ kg }) => kg > 0);
}
