import {
  PONDED_DOSE_TIP,
  PONDED_IRRIGATION_TIP,
  RIPENING_IRRIGATION_TIP,
} from '../../common/alertTips';
import { SEEDLING_REPLACEMENT } from '../../common/interculturalTasks';
import { BASAL_DOSE, TOP_DRESSING } from '../../common/nutrientTasks';
import { STAGE_NAMES } from '../../common/stageNames';
import type { CropDefinition } from '../../definitions';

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
        task: BASAL_DOSE,
      },
      pests: [],
      schedule: [{ day: 8, task: SEEDLING_REPLACEMENT }],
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
        task: TOP_DRESSING,
      },
      pests: [],
      schedule: [],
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
        task: TOP_DRESSING,
      },
      pests: [],
      schedule: [],
    },
    {
      key: 'grain',
      startDay: 75,
      endDay: 89,
      names: STAGE_NAMES.grain,
      illustration: 'fruiting',
      irrigationTip: PONDED_IRRIGATION_TIP,
      pests: [],
      schedule: [],
    },
    {
      key: 'ripening',
      startDay: 90,
      endDay: 105,
      names: STAGE_NAMES.ripening,
      illustration: 'harvest',
      irrigationTip: RIPENING_IRRIGATION_TIP,
      pests: [],
      schedule: [],
    },
  ],
};
