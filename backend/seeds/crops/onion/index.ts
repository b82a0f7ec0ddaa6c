import {
  BASAL_DOSE_TIP,
  GROWTH_IRRIGATION_TIP,
  RIPENING_IRRIGATION_TIP,
  SEEDLING_IRRIGATION_TIP,
  STEADY_IRRIGATION_TIP,
  TOP_DRESSING_TIP,
} from '../../common/alertTips';
import { SEEDLING_REPLACEMENT } from '../../common/interculturalTasks';
import { DRY_OFF, ESTABLISHMENT_IRRIGATION } from '../../common/irrigationTasks';
import { BROADCAST_TOP_DRESSING, TRANSPLANT_BASAL_DOSE } from '../../common/nutrientTasks';
import { SEEDLING_ROT } from '../../common/pests';
import { STAGE_NAMES } from '../../common/stageNames';
import { createScoutingTask } from '../../createScoutingTask';
import type { CropDefinition } from '../../definitions';
import { ONION_THRIPS, PURPLE_BLOTCH } from './pests';
import {
  ONION_HARVEST,
  ONION_IRRIGATION,
  ONION_STORAGE,
  ONION_TRANSPLANTING,
  ONION_WEEDING,
} from './tasks';

export const ONION: CropDefinition = {
  id: 'onion',
  names: { en: 'Onion', hi: 'प्याज़', mr: 'कांदा', te: 'ఉల్లి', gu: 'ડુંગળી', kn: 'ಈರುಳ್ಳಿ' },
  isTransplanted: true,
  hasRepeatedHarvests: false,
  refillPointPct: 27,
  waterUse: {
    initialDays: 15,
    developmentDays: 25,
    midDays: 70,
    lateDays: 40,
    kcInitial: 0.7,
    kcMid: 1.05,
    kcEnd: 0.75,
    maxRootDepthM: 0.3,
    dryOffDays: 15,
    isPonded: false,
  },
  stages: [
    {
      key: 'planting',
      startDay: 0,
      endDay: 29,
      names: STAGE_NAMES.planting,
      illustration: 'sowing',
      irrigationTip: SEEDLING_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 40, phosphorus: 40, potassium: 60 },
        rainfedKgPerHectare: { nitrogen: 25, phosphorus: 40, potassium: 40 },
        tip: BASAL_DOSE_TIP,
        task: TRANSPLANT_BASAL_DOSE,
      },
      pests: [SEEDLING_ROT],
      schedule: [
        { day: 0, task: ONION_TRANSPLANTING },
        { day: 3, task: ESTABLISHMENT_IRRIGATION },
        { day: 8, task: SEEDLING_REPLACEMENT },
        { day: 25, task: ONION_WEEDING },
      ],
    },
    {
      key: 'growth',
      startDay: 30,
      endDay: 44,
      names: STAGE_NAMES.growth,
      illustration: 'growth',
      irrigationTip: GROWTH_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 35 },
        rainfedKgPerHectare: { nitrogen: 25 },
        tip: TOP_DRESSING_TIP,
        task: BROADCAST_TOP_DRESSING,
      },
      pests: [PURPLE_BLOTCH, ONION_THRIPS],
      schedule: [
        { day: 34, task: createScoutingTask(ONION_THRIPS) },
        { day: 43, task: ONION_WEEDING },
      ],
    },
    {
      key: 'bulbs',
      startDay: 45,
      endDay: 94,
      names: STAGE_NAMES.bulbs,
      illustration: 'fruiting',
      irrigationTip: STEADY_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 35 },
        rainfedKgPerHectare: { nitrogen: 25 },
        tip: TOP_DRESSING_TIP,
        task: BROADCAST_TOP_DRESSING,
      },
      pests: [PURPLE_BLOTCH],
      schedule: [
        { day: 52, task: createScoutingTask(PURPLE_BLOTCH) },
        { day: 60, task: ONION_IRRIGATION },
        { day: 72, task: createScoutingTask(ONION_THRIPS) },
      ],
    },
    {
      key: 'ripening',
      startDay: 95,
      endDay: 110,
      names: STAGE_NAMES.ripening,
      illustration: 'harvest',
      irrigationTip: RIPENING_IRRIGATION_TIP,
      pests: [PURPLE_BLOTCH],
      schedule: [
        { day: 95, task: DRY_OFF },
        { day: 102, task: ONION_STORAGE },
        { day: 110, task: ONION_HARVEST },
      ],
    },
  ],
};
