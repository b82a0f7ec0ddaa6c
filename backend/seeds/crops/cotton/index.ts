import {
  BASAL_DOSE_TIP,
  FILLING_IRRIGATION_TIP,
  FLOWERING_IRRIGATION_TIP,
  GROWTH_IRRIGATION_TIP,
  RIPENING_IRRIGATION_TIP,
  SEEDLING_IRRIGATION_TIP,
  TOP_DRESSING_TIP,
} from '../../common/alertTips';
import { FIRST_WEEDING, GAP_FILLING, SECOND_WEEDING } from '../../common/interculturalTasks';
import { DRY_OFF } from '../../common/irrigationTasks';
import { BASAL_DOSE, LAST_TOP_DRESSING, TOP_DRESSING } from '../../common/nutrientTasks';
import { SEEDLING_ROT } from '../../common/pests';
import { STAGE_NAMES } from '../../common/stageNames';
import { createScoutingTask } from '../../createScoutingTask';
import type { CropDefinition } from '../../definitions';
import {
  BOLL_ROT,
  COTTON_LEAF_SPOT,
  COTTON_SUCKING_PESTS,
  GREY_MILDEW,
  PINK_BOLLWORM,
} from './pests';
import {
  COTTON_BOLL_SAMPLING,
  COTTON_IRRIGATION,
  COTTON_PICKING,
  COTTON_SOWING,
  COTTON_STALK_REMOVAL,
  COTTON_TRAPS,
} from './tasks';

export const COTTON: CropDefinition = {
  id: 'cotton',
  names: { en: 'Cotton', hi: 'कपास', mr: 'कापूस', te: 'పత్తి', gu: 'કપાસ', kn: 'ಹತ್ತಿ' },
  isTransplanted: false,
  hasRepeatedHarvests: true,
  refillPointPct: 22,
  waterUse: {
    initialDays: 30,
    developmentDays: 50,
    midDays: 60,
    lateDays: 55,
    kcInitial: 0.35,
    kcMid: 1.17,
    kcEnd: 0.6,
    maxRootDepthM: 1,
    dryOffDays: 15,
    isPonded: false,
  },
  stages: [
    {
      key: 'sowing',
      startDay: 0,
      endDay: 29,
      names: STAGE_NAMES.seedling,
      illustration: 'sowing',
      irrigationTip: SEEDLING_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 40, phosphorus: 60, potassium: 60 },
        rainfedKgPerHectare: { nitrogen: 20, phosphorus: 30, potassium: 30 },
        tip: BASAL_DOSE_TIP,
        task: BASAL_DOSE,
      },
      pests: [SEEDLING_ROT],
      schedule: [
        { day: 0, task: COTTON_SOWING },
        { day: 10, task: GAP_FILLING },
        { day: 14, task: createScoutingTask(SEEDLING_ROT) },
        { day: 20, task: FIRST_WEEDING },
      ],
    },
    {
      key: 'growth',
      startDay: 30,
      endDay: 54,
      names: STAGE_NAMES.growth,
      illustration: 'growth',
      irrigationTip: GROWTH_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 40 },
        rainfedKgPerHectare: { nitrogen: 20 },
        tip: TOP_DRESSING_TIP,
        task: TOP_DRESSING,
      },
      pests: [COTTON_LEAF_SPOT, COTTON_SUCKING_PESTS],
      schedule: [
        { day: 35, task: createScoutingTask(COTTON_SUCKING_PESTS) },
        { day: 42, task: SECOND_WEEDING },
        { day: 45, task: COTTON_TRAPS },
      ],
    },
    {
      key: 'flowering',
      startDay: 55,
      endDay: 84,
      names: STAGE_NAMES.flowering,
      illustration: 'flowering',
      irrigationTip: FLOWERING_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 40 },
        rainfedKgPerHectare: { nitrogen: 20 },
        tip: TOP_DRESSING_TIP,
        task: LAST_TOP_DRESSING,
      },
      pests: [GREY_MILDEW, PINK_BOLLWORM],
      schedule: [
        { day: 58, task: createScoutingTask(PINK_BOLLWORM) },
        { day: 65, task: COTTON_IRRIGATION },
        { day: 75, task: createScoutingTask(GREY_MILDEW) },
      ],
    },
    {
      key: 'bolls',
      startDay: 85,
      endDay: 124,
      names: STAGE_NAMES.bolls,
      illustration: 'fruiting',
      irrigationTip: FILLING_IRRIGATION_TIP,
      pests: [GREY_MILDEW],
      schedule: [
        { day: 90, task: COTTON_BOLL_SAMPLING },
        { day: 105, task: createScoutingTask(BOLL_ROT) },
      ],
    },
    {
      key: 'picking',
      startDay: 125,
      endDay: 165,
      names: STAGE_NAMES.cottonPicking,
      illustration: 'harvest',
      irrigationTip: RIPENING_IRRIGATION_TIP,
      pests: [BOLL_ROT],
      schedule: [
        { day: 130, task: COTTON_PICKING },
        { day: 150, task: DRY_OFF },
        { day: 165, task: COTTON_STALK_REMOVAL },
      ],
    },
  ],
};
