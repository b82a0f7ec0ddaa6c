import type { Translation } from '../../translation';
import type * as en from '../en/irrigation';

export const irrigation: Translation<typeof en.irrigation> = {
  hours_one: '{{count, number}} घंटा',
  hours_other: '{{count, number}} घंटे',
  minutes_one: '{{count, number}} मिनट',
  minutes_other: '{{count, number}} मिनट',
  ifYouCanGetWater: 'पानी मिल सके तो इतना दें।',
};
