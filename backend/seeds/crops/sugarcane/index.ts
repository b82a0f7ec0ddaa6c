import {
  BASAL_DOSE_TIP,
  GROWTH_IRRIGATION_TIP,
  RIPENING_IRRIGATION_TIP,
  SEEDLING_IRRIGATION_TIP,
  TILLERING_IRRIGATION_TIP,
  TOP_DRESSING_TIP,
} from '../../common/alertTips';
import { EARTHING_UP, FIRST_WEEDING } from '../../common/interculturalTasks';
import { DRAINAGE, DRY_OFF } from '../../common/irrigationTasks';
import { BASAL_DOSE, LAST_TOP_DRESSING, TOP_DRESSING } from '../../common/nutrientTasks';
import { STAGE_NAMES } from '../../common/stageNames';
import type { CropDefinition } from '../../definitions';

export const SUGARCANE: CropDefinition = {
  id: 'sugarcane',
  names: { en: 'Sugarcane', hi: 'गन्ना', mr: 'ऊस', te: 'చెరకు', gu: 'શેરડી', kn: 'ಕಬ್ಬು' },
  isTransplanted: false,
  hasRepeatedHarvests: false,
  refillPointPct: 22,
  waterUse: {
    initialDays: 35,
    developmentDays: 60,
    midDays: 190,
    lateDays: 120,
    kcInitial: 0.4,
    kcMid: 1.25,
    kcEnd: 0.75,
    maxRootDepthM: 1.2,
    dryOffDays: 15,
    isPonded: false,
  },
  stages: [
    {
      key: 'planting',
      startDay: 0,
      endDay: 44,
      names: STAGE_NAMES.settPlanting,
      illustration: 'sowing',
      irrigationTip: SEEDLING_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { phosphorus: 75 },
        rainfedKgPerHectare: { phosphorus: 75 },
        tip: BASAL_DOSE_TIP,
        task: BASAL_DOSE,
      },
      pests: [],
      schedule: [{ day: 42, task: FIRST_WEEDING }],
    },
    {
      key: 'tillering',
      startDay: 45,
      endDay: 89,
      names: STAGE_NAMES.tillering,
      illustration: 'growth',
      irrigationTip: TILLERING_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 112.5, potassium: 37.5 },
        rainfedKgPerHectare: { nitrogen: 112.5, potassium: 37.5 },
        tip: TOP_DRESSING_TIP,
        task: TOP_DRESSING,
      },
      pests: [],
      schedule: [],
    },
    {
      key: 'growth',
      startDay: 90,
      endDay: 270,
      names: STAGE_NAMES.growth,
      illustration: 'fruiting',
      irrigationTip: GROWTH_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 112.5, potassium: 37.5 },
        rainfedKgPerHectare: { nitrogen: 112.5, potassium: 37.5 },
        tip: TOP_DRESSING_TIP,
        task: LAST_TOP_DRESSING,
      },
      pests: [],
      schedule: [
        { day: 95, task: EARTHING_UP },
        { day: 140, task: DRAINAGE },
      ],
    },
    {
      key: 'ripening',
      startDay: 271,
      endDay: 360,
      names: STAGE_NAMES.ripening,
      illustration: 'harvest',
      irrigationTip: RIPENING_IRRIGATION_TIP,
      pests: [],
      schedule: [{ day: 345, task: DRY_OFF }],
    },
  ],
};
