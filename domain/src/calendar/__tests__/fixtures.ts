import { addDays } from '../../dates';
import { DEFAULT_NUTRITION_FORMULA } from '../../schemas';
import { buildTemplateTasks } from '..';

function buildTemplate(id, stageKey, stageDayOffset, fields = {}) {
  return {
    id,
    stageKey,
    stageDayOffset,
    activityType: 'other',
    titles: { en: id },
    guidanceId: null,
    appliesStageDose: false,
    ...fields,
  };
}

export const CROP = {
  stages: [
    { key: 'sowing', startDay: 0, endDay: 29 },
    { key: 'growth', startDay: 30, endDay: 79 },
    { key: 'harvest', startDay: 80, endDay: 100 },
  ],
  templates: [
    buildTemplate('sow', 'sowing', 0),
    buildTemplate('weed', 'sowing', 20, { titles: { en: 'weed', mr: 'खुरपणी' } }),
    buildTemplate('feed', 'growth', 0, { activityType: 'fertilising', appliesStageDose: true }),
    buildTemplate('scout', 'growth', 30),
    buildTemplate('pick', 'harvest', 10),
  ],
  nutritionRules: [
    {
      stageKey: 'growth',
      quantityFormula: DEFAULT_NUTRITION_FORMULA,
      condition: { irrigatedKgPerAcre: { nitrogen: 23, phosphorus: 0, potassium: 0 } },
    },
  ],
};

/** Added and sown on Sunday 5 July. */
export const PLOT = {
  id: 'plot',
  cropId: 'cotton',
  sowingDate: '2026-07-05',
  createdAt: '2026-07-05T06:00:00.000Z',
  status: 'active',
  areaAcres: 2,
  irrigation: 'flood',
  soilRatings: null,
};

export const TASKS = buildTemplateTasks(PLOT, CROP, 'en');

export const getCropDate = (cropDay) => addDays(PLOT.sowingDate, cropDay);

export const findTask = (title, tasks = TASKS) => tasks.find((task) => task.title === title);

export function buildPlotAddedOn(cropDay) {
  return { ...PLOT, createdAt: `${getCropDate(cropDay)}T06:00:00.000Z` };
}

export function buildUserTask(cropDay) {
  const dueDate = getCropDate(cropDay);
  return { ...TASKS[0], id: 'own', title: 'own', source: 'user', templateId: null, dueDate };
}
