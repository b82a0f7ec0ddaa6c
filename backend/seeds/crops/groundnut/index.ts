import {
  BASAL_DOSE_TIP,
  FILLING_IRRIGATION_TIP,
  FLOWERING_IRRIGATION_TIP,
  GROWTH_IRRIGATION_TIP,
  RIPENING_IRRIGATION_TIP,
  SEEDLING_IRRIGATION_TIP,
} from '../../common/alertTips';
import { GRAIN_STORAGE } from '../../common/harvestTasks';
import { FIRST_WEEDING, GAP_FILLING } from '../../common/interculturalTasks';
import { DRY_OFF } from '../../common/irrigationTasks';
import { LEGUME_BASAL_DOSE } from '../../common/nutrientTasks';
import { SEEDLING_ROT } from '../../common/pests';
import { STAGE_NAMES } from '../../common/stageNames';
import { createScoutingTask } from '../../createScoutingTask';
import type { CropDefinition } from '../../definitions';
import { GROUNDNUT_LEAF_MINER, GROUNDNUT_RUST, TIKKA_LEAF_SPOT } from './pests';
import {
  GROUNDNUT_GYPSUM,
  GROUNDNUT_HARVEST,
  GROUNDNUT_IRRIGATION,
  GROUNDNUT_LAST_WEEDING,
  GROUNDNUT_SOWING,
} from './tasks';

export const GROUNDNUT: CropDefinition = {
  id: 'groundnut',
  names: { en: 'Groundnut', hi: 'मूँगफली', mr: 'भुईमूग', te: 'వేరుశనగ', gu: 'મગફળી', kn: 'ಶೇಂಗಾ' },
  isTransplanted: false,
  hasRepeatedHarvests: false,
  refillPointPct: 22,
  waterUse: {
    initialDays: 25,
    developmentDays: 35,
    midDays: 45,
    lateDays: 25,
    kcInitial: 0.4,
    kcMid: 1.15,
    kcEnd: 0.6,
    maxRootDepthM: 0.5,
    dryOffDays: 15,
    isPonded: false,
  },
  stages: [
    {
      key: 'sowing',
      startDay: 0,
      endDay: 14,
      names: STAGE_NAMES.seedling,
      illustration: 'sowing',
      irrigationTip: SEEDLING_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 25, phosphorus: 50, potassium: 75 },
        rainfedKgPerHectare: { nitrogen: 25, phosphorus: 50, potassium: 75 },
        tip: BASAL_DOSE_TIP,
        task: LEGUME_BASAL_DOSE,
      },
      pests: [SEEDLING_ROT],
      schedule: [
        { day: 0, task: GROUNDNUT_SOWING },
        { day: 10, task: GAP_FILLING },
        { day: 14, task: createScoutingTask(SEEDLING_ROT) },
      ],
    },
    {
      key: 'growth',
      startDay: 15,
      endDay: 25,
      names: STAGE_NAMES.growth,
      illustration: 'growth',
      irrigationTip: GROWTH_IRRIGATION_TIP,
      pests: [TIKKA_LEAF_SPOT, GROUNDNUT_LEAF_MINER],
      schedule: [
        { day: 20, task: FIRST_WEEDING },
        { day: 24, task: createScoutingTask(GROUNDNUT_LEAF_MINER) },
      ],
    },
    {
      key: 'flowering',
      startDay: 26,
      endDay: 60,
      names: STAGE_NAMES.flowering,
      illustration: 'flowering',
      irrigationTip: FLOWERING_IRRIGATION_TIP,
      pests: [TIKKA_LEAF_SPOT],
      schedule: [
        { day: 30, task: GROUNDNUT_IRRIGATION },
        { day: 38, task: GROUNDNUT_LAST_WEEDING },
        { day: 42, task: GROUNDNUT_GYPSUM },
        { day: 50, task: createScoutingTask(TIKKA_LEAF_SPOT) },
      ],
    },
    {
      key: 'pods',
      startDay: 61,
      endDay: 89,
      names: STAGE_NAMES.pods,
      illustration: 'fruiting',
      irrigationTip: FILLING_IRRIGATION_TIP,
      pests: [TIKKA_LEAF_SPOT, GROUNDNUT_RUST],
      schedule: [
        { day: 63, task: GROUNDNUT_IRRIGATION },
        { day: 72, task: createScoutingTask(GROUNDNUT_RUST) },
      ],
    },
    {
      key: 'ripening',
      startDay: 90,
      endDay: 105,
      names: STAGE_NAMES.ripening,
      illustration: 'harvest',
      irrigationTip: RIPENING_IRRIGATION_TIP,
      pests: [GROUNDNUT_RUST],
      schedule: [
        { day: 90, task: DRY_OFF },
        { day: 97, task: GRAIN_STORAGE },
        { day: 105, task: GROUNDNUT_HARVEST },
      ],
    },
  ],
};
