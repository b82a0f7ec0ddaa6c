import {
  BASAL_DOSE_TIP,
  FILLING_IRRIGATION_TIP,
  FLOWERING_IRRIGATION_TIP,
  PICKING_IRRIGATION_TIP,
  SEEDLING_IRRIGATION_TIP,
  TOP_DRESSING_TIP,
  WATERLOGGING_IRRIGATION_TIP,
} from '../../common/alertTips';
import { VEGETABLE_RESIDUE_REMOVAL } from '../../common/harvestTasks';
import {
  FIRST_WEEDING,
  SECOND_WEEDING,
  SEEDLING_REPLACEMENT,
} from '../../common/interculturalTasks';
import { ESTABLISHMENT_IRRIGATION } from '../../common/irrigationTasks';
import { LAST_TOP_DRESSING, TOP_DRESSING, TRANSPLANT_BASAL_DOSE } from '../../common/nutrientTasks';
import { FRUIT_BORER, SEEDLING_ROT } from '../../common/pests';
import { STAGE_NAMES } from '../../common/stageNames';
import { createScoutingTask } from '../../createScoutingTask';
import type { CropDefinition } from '../../definitions';
import { CHILLI_ANTHRACNOSE, CHILLI_LEAF_SPOT, CHILLI_THRIPS } from './pests';
import { CHILLI_DRYING, CHILLI_IRRIGATION, CHILLI_PICKING, CHILLI_TRANSPLANTING } from './tasks';

export const CHILLI: CropDefinition = {
  id: 'chilli',
  names: { en: 'Chilli', hi: 'मिर्च', mr: 'मिरची', te: 'మిరప', gu: 'મરચી', kn: 'ಮೆಣಸಿನಕಾಯಿ' },
  isTransplanted: true,
  hasRepeatedHarvests: true,
  refillPointPct: 24.5,
  // FAO-56 (1998) does not list chilli; these are bell pepper's parameters.
  waterUse: {
    initialDays: 30,
    developmentDays: 40,
    midDays: 110,
    lateDays: 30,
    kcInitial: 0.6,
    kcMid: 1.05,
    kcEnd: 0.9,
    maxRootDepthM: 0.5,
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
        irrigatedKgPerHectare: { nitrogen: 30, phosphorus: 60, potassium: 30 },
        rainfedKgPerHectare: { nitrogen: 30, phosphorus: 60, potassium: 30 },
        tip: BASAL_DOSE_TIP,
        task: TRANSPLANT_BASAL_DOSE,
      },
      pests: [SEEDLING_ROT],
      schedule: [
        { day: 0, task: CHILLI_TRANSPLANTING },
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
      irrigationTip: WATERLOGGING_IRRIGATION_TIP,
      pests: [CHILLI_LEAF_SPOT, CHILLI_THRIPS],
      schedule: [
        { day: 18, task: createScoutingTask(CHILLI_THRIPS) },
        { day: 27, task: FIRST_WEEDING },
      ],
    },
    {
      key: 'flowering',
      startDay: 30,
      endDay: 59,
      names: STAGE_NAMES.flowering,
      illustration: 'flowering',
      irrigationTip: FLOWERING_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 30 },
        rainfedKgPerHectare: { nitrogen: 30 },
        tip: TOP_DRESSING_TIP,
        task: TOP_DRESSING,
      },
      pests: [CHILLI_LEAF_SPOT],
      schedule: [
        { day: 40, task: CHILLI_IRRIGATION },
        { day: 48, task: createScoutingTask(CHILLI_LEAF_SPOT) },
        { day: 57, task: SECOND_WEEDING },
      ],
    },
    {
      key: 'fruit',
      startDay: 60,
      endDay: 89,
      names: STAGE_NAMES.fruit,
      illustration: 'fruiting',
      irrigationTip: FILLING_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 30 },
        rainfedKgPerHectare: { nitrogen: 30 },
        tip: TOP_DRESSING_TIP,
        task: TOP_DRESSING,
      },
      pests: [CHILLI_LEAF_SPOT, CHILLI_ANTHRACNOSE, FRUIT_BORER],
      schedule: [
        { day: 66, task: createScoutingTask(FRUIT_BORER) },
        { day: 78, task: createScoutingTask(CHILLI_ANTHRACNOSE) },
      ],
    },
    {
      key: 'picking',
      startDay: 90,
      endDay: 150,
      names: STAGE_NAMES.picking,
      illustration: 'harvest',
      irrigationTip: PICKING_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 30 },
        rainfedKgPerHectare: { nitrogen: 30 },
        tip: TOP_DRESSING_TIP,
        task: LAST_TOP_DRESSING,
      },
      pests: [CHILLI_LEAF_SPOT, CHILLI_ANTHRACNOSE],
      schedule: [
        { day: 90, task: CHILLI_PICKING },
        { day: 115, task: CHILLI_DRYING },
        { day: 150, task: VEGETABLE_RESIDUE_REMOVAL },
      ],
    },
  ],
};
