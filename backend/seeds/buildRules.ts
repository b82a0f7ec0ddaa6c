import {
  DEFAULT_IRRIGATION_FORMULA,
  DEFAULT_NUTRITION_FORMULA,
  irrigationRuleSchema,
  pestRuleSchema,
  SQUARE_METRES_PER_ACRE,
  type Rule,
} from '@ritumitra/domain';
import round from 'lodash/round.js';
import type {
  CropDefinition,
  DoseDefinition,
  NutrientRates,
  PestDefinition,
  StageDefinition,
} from './definitions';

const SQUARE_METRES_PER_HECTARE = 10_000;
const HECTARES_PER_ACRE = SQUARE_METRES_PER_ACRE / SQUARE_METRES_PER_HECTARE;

function convertToKgPerAcre(kgPerHectare: Partial<NutrientRates>): NutrientRates {
  const convertRate = (rate = 0) => round(rate * HECTARES_PER_ACRE, 2);
  return {
    nitrogen: convertRate(kgPerHectare.nitrogen),
    phosphorus: convertRate(kgPerHectare.phosphorus),
    potassium: convertRate(kgPerHectare.potassium),
  };
}

function buildRuleKeys(crop: CropDefinition, stage: StageDefinition, idSuffix: string) {
  return { id: `${crop.id}-${stage.key}-${idSuffix}`, cropId: crop.id, stageKey: stage.key };
}

function buildIrrigationRule(crop: CropDefinition, stage: StageDefinition): Rule {
  return irrigationRuleSchema.parse({
    ...buildRuleKeys(crop, stage, 'irrigation'),
    type: 'irrigation',
    condition: { refillPointPct: crop.refillPointPct },
    actionText: stage.irrigationTip,
    quantityFormula: DEFAULT_IRRIGATION_FORMULA,
  });
}

function buildNutritionRule(
  crop: CropDefinition,
  stage: StageDefinition,
  dose: DoseDefinition,
): Rule {
  return {
    ...buildRuleKeys(crop, stage, 'nutrition'),
    type: 'nutrition',
    condition: {
      irrigatedKgPerAcre: convertToKgPerAcre(dose.irrigatedKgPerHectare),
      rainfedKgPerAcre: convertToKgPerAcre(dose.rainfedKgPerHectare),
    },
    actionText: dose.tip,
    quantityFormula: DEFAULT_NUTRITION_FORMULA,
  };
}

function buildPestRule(crop: CropDefinition, stage: StageDefinition, pest: PestDefinition): Rule {
  return pestRuleSchema.parse({
    ...buildRuleKeys(crop, stage, pest.key),
    type: 'pest',
    condition: {
      trigger: pest.kind === 'disease' ? 'leaf_wetness' : 'stage_start',
      pestKey: pest.key,
      names: pest.names,
      symptoms: pest.symptoms,
      ...pest.limits,
    },
    actionText: pest.actionText,
    quantityFormula: '',
  });
}

/** Returns the rules of `stage`. The schemas supply each limit that the definitions omit. */
export function buildRules(crop: CropDefinition, stage: StageDefinition): Rule[] {
  return [
    buildIrrigationRule(crop, stage),
    ...(stage.dose ? [buildNutritionRule(crop, stage, stage.dose)] : []),
    ...stage.pests.map((pest) => buildPestRule(crop, stage, pest)),
  ];
}
