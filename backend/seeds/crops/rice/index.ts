import {
  PONDED_DOSE_TIP,
  PONDED_IRRIGATION_TIP,
  RIPENING_IRRIGATION_TIP,
} from '../../common/alertTips';
import { GRAIN_STORAGE } from '../../common/harvestTasks';
import { SEEDLING_REPLACEMENT } from '../../common/interculturalTasks';
import { STAGE_NAMES } from '../../common/stageNames';
import { createScoutingTask } from '../../createScoutingTask';
import type { CropDefinition } from '../../definitions';
import {
  BROWN_PLANTHOPPER,
  RICE_BLAST,
  RICE_BROWN_SPOT,
  RICE_STEM_BORER,
  SHEATH_BLIGHT,
} from './pests';
import {
  RICE_BASAL_DOSE,
  RICE_DRAINING,
  RICE_HARVEST,
  RICE_IRRIGATION,
  RICE_TOP_DRESSING,
  RICE_TRANSPLANTING,
  RICE_WEEDING,
} from './tasks';

export const RICE: CropDefinition = {
  id: 'rice',
  names: { en: 'Rice', hi: 'धान', mr: 'भात', te: 'వరి', gu: 'ડાંગર', kn: 'ಭತ್ತ' },
  isTransplanted: true,
  hasRepeatedHarvests: false,
  refillPointPct: 30,
  waterUse: {
    initialDays: 30,
    developmentDays: 30,
    midDays: 60,
    lateDays: 30,
    kcInitial: 1.05,
    kcMid: 1.2,
    kcEnd: 0.75,
    maxRootDepthM: 0.5,
    dryOffDays: 15,
    isPonded: true,
  },
  stages: [
    {
      key: 'planting',
      startDay: 0,
      endDay: 14,
      names: STAGE_NAMES.planting,
      illustration: 'sowing',
      irrigationTip: PONDED_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 20, phosphorus: 40, potassium: 30 },
        rainfedKgPerHectare: { nitrogen: 20, phosphorus: 40, potassium: 30 },
        tip: PONDED_DOSE_TIP,
        task: RICE_BASAL_DOSE,
      },
      pests: [RICE_BLAST],
      schedule: [
        { day: 0, task: RICE_TRANSPLANTING },
        { day: 3, task: RICE_IRRIGATION },
        { day: 8, task: SEEDLING_REPLACEMENT },
      ],
    },
    {
      key: 'tillering',
      startDay: 15,
      endDay: 44,
      names: STAGE_NAMES.tillering,
      illustration: 'growth',
      irrigationTip: PONDED_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 40 },
        rainfedKgPerHectare: { nitrogen: 40 },
        tip: PONDED_DOSE_TIP,
        task: RICE_TOP_DRESSING,
      },
      pests: [RICE_BLAST, RICE_STEM_BORER],
      schedule: [
        { day: 20, task: RICE_WEEDING },
        { day: 28, task: createScoutingTask(RICE_STEM_BORER) },
        { day: 35, task: createScoutingTask(RICE_BLAST) },
      ],
    },
    {
      key: 'heading',
      startDay: 45,
      endDay: 74,
      names: STAGE_NAMES.riceHeading,
      illustration: 'flowering',
      irrigationTip: PONDED_IRRIGATION_TIP,
      dose: {
        irrigatedKgPerHectare: { nitrogen: 20, potassium: 10 },
        rainfedKgPerHectare: { nitrogen: 20, potassium: 10 },
        tip: PONDED_DOSE_TIP,
        task: RICE_TOP_DRESSING,
      },
      pests: [RICE_BLAST, SHEATH_BLIGHT, BROWN_PLANTHOPPER],
      schedule: [
        { day: 52, task: createScoutingTask(BROWN_PLANTHOPPER) },
        { day: 62, task: createScoutingTask(SHEATH_BLIGHT) },
      ],
    },
    {
      key: 'grain',
      startDay: 75,
      endDay: 89,
      names: STAGE_NAMES.grain,
      illustration: 'fruiting',
      irrigationTip: PONDED_IRRIGATION_TIP,
      pests: [RICE_BLAST, SHEATH_BLIGHT],
      schedule: [
        { day: 76, task: createScoutingTask(RICE_BROWN_SPOT) },
        { day: 82, task: createScoutingTask(BROWN_PLANTHOPPER) },
      ],
    },
    {
      key: 'ripening',
      startDay: 90,
      endDay: 105,
      names: STAGE_NAMES.ripening,
      illustration: 'harvest',
      irrigationTip: RIPENING_IRRIGATION_TIP,
      pests: [RICE_BROWN_SPOT],
      schedule: [
        { day: 90, task: RICE_DRAINING },
        { day: 97, task: GRAIN_STORAGE },
        { day: 105, task: RICE_HARVEST },
      ],
    },
  ],
};
