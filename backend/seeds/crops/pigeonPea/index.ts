import {
  BASAL_DOSE_TIP,
  FILLING_IRRIGATION_TIP,
  FLOWERING_IRRIGATION_TIP,
  RIPENING_IRRIGATION_TIP,
  SEEDLING_IRRIGATION_TIP,
  WATERLOGGING_IRRIGATION_TIP,
} from '../../common/alertTips';
import { GRAIN_STORAGE } from '../../common/harvestTasks';
import { FIRST_WEEDING, GAP_FILLING, SECOND_WEEDING } from '../../common/interculturalTasks';
import { DRAINAGE, DRY_OFF } from '../../common/irrigationTasks';
import { LEGUME_BASAL_DOSE } from '../../common/nutrientTasks';
import { SEEDLING_ROT } from '../../common/pests';
import { BIRD_PERCHES, PULSE_WILT_CHECK } from '../../common/protectionTasks';
import { STAGE_NAMES } from '../../common/stageNames';
import { createScoutingTask } from '../../createScoutingTask';
import type { CropDefinition } from '../../definitions';
import { SOYBEAN } from '../soybean';
import { PHYTOPHTHORA_BLIGHT, PIGEON_PEA_LEAF_SPOT, PIGEON_PEA_POD_BORER } from './pests';
import {
  PIGEON_PEA_HARVEST,
  PIGEON_PEA_IRRIGATION,
  PIGEON_PEA_NIPPING,
  PIGEON_PEA_SOWING,
} from './tasks';

export const PIGEON_PEA: CropDefinition = {
  id: 'pigeon_pea',
  names: { en: 'Pigeon pea', hi: 'अरहर', mr: 'तूर', te: 'కంది', gu: 'તુવેર', kn: 'ತೊಗರಿ' },
  isTransplanted: false,
  hasRepeatedHarvests: false,
  refillPointPct: 22,
  // FAO-56 does not list pigeon pea.
  waterUse: SOYBEAN.waterUse,
  stages: [
    {
      key: 'sowing',
      startDay: 0,
      endDay: 19,
      names: STAGE_NAMES.seedling,
      illustration: 'sowing',
      irrigationTip: SEEDLING_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 25, phosphorus: 50, potassium: 25 },
        rainfedKgPerHectare: { nitrogen: 12.5, phosphorus: 25, potassium: 12.5 },
        tip: BASAL_DOSE_TIP,
        task: LEGUME_BASAL_DOSE,
      },
      pests: [SEEDLING_ROT, PHYTOPHTHORA_BLIGHT],
      schedule: [
        { day: 0, task: PIGEON_PEA_SOWING },
        { day: 5, task: DRAINAGE },
        { day: 10, task: GAP_FILLING },
      ],
    },
    {
      key: 'growth',
      startDay: 20,
      endDay: 99,
      names: STAGE_NAMES.growth,
      illustration: 'growth',
      irrigationTip: WATERLOGGING_IRRIGATION_TIP,
      pests: [PIGEON_PEA_LEAF_SPOT, PHYTOPHTHORA_BLIGHT],
      schedule: [
        { day: 25, task: FIRST_WEEDING },
        { day: 35, task: createScoutingTask(PHYTOPHTHORA_BLIGHT) },
        { day: 48, task: PIGEON_PEA_NIPPING },
        { day: 55, task: SECOND_WEEDING },
        { day: 80, task: PULSE_WILT_CHECK },
      ],
    },
    {
      key: 'flowering',
      startDay: 100,
      endDay: 124,
      names: STAGE_NAMES.flowering,
      illustration: 'flowering',
      irrigationTip: FLOWERING_IRRIGATION_TIP,
      pests: [PIGEON_PEA_LEAF_SPOT, PIGEON_PEA_POD_BORER],
      schedule: [
        { day: 100, task: PIGEON_PEA_IRRIGATION },
        { day: 105, task: BIRD_PERCHES },
        { day: 112, task: createScoutingTask(PIGEON_PEA_POD_BORER) },
      ],
    },
    {
      key: 'pods',
      startDay: 125,
      endDay: 154,
      names: STAGE_NAMES.pods,
      illustration: 'fruiting',
      irrigationTip: FILLING_IRRIGATION_TIP,
      pests: [PIGEON_PEA_LEAF_SPOT],
      schedule: [
        { day: 128, task: PIGEON_PEA_IRRIGATION },
        { day: 136, task: createScoutingTask(PIGEON_PEA_POD_BORER) },
      ],
    },
    {
      key: 'ripening',
      startDay: 155,
      endDay: 175,
      names: STAGE_NAMES.ripening,
      illustration: 'harvest',
      irrigationTip: RIPENING_IRRIGATION_TIP,
      pests: [PIGEON_PEA_LEAF_SPOT],
      schedule: [
        { day: 160, task: DRY_OFF },
        { day: 167, task: GRAIN_STORAGE },
        { day: 175, task: PIGEON_PEA_HARVEST },
      ],
    },
  ],
};
