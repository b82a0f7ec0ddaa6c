import {
  type CatalogCrop,
  DEFAULT_NUTRITION_FORMULA,
  getRuleSubject,
  type Rule,
} from '@ritumitra/domain';
import differenceBy from 'lodash/differenceBy';
import uniqBy from 'lodash/uniqBy';
import { createUuid } from '../../../services/createUuid';
import { diseaseLimitsSchema } from './ruleFormSchemas';

const BLANK_TEXT = { en: '' };
const BLANK_PEST = { pestKey: '', names: BLANK_TEXT, symptoms: BLANK_TEXT };
const ZERO_RATES = { nitrogen: 0, phosphorus: 0, potassium: 0 };

/** Returns the rules that a stage can still take: blank ones, then the pests of its other stages. */
export function buildRuleDrafts(crop: CatalogCrop, stageKey: string): Rule[] {
  const blankRule = {
    id: '',
    cropId: crop.id,
    stageKey,
    actionText: BLANK_TEXT,
    quantityFormula: '',
  };
  const pestRules = crop.rules.filter((rule) => rule.type === 'pest');
  const candidates: Rule[] = [
    {
      ...blankRule,
      type: 'nutrition',
      quantityFormula: DEFAULT_NUTRITION_FORMULA,
      condition: { irrigatedKgPerAcre: ZERO_RATES, rainfedKgPerAcre: ZERO_RATES },
    },
    {
      ...blankRule,
      type: 'pest',
      condition: { ...BLANK_PEST, ...diseaseLimitsSchema.parse({}), trigger: 'leaf_wetness' },
    },
    { ...blankRule, type: 'pest', condition: { ...BLANK_PEST, trigger: 'stage_start' } },
    ...uniqBy(pestRules, getRuleSubject),
  ];
  const stageRules = crop.rules.filter((rule) => rule.stageKey === stageKey);
  return differenceBy(candidates, stageRules, getRuleSubject).map((rule) => ({
    ...rule,
    id: createUuid(),
    stageKey,
  }));
}
