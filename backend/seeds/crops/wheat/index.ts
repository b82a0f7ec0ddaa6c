import {
  BASAL_DOSE_TIP,
  FILLING_IRRIGATION_TIP,
  HEADING_IRRIGATION_TIP,
  RIPENING_IRRIGATION_TIP,
  SEEDLING_IRRIGATION_TIP,
  TILLERING_IRRIGATION_TIP,
  TOP_DRESSING_TIP,
} from '../../common/alertTips';
import { GRAIN_STORAGE } from '../../common/harvestTasks';
import { FIRST_WEEDING } from '../../common/interculturalTasks';
import { DRY_OFF } from '../../common/irrigationTasks';
import { BASAL_DOSE, BROADCAST_TOP_DRESSING } from '../../common/nutrientTasks';
import { SEEDLING_ROT } from '../../common/pests';
import { STAGE_NAMES } from '../../common/stageNames';
import { createScoutingTask } from '../../createScoutingTask';
import type { CropDefinition } from '../../definitions';
import { BROWN_RUST, WHEAT_APHID, WHEAT_LEAF_BLIGHT, YELLOW_RUST } from './pests';
import {
  WHEAT_CROWN_ROOT_IRRIGATION,
  WHEAT_GRAIN_IRRIGATION,
  WHEAT_HARVEST,
  WHEAT_ROGUING,
  WHEAT_SOWING,
} from './tasks';

export const WHEAT: CropDefinition = {
  id: 'wheat',
  names: { en: 'Wheat', hi: 'गेहूँ', mr: 'गहू', te: 'గోధుమ', gu: 'ઘઉં', kn: 'ಗೋಧಿ' },
  isTransplanted: false,
  hasRepeatedHarvests: false,
  refillPointPct: 22,
  waterUse: {
    initialDays: 15,
    developmentDays: 25,
    midDays: 50,
    lateDays: 30,
    kcInitial: 0.3,
    kcMid: 1.15,
    kcEnd: 0.25,
    maxRootDepthM: 1,
    dryOffDays: 15,
    isPonded: false,
  },
  stages: [
    {
      key: 'sowing',
      startDay: 0,
      endDay: 20,
      names: STAGE_NAMES.seedling,
      illustration: 'sowing',
      irrigationTip: SEEDLING_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 60, phosphorus: 60, potassium: 40 },
        rainfedKgPerHectare: { nitrogen: 30, phosphorus: 30, potassium: 20 },
        tip: BASAL_DOSE_TIP,
        task: BASAL_DOSE,
      },
      pests: [SEEDLING_ROT],
      schedule: [
        { day: 0, task: WHEAT_SOWING },
        { day: 12, task: createScoutingTask(SEEDLING_ROT) },
      ],
    },
    {
      key: 'tillering',
      startDay: 21,
      endDay: 59,
      names: STAGE_NAMES.tillering,
      illustration: 'growth',
      irrigationTip: TILLERING_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 60 },
        rainfedKgPerHectare: { nitrogen: 30 },
        tip: TOP_DRESSING_TIP,
        task: BROADCAST_TOP_DRESSING,
      },
      pests: [WHEAT_LEAF_BLIGHT, YELLOW_RUST],
      schedule: [
        { day: 21, task: WHEAT_CROWN_ROOT_IRRIGATION },
        { day: 30, task: FIRST_WEEDING },
        { day: 50, task: createScoutingTask(YELLOW_RUST) },
      ],
    },
    {
      key: 'heading',
      startDay: 60,
      endDay: 94,
      names: STAGE_NAMES.heading,
      illustration: 'flowering',
      irrigationTip: HEADING_IRRIGATION_TIP,
      pests: [WHEAT_LEAF_BLIGHT, YELLOW_RUST, BROWN_RUST, WHEAT_APHID],
      schedule: [
        { day: 65, task: createScoutingTask(WHEAT_LEAF_BLIGHT) },
        { day: 75, task: createScoutingTask(WHEAT_APHID) },
        { day: 85, task: createScoutingTask(BROWN_RUST) },
      ],
    },
    {
      key: 'grain',
      startDay: 95,
      endDay: 114,
      names: STAGE_NAMES.grain,
      illustration: 'fruiting',
      irrigationTip: FILLING_IRRIGATION_TIP,
      pests: [WHEAT_LEAF_BLIGHT, BROWN_RUST],
      schedule: [
        { day: 95, task: WHEAT_GRAIN_IRRIGATION },
        { day: 102, task: WHEAT_ROGUING },
      ],
    },
    {
      key: 'ripening',
      startDay: 115,
      endDay: 135,
      names: STAGE_NAMES.ripening,
      illustration: 'harvest',
      irrigationTip: RIPENING_IRRIGATION_TIP,
      pests: [WHEAT_LEAF_BLIGHT],
      schedule: [
        { day: 120, task: DRY_OFF },
        { day: 127, task: GRAIN_STORAGE },
        { day: 135, task: WHEAT_HARVEST },
      ],
    },
  ],
};
