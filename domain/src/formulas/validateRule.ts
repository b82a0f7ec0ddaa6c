import { SQUARE_METRES_PER_ACRE } from '../numbers';
import type { IrrigationRule, NutritionRule, PestRule, Rule } from '../schemas/rule';
import { FormulaError, evaluateFormula, type FormulaErrorCode } from './evaluateFormula';

export const FORMULA_VARIABLES = {
  irrigation: ['fieldCapacityPct', 'vwcPct', 'rootDepthM', 'areaM2', 'areaAcres'],
  nutrition: ['kgPerAcre', 'areaAcres', 'soilFactor'],
} as const;

export type FormulaVariables<Type extends keyof typeof FORMULA_VARIABLES> = Record<
  (typeof FORMULA_VARIABLES)[Type][number],
  number
>;

export interface RuleProblem {
  /** The path of the field, such as `condition.refillPointPct`. */
  field: string;
  cause: FormulaErrorCode | 'refill_point_too_high' | 'temperature_range_reversed' | 'dose_empty';
  /** Technical English, for the API's error. The app translates `cause`. */
  message: string;
  variableName?: string;
}

/** Returns the faults that `ruleSchema` cannot see; empty for a usable rule. */
export function validateRule(rule: Rule): RuleProblem[] {
  switch (rule.type) {
    case 'irrigation':
      return validateIrrigationRule(rule);
    case 'pest':
      return validatePestRule(rule);
    case 'nutrition':
      return validateNutritionRule(rule);
  }
}

function validateIrrigationRule({ condition, quantityFormula }: IrrigationRule): RuleProblem[] {
  const { refillPointPct, fieldCapacityPct, rootDepthM } = condition;
  if (refillPointPct >= fieldCapacityPct) {
    const message = `expected less than fieldCapacityPct ${fieldCapacityPct}, received ${refillPointPct}`;
    return [{ field: 'condition.refillPointPct', cause: 'refill_point_too_high', message }];
  }
  const samples = [2, refillPointPct - 0.1].map((vwcPct): FormulaVariables<'irrigation'> => ({
    fieldCapacityPct,
    vwcPct,
    rootDepthM,
    areaM2: SQUARE_METRES_PER_ACRE,
    areaAcres: 1,
  }));
  return validateFormula(quantityFormula, samples);
}

function validatePestRule({ condition }: PestRule): RuleProblem[] {
  if (condition.trigger === 'stage_start' || condition.minTempC <= condition.maxTempC) return [];
  const message = `expected at most maxTempC ${condition.maxTempC}, received ${condition.minTempC}`;
  return [{ field: 'condition.minTempC', cause: 'temperature_range_reversed', message }];
}

function validateNutritionRule({ condition, quantityFormula }: NutritionRule): RuleProblem[] {
  const rates = [condition.irrigatedKgPerAcre, condition.rainfedKgPerAcre]
    .flatMap((nutrientRates) => Object.values(nutrientRates))
    .filter((kgPerAcre) => kgPerAcre > 0);
  if (rates.length === 0) {
    const message = 'expected at least one nutrient rate above 0';
    return [{ field: 'condition.irrigatedKgPerAcre', cause: 'dose_empty', message }];
  }
  const samples = rates.map((kgPerAcre): FormulaVariables<'nutrition'> => ({
    kgPerAcre,
    areaAcres: 1,
    soilFactor: 1,
  }));
  return validateFormula(quantityFormula, samples);
}

function validateFormula(formula: string, samples: Record<string, number>[]): RuleProblem[] {
  try {
    for (const variables of samples) evaluateFormula(formula, variables);
    return [];
  } catch (error) {
    if (!(error instanceof FormulaError)) throw error;
    const { code, message, variableName } = error;
    return [{ field: 'quantityFormula', cause: code, message, variableName }];
  }
}
