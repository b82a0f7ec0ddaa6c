import type { ActivityType } from '@ritumitra/domain';
import type { IconStyle } from '../../components/ui';
import { TASK_CATEGORY_STYLES } from '../calendar';

export const ACTIVITY_TYPE_STYLES: Record<ActivityType, IconStyle> = {
  sowing: TASK_CATEGORY_STYLES.sowing,
  irrigation: TASK_CATEGORY_STYLES.irrigation,
  spraying: { icon: 'spray', tone: 'danger' },
  fertilising: TASK_CATEGORY_STYLES.nutrient,
  weeding: TASK_CATEGORY_STYLES.intercultural,
  harvesting: TASK_CATEGORY_STYLES.harvest,
  other: { icon: 'tractor-variant', tone: 'neutral' },
};
