import { DEFAULT_IRRIGATION_FORMULA, ruleSchema } from '@ritumitra/domain';
import filter from 'lodash/filter.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { describe, expect, it } from 'vitest';
import { SEED_CROPS } from '..';

const ACRES_PER_HECTARE = 2.471;
const RULES = SEED_CROPS.flatMap((crop) => crop.rules);

const listStageKeys = (rules) => rules.map((rule) => rule.stageKey);

/** Returns the season's N, P2O5 and K2O in kilograms per hectare. */
function sumSeasonDose(cropId, ratesField) {
  const rules = filter(RULES, { cropId, type: 'nutrition' });
  return ['nitrogen', 'phosphorus', 'potassium'].map(
    (nutrient) => sumBy(rules, (rule) => rule.condition[ratesField][nutrient]) * ACRES_PER_HECTARE,
  );
}

const createDoseMatcher = (rates) => rates.map((rate) => expect.closeTo(rate, 1));

describe('seeded rules', () => {
  it('have unique ids', () => {
    const ids = RULES.map((rule) => rule.id);

    expect(ids).toEqual(uniq(ids));
  });

  it.each([
    ['cotton', 22],
    ['tomato', 24.5],
    ['chilli', 24.5],
    ['onion', 27],
    ['rice', 30],
  ])('give %s a refill point of %s and the default irrigation values', (cropId, refillPointPct) => {
    const [rule] = filter(RULES, { cropId, type: 'irrigation' });

    expect(rule).toMatchObject({
      condition: { refillPointPct, fieldCapacityPct: 35, rootDepthM: 0.3, rainThresholdMm: 5 },
      quantityFormula: DEFAULT_IRRIGATION_FORMULA,
    });
  });

  it("combine a disease's own limits with the defaults that it omits", () => {
    const [rule] = filter(RULES, { condition: { pestKey: 'late_blight' } });

    expect(rule.condition).toMatchObject({
      minTempC: 10,
      maxTempC: 20,
      leafWetnessThreshold: 8,
      minWetHours: 6,
    });
  });
});

describe.each([
  { cropId: 'cotton', irrigated: [120, 60, 60], rainfed: [60, 30, 30] },
  { cropId: 'soybean', irrigated: [25, 60, 40], rainfed: [25, 60, 40] },
  { cropId: 'wheat', irrigated: [120, 60, 40], rainfed: [60, 30, 20] },
  { cropId: 'rice', irrigated: [80, 40, 40], rainfed: [80, 40, 40] },
  { cropId: 'maize', irrigated: [135, 62.5, 50], rainfed: [60, 30, 30] },
  { cropId: 'chickpea', irrigated: [20, 40, 20], rainfed: [12.5, 25, 12.5] },
  { cropId: 'pigeon_pea', irrigated: [25, 50, 25], rainfed: [12.5, 25, 12.5] },
  { cropId: 'groundnut', irrigated: [25, 50, 75], rainfed: [25, 50, 75] },
  { cropId: 'onion', irrigated: [110, 40, 60], rainfed: [75, 40, 40] },
  { cropId: 'tomato', irrigated: [150, 100, 50], rainfed: [150, 100, 50] },
  { cropId: 'chilli', irrigated: [120, 60, 30], rainfed: [120, 60, 30] },
  { cropId: 'sugarcane', irrigated: [225, 75, 75], rainfed: [225, 75, 75] },
])('season dose of $cropId', ({ cropId, irrigated, rainfed }) => {
  it('totals the documented irrigated kilograms per hectare', () => {
    expect(sumSeasonDose(cropId, 'irrigatedKgPerAcre')).toEqual(createDoseMatcher(irrigated));
  });

  it('totals the documented rainfed kilograms per hectare', () => {
    expect(sumSeasonDose(cropId, 'rainfedKgPerAcre')).toEqual(createDoseMatcher(rainfed));
  });
});

describe.each(SEED_CROPS)('rules of $id', ({ stages, rules }) => {
  const stageKeys = stages.map((stage) => stage.key);
  const insectRules = filter(rules, { condition: { trigger: 'stage_start' } });

  it('match the rule schema', () => {
    expect(ruleSchema.array().parse(rules)).toEqual(rules);
  });

  it('include exactly one irrigation rule for each stage', () => {
    expect(listStageKeys(filter(rules, { type: 'irrigation' }))).toEqual(stageKeys);
  });

  it('include a disease on the default limits in each stage', () => {
    const defaultRules = filter(rules, {
      condition: { leafWetnessThreshold: 8, minWetHours: 6, minTempC: 20, maxTempC: 30 },
    });

    expect(uniq(listStageKeys(defaultRules))).toEqual(stageKeys);
  });

  it('include an insect', () => {
    expect(insectRules).not.toHaveLength(0);
  });

  it('include no insect in the first stage', () => {
    expect(listStageKeys(insectRules)).not.toContain(stageKeys[0]);
  });

  it('include each insect in one stage only', () => {
    const pestKeys = insectRules.map((rule) => rule.condition.pestKey);

    expect(pestKeys).toEqual(uniq(pestKeys));
  });

  it('state a numeric action threshold for each pest', () => {
    const pestRules = filter(rules, { type: 'pest' });

    expect(pestRules.filter((rule) => !/\d/.test(rule.actionText.en))).toEqual([]);
  });

  it('state no quantity in an irrigation or nutrition tip', () => {
    const tips = rules.filter((rule) => rule.type !== 'pest').map((rule) => rule.actionText.en);

    expect(tips.filter((tip) => /\d/.test(tip))).toEqual([]);
  });
});
