import {
  BASAL_DOSE_TIP,
  FLOWERING_IRRIGATION_TIP,
  GROWTH_IRRIGATION_TIP,
  PICKING_IRRIGATION_TIP,
  SEEDLING_IRRIGATION_TIP,
  STEADY_IRRIGATION_TIP,
  TOP_DRESSING_TIP,
} from '../../common/alertTips';
import { VEGETABLE_RESIDUE_REMOVAL } from '../../common/harvestTasks';
import { EARTHING_UP, FIRST_WEEDING, SEEDLING_REPLACEMENT } from '../../common/interculturalTasks';
import { ESTABLISHMENT_IRRIGATION } from '../../common/irrigationTasks';
import { TOP_DRESSING, TRANSPLANT_BASAL_DOSE } from '../../common/nutrientTasks';
import { FRUIT_BORER, SEEDLING_ROT } from '../../common/pests';
import { STAGE_NAMES } from '../../common/stageNames';
import { createScoutingTask } from '../../createScoutingTask';
import type { CropDefinition } from '../../definitions';
import { EARLY_BLIGHT, LATE_BLIGHT, TOMATO_WHITEFLY } from './pests';
import { TOMATO_IRRIGATION, TOMATO_PICKING, TOMATO_STAKING, TOMATO_TRANSPLANTING } from './tasks';

export const TOMATO: CropDefinition = {
  id: 'tomato',
  names: { en: 'Tomato', hi: 'टमाटर', mr: 'टोमॅटो', te: 'టమాటా', gu: 'ટામેટાં', kn: 'ಟೊಮೆಟೊ' },
  isTransplanted: true,
  hasRepeatedHarvests: true,
  refillPointPct: 24.5,
  waterUse: {
    initialDays: 30,
    developmentDays: 40,
    midDays: 40,
    lateDays: 25,
    kcInitial: 0.6,
    kcMid: 1.15,
    kcEnd: 0.8,
    maxRootDepthM: 0.7,
    dryOffDays: 0,
    isPonded: false,
  },
  stages: [
    {
      key: 'planting',
      startDay: 0,
      endDay: 10,
      names: STAGE_NAMES.planting,
      illustration: 'sowing',
      irrigationTip: SEEDLING_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 75, phosphorus: 100, potassium: 50 },
        rainfedKgPerHectare: { nitrogen: 75, phosphorus: 100, potassium: 50 },
        tip: BASAL_DOSE_TIP,
        task: TRANSPLANT_BASAL_DOSE,
      },
      pests: [SEEDLING_ROT, LATE_BLIGHT],
      schedule: [
        { day: 0, task: TOMATO_TRANSPLANTING },
        { day: 3, task: ESTABLISHMENT_IRRIGATION },
        { day: 8, task: SEEDLING_REPLACEMENT },
      ],
    },
    {
      key: 'growth',
      startDay: 11,
      endDay: 29,
      names: STAGE_NAMES.growth,
      illustration: 'growth',
      irrigationTip: GROWTH_IRRIGATION_TIP,
      pests: [EARLY_BLIGHT, LATE_BLIGHT, TOMATO_WHITEFLY],
      schedule: [
        { day: 15, task: createScoutingTask(TOMATO_WHITEFLY) },
        { day: 22, task: FIRST_WEEDING },
        { day: 27, task: TOMATO_STAKING },
      ],
    },
    {
      key: 'flowering',
      startDay: 30,
      endDay: 49,
      names: STAGE_NAMES.flowering,
      illustration: 'flowering',
      irrigationTip: FLOWERING_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 75 },
        rainfedKgPerHectare: { nitrogen: 75 },
        tip: TOP_DRESSING_TIP,
        task: TOP_DRESSING,
      },
      pests: [EARLY_BLIGHT, LATE_BLIGHT, FRUIT_BORER],
      schedule: [
        { day: 32, task: EARTHING_UP },
        { day: 40, task: createScoutingTask(EARLY_BLIGHT) },
        { day: 46, task: createScoutingTask(FRUIT_BORER) },
      ],
    },
    {
      key: 'fruit',
      startDay: 50,
      endDay: 70,
      names: STAGE_NAMES.fruit,
      illustration: 'fruiting',
      irrigationTip: STEADY_IRRIGATION_TIP,
      pests: [EARLY_BLIGHT, LATE_BLIGHT],
      schedule: [
        { day: 52, task: TOMATO_IRRIGATION },
        { day: 62, task: createScoutingTask(LATE_BLIGHT) },
      ],
    },
    {
      key: 'picking',
      startDay: 71,
      endDay: 150,
      names: STAGE_NAMES.picking,
      illustration: 'harvest',
      irrigationTip: PICKING_IRRIGATION_TIP,
      pests: [EARLY_BLIGHT, LATE_BLIGHT],
      schedule: [
        { day: 71, task: TOMATO_PICKING },
        { day: 95, task: createScoutingTask(FRUIT_BORER) },
        { day: 150, task: VEGETABLE_RESIDUE_REMOVAL },
      ],
    },
  ],
};
