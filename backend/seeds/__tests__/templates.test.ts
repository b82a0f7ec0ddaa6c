import { getCropEndDay, TASK_CATEGORIES, taskTemplateSchema } from '@ritumitra/domain';
import filter from 'lodash/filter.js';
import uniq from 'lodash/uniq.js';
import { describe, expect, it } from 'vitest';
import { SEED_CROPS } from '..';

const getStage = (crop, template) => crop.stages.find((stage) => stage.key === template.stageKey);
const getCropDay = (crop, template) => getStage(crop, template).startDay + template.stageDayOffset;

function listCropDays(crop, templateFilter) {
  return filter(crop.templates, templateFilter).map((template) => getCropDay(crop, template));
}

describe('seeded templates', () => {
  it('have unique ids', () => {
    const ids = SEED_CROPS.flatMap((crop) => crop.templates).map((template) => template.id);

    expect(ids).toEqual(uniq(ids));
  });

  it.each(filter(SEED_CROPS, { hasRepeatedHarvests: false }))(
    'prefill a harvesting activity for $id only on its last day',
    (crop) => {
      expect(listCropDays(crop, { activityType: 'harvesting' })).toEqual([getCropEndDay(crop)]);
    },
  );

  it.each(SEED_CROPS.filter((crop) => crop.waterUse.dryOffDays > 0))(
    'schedule the last irrigation task of $id at the start of its dry-off',
    (crop) => {
      const irrigationDays = listCropDays(crop, { category: 'irrigation' });

      expect(irrigationDays.at(-1)).toBe(getCropEndDay(crop) - crop.waterUse.dryOffDays);
    },
  );
});

describe.each(SEED_CROPS)('templates of $id', (crop) => {
  const { templates } = crop;

  it('match the template schema', () => {
    expect(taskTemplateSchema.array().parse(templates)).toEqual(templates);
  });

  it('number from 13 to 18', () => {
    expect(templates.length).toBeGreaterThanOrEqual(13);
    expect(templates.length).toBeLessThanOrEqual(18);
  });

  it('give each stage at least 2 tasks', () => {
    const countTasks = (stage) => filter(templates, { stageKey: stage.key }).length;

    expect(crop.stages.filter((stage) => countTasks(stage) < 2)).toEqual([]);
  });

  it('fall within their stages', () => {
    const isAfterStageEnd = (template) =>
      getCropDay(crop, template) > getStage(crop, template).endDay;

    expect(templates.filter(isAfterStageEnd)).toEqual([]);
  });

  it('cover every task category', () => {
    const categories = templates.map((template) => template.category);

    expect(new Set(categories)).toEqual(new Set(TASK_CATEGORIES));
  });

  it("apply each nutrition rule's dose once, on the first day of its stage", () => {
    const expectedTemplates = filter(crop.rules, { type: 'nutrition' }).map(({ stageKey }) => ({
      stageKey,
      stageDayOffset: 0,
      activityType: 'fertilising',
    }));

    expect(filter(templates, { appliesStageDose: true })).toMatchObject(expectedTemplates);
  });
});

describe('irrigation templates', () => {
  it("are titled as checks, so that none contradicts the day's watering advice", () => {
    const templates = SEED_CROPS.flatMap((crop) => crop.templates);
    const verbs = filter(templates, { activityType: 'irrigation' }).map(
      ({ titles }) => titles.en.split(' ')[0],
    );

    expect(new Set(verbs)).toEqual(new Set(['Check']));
  });
});
