import {
  BASAL_DOSE_TIP,
  GROWTH_IRRIGATION_TIP,
  RIPENING_IRRIGATION_TIP,
  SEEDLING_IRRIGATION_TIP,
  WATERLOGGING_IRRIGATION_TIP,
} from '../../common/alertTips';
import { GRAIN_STORAGE } from '../../common/harvestTasks';
import { FIRST_WEEDING } from '../../common/interculturalTasks';
import { DRY_OFF } from '../../common/irrigationTasks';
import { LEGUME_BASAL_DOSE } from '../../common/nutrientTasks';
import { SEEDLING_ROT } from '../../common/pests';
import { BIRD_PERCHES, PULSE_WILT_CHECK } from '../../common/protectionTasks';
import { STAGE_NAMES } from '../../common/stageNames';
import { createScoutingTask } from '../../createScoutingTask';
import type { CropDefinition } from '../../definitions';
import { SOYBEAN } from '../soybean';
import { ASCOCHYTA_BLIGHT, CHICKPEA_POD_BORER, GREY_MOULD } from './pests';
import { CHICKPEA_HARVEST, CHICKPEA_IRRIGATION, CHICKPEA_NIPPING, CHICKPEA_SOWING } from './tasks';

export const CHICKPEA: CropDefinition = {
  id: 'chickpea',
  names: { en: 'Chickpea', hi: 'चना', mr: 'हरभरा', te: 'శనగ', gu: 'ચણા', kn: 'ಕಡಲೆ' },
  isTransplanted: false,
  hasRepeatedHarvests: false,
  refillPointPct: 22,
  // FAO-56 has no period lengths for chickpea; its root depth equals soybean's.
  waterUse: { ...SOYBEAN.waterUse, kcInitial: 0.4, kcMid: 1, kcEnd: 0.35 },
  stages: [
    {
      key: 'sowing',
      startDay: 0,
      endDay: 14,
      names: STAGE_NAMES.seedling,
      illustration: 'sowing',
      irrigationTip: SEEDLING_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 20, phosphorus: 40, potassium: 20 },
        rainfedKgPerHectare: { nitrogen: 12.5, phosphorus: 25, potassium: 12.5 },
        tip: BASAL_DOSE_TIP,
        task: LEGUME_BASAL_DOSE,
      },
      pests: [SEEDLING_ROT],
      schedule: [
        { day: 0, task: CHICKPEA_SOWING },
        { day: 12, task: createScoutingTask(SEEDLING_ROT) },
      ],
    },
    {
      key: 'growth',
      startDay: 15,
      endDay: 44,
      names: STAGE_NAMES.growth,
      illustration: 'growth',
      irrigationTip: GROWTH_IRRIGATION_TIP,
      pests: [GREY_MOULD, ASCOCHYTA_BLIGHT],
      schedule: [
        { day: 25, task: FIRST_WEEDING },
        { day: 30, task: CHICKPEA_NIPPING },
        { day: 35, task: PULSE_WILT_CHECK },
        { day: 40, task: CHICKPEA_IRRIGATION },
      ],
    },
    {
      key: 'flowering',
      startDay: 45,
      endDay: 64,
      names: STAGE_NAMES.flowering,
      illustration: 'flowering',
      irrigationTip: WATERLOGGING_IRRIGATION_TIP,
      pests: [GREY_MOULD, ASCOCHYTA_BLIGHT, CHICKPEA_POD_BORER],
      schedule: [
        { day: 45, task: BIRD_PERCHES },
        { day: 50, task: createScoutingTask(CHICKPEA_POD_BORER) },
        { day: 57, task: createScoutingTask(GREY_MOULD) },
      ],
    },
    {
      key: 'pods',
      startDay: 65,
      endDay: 89,
      names: STAGE_NAMES.chickpeaPods,
      illustration: 'fruiting',
      irrigationTip: WATERLOGGING_IRRIGATION_TIP,
      pests: [GREY_MOULD, ASCOCHYTA_BLIGHT],
      schedule: [
        { day: 70, task: CHICKPEA_IRRIGATION },
        { day: 76, task: createScoutingTask(CHICKPEA_POD_BORER) },
      ],
    },
    {
      key: 'ripening',
      startDay: 90,
      endDay: 110,
      names: STAGE_NAMES.ripening,
      illustration: 'harvest',
      irrigationTip: RIPENING_IRRIGATION_TIP,
      pests: [GREY_MOULD],
      schedule: [
        { day: 95, task: DRY_OFF },
        { day: 102, task: GRAIN_STORAGE },
        { day: 110, task: CHICKPEA_HARVEST },
      ],
    },
  ],
};
