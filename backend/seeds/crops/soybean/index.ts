import {
  BASAL_DOSE_TIP,
  FILLING_IRRIGATION_TIP,
  FLOWERING_IRRIGATION_TIP,
  GROWTH_IRRIGATION_TIP,
  RIPENING_IRRIGATION_TIP,
  SEEDLING_IRRIGATION_TIP,
} from '../../common/alertTips';
import { GRAIN_STORAGE } from '../../common/harvestTasks';
import { FIRST_WEEDING, SECOND_WEEDING } from '../../common/interculturalTasks';
import { DRAINAGE, DRY_OFF } from '../../common/irrigationTasks';
import { LEGUME_BASAL_DOSE } from '../../common/nutrientTasks';
import { SEEDLING_ROT } from '../../common/pests';
import { BIRD_PERCHES } from '../../common/protectionTasks';
import { STAGE_NAMES } from '../../common/stageNames';
import { createScoutingTask } from '../../createScoutingTask';
import type { CropDefinition } from '../../definitions';
import { GIRDLE_BEETLE, SOYBEAN_ANTHRACNOSE, SOYBEAN_CATERPILLARS, SOYBEAN_RUST } from './pests';
import { SOYBEAN_HARVEST, SOYBEAN_IRRIGATION, SOYBEAN_SOWING } from './tasks';

export const SOYBEAN: CropDefinition = {
  id: 'soybean',
  names: { en: 'Soybean', hi: 'सोयाबीन', mr: 'सोयाबीन', te: 'సోయాబీన్', gu: 'સોયાબીન', kn: 'ಸೋಯಾಬೀನ್' },
  isTransplanted: false,
  hasRepeatedHarvests: false,
  refillPointPct: 22,
  waterUse: {
    initialDays: 15,
    developmentDays: 15,
    midDays: 40,
    lateDays: 15,
    kcInitial: 0.5,
    kcMid: 1.15,
    kcEnd: 0.5,
    maxRootDepthM: 0.6,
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
        irrigatedKgPerHectare: { nitrogen: 25, phosphorus: 60, potassium: 40 },
        rainfedKgPerHectare: { nitrogen: 25, phosphorus: 60, potassium: 40 },
        tip: BASAL_DOSE_TIP,
        task: LEGUME_BASAL_DOSE,
      },
      pests: [SEEDLING_ROT],
      schedule: [
        { day: 0, task: SOYBEAN_SOWING },
        { day: 5, task: DRAINAGE },
        { day: 12, task: createScoutingTask(SEEDLING_ROT) },
      ],
    },
    {
      key: 'growth',
      startDay: 15,
      endDay: 34,
      names: STAGE_NAMES.growth,
      illustration: 'growth',
      irrigationTip: GROWTH_IRRIGATION_TIP,
      pests: [SOYBEAN_RUST, GIRDLE_BEETLE],
      schedule: [
        { day: 18, task: FIRST_WEEDING },
        { day: 28, task: createScoutingTask(GIRDLE_BEETLE) },
        { day: 33, task: SECOND_WEEDING },
      ],
    },
    {
      key: 'flowering',
      startDay: 35,
      endDay: 54,
      names: STAGE_NAMES.flowering,
      illustration: 'flowering',
      irrigationTip: FLOWERING_IRRIGATION_TIP,
      pests: [SOYBEAN_RUST, SOYBEAN_CATERPILLARS],
      schedule: [
        { day: 36, task: BIRD_PERCHES },
        { day: 42, task: createScoutingTask(SOYBEAN_CATERPILLARS) },
        { day: 50, task: createScoutingTask(SOYBEAN_RUST) },
      ],
    },
    {
      key: 'pods',
      startDay: 55,
      endDay: 84,
      names: STAGE_NAMES.pods,
      illustration: 'fruiting',
      irrigationTip: FILLING_IRRIGATION_TIP,
      pests: [SOYBEAN_RUST, SOYBEAN_ANTHRACNOSE],
      schedule: [
        { day: 60, task: SOYBEAN_IRRIGATION },
        { day: 70, task: createScoutingTask(SOYBEAN_ANTHRACNOSE) },
      ],
    },
    {
      key: 'ripening',
      startDay: 85,
      endDay: 100,
      names: STAGE_NAMES.ripening,
      illustration: 'harvest',
      irrigationTip: RIPENING_IRRIGATION_TIP,
      pests: [SOYBEAN_RUST, SOYBEAN_ANTHRACNOSE],
      schedule: [
        { day: 85, task: DRY_OFF },
        { day: 92, task: GRAIN_STORAGE },
        { day: 100, task: SOYBEAN_HARVEST },
      ],
    },
  ],
};
