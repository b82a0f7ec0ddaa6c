import {
  BASAL_DOSE_TIP,
  FILLING_IRRIGATION_TIP,
  GROWTH_IRRIGATION_TIP,
  HEADING_IRRIGATION_TIP,
  RIPENING_IRRIGATION_TIP,
  SEEDLING_IRRIGATION_TIP,
  TOP_DRESSING_TIP,
} from '../../common/alertTips';
import { GRAIN_STORAGE } from '../../common/harvestTasks';
import { EARTHING_UP, FIRST_WEEDING, GAP_FILLING } from '../../common/interculturalTasks';
import { DRAINAGE, DRY_OFF } from '../../common/irrigationTasks';
import { BASAL_DOSE, LAST_TOP_DRESSING, TOP_DRESSING } from '../../common/nutrientTasks';
import { SEEDLING_ROT } from '../../common/pests';
import { STAGE_NAMES } from '../../common/stageNames';
import { createScoutingTask } from '../../createScoutingTask';
import type { CropDefinition } from '../../definitions';
import { COB_ROT, FALL_ARMYWORM, MAIZE_LEAF_BLIGHT } from './pests';
import { MAIZE_BIRD_PROTECTION, MAIZE_HARVEST, MAIZE_IRRIGATION, MAIZE_SOWING } from './tasks';

export const MAIZE: CropDefinition = {
  id: 'maize',
  names: { en: 'Maize', hi: 'मक्का', mr: 'मका', te: 'మొక్కజొన్న', gu: 'મકાઈ', kn: 'ಮೆಕ್ಕೆಜೋಳ' },
  isTransplanted: false,
  hasRepeatedHarvests: false,
  refillPointPct: 22,
  waterUse: {
    initialDays: 20,
    developmentDays: 35,
    midDays: 40,
    lateDays: 30,
    kcInitial: 0.3,
    kcMid: 1.2,
    kcEnd: 0.35,
    maxRootDepthM: 1,
    dryOffDays: 15,
    isPonded: false,
  },
  stages: [
    {
      key: 'sowing',
      startDay: 0,
      endDay: 24,
      names: STAGE_NAMES.seedling,
      illustration: 'sowing',
      irrigationTip: SEEDLING_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 33.75, phosphorus: 62.5, potassium: 50 },
        rainfedKgPerHectare: { nitrogen: 15, phosphorus: 30, potassium: 30 },
        tip: BASAL_DOSE_TIP,
        task: BASAL_DOSE,
      },
      pests: [SEEDLING_ROT],
      schedule: [
        { day: 0, task: MAIZE_SOWING },
        { day: 4, task: DRAINAGE },
        { day: 9, task: GAP_FILLING },
        { day: 14, task: createScoutingTask(FALL_ARMYWORM) },
        { day: 21, task: FIRST_WEEDING },
      ],
    },
    {
      key: 'growth',
      startDay: 25,
      endDay: 44,
      names: STAGE_NAMES.growth,
      illustration: 'growth',
      irrigationTip: GROWTH_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 67.5 },
        rainfedKgPerHectare: { nitrogen: 30 },
        tip: TOP_DRESSING_TIP,
        task: TOP_DRESSING,
      },
      pests: [MAIZE_LEAF_BLIGHT, FALL_ARMYWORM],
      schedule: [
        { day: 28, task: EARTHING_UP },
        { day: 35, task: createScoutingTask(FALL_ARMYWORM) },
      ],
    },
    {
      key: 'flowering',
      startDay: 45,
      endDay: 65,
      names: STAGE_NAMES.flowering,
      illustration: 'flowering',
      irrigationTip: HEADING_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 33.75 },
        rainfedKgPerHectare: { nitrogen: 15 },
        tip: TOP_DRESSING_TIP,
        task: LAST_TOP_DRESSING,
      },
      pests: [MAIZE_LEAF_BLIGHT],
      schedule: [
        { day: 48, task: MAIZE_IRRIGATION },
        { day: 56, task: createScoutingTask(MAIZE_LEAF_BLIGHT) },
      ],
    },
    {
      key: 'cobs',
      startDay: 66,
      endDay: 79,
      names: STAGE_NAMES.cobs,
      illustration: 'fruiting',
      irrigationTip: FILLING_IRRIGATION_TIP,
      pests: [MAIZE_LEAF_BLIGHT],
      schedule: [
        { day: 68, task: MAIZE_BIRD_PROTECTION },
        { day: 77, task: createScoutingTask(COB_ROT) },
      ],
    },
    {
      key: 'ripening',
      startDay: 80,
      endDay: 95,
      names: STAGE_NAMES.ripening,
      illustration: 'harvest',
      irrigationTip: RIPENING_IRRIGATION_TIP,
      pests: [COB_ROT],
      schedule: [
        { day: 80, task: DRY_OFF },
        { day: 87, task: GRAIN_STORAGE },
        { day: 95, task: MAIZE_HARVEST },
      ],
    },
  ],
};
