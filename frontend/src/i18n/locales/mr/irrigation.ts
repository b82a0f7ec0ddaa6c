import type { Translation } from '../../translation';
import type * as en from '../en/irrigation';

export const irrigation: Translation<typeof en.irrigation> = {
  hours_one: '{{count, number}} तास',
  hours_other: '{{count, number}} तास',
  minutes_one: '{{count, number}} मिनिट',
  minutes_other: '{{count, number}} मिनिटे',
  ifYouCanGetWater: 'पाणी मिळत असेल तर इतके द्या.',
};
