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
import { LAST_TOP_DRESSING, TOP_DRESSING } from '../../common/nutrientTasks';
import { STAGE_NAMES } from '../../common/stageNames';
import { createScoutingTask } from '../../createScoutingTask';
import type { CropDefinition } from '../../definitions';
import { EARLY_SHOOT_BORER, RED_ROT, SETT_ROT, SUGARCANE_RUST } from './pests';
import {
  SUGARCANE_BASAL_DOSE,
  SUGARCANE_HARVEST,
  SUGARCANE_IRRIGATION,
  SUGARCANE_PLANTING,
  SUGARCANE_PROPPING,
} from './tasks';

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
        task: SUGARCANE_BASAL_DOSE,
      },
      pests: [SETT_ROT],
      schedule: [
        { day: 0, task: SUGARCANE_PLANTING },
        { day: 28, task: createScoutingTask(SETT_ROT) },
        { day: 42, task: FIRST_WEEDING },
      ],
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
      pests: [SUGARCANE_RUST, EARLY_SHOOT_BORER],
      schedule: [
        { day: 50, task: createScoutingTask(EARLY_SHOOT_BORER) },
        { day: 60, task: SUGARCANE_IRRIGATION },
      ],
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
      pests: [SUGARCANE_RUST, RED_ROT],
      schedule: [
        { day: 95, task: EARTHING_UP },
        { day: 140, task: DRAINAGE },
        { day: 160, task: createScoutingTask(SUGARCANE_RUST) },
        { day: 185, task: createScoutingTask(RED_ROT) },
        { day: 210, task: SUGARCANE_PROPPING },
      ],
    },
    {
      key: 'ripening',
      startDay: 271,
      endDay: 360,
      names: STAGE_NAMES.ripening,
      illustration: 'harvest',
      irrigationTip: RIPENING_IRRIGATION_TIP,
      pests: [SUGARCANE_RUST, RED_ROT],
      schedule: [
        { day: 280, task: createScoutingTask(RED_ROT) },
        { day: 345, task: DRY_OFF },
        { day: 360, task: SUGARCANE_HARVEST },
      ],
    },
  ],
};
