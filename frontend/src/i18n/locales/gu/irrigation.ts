import type { Translation } from '../../translation';
import type * as en from '../en/irrigation';

export const irrigation: Translation<typeof en.irrigation> = {
  hours_one: '{{count, number}} કલાક',
  hours_other: '{{count, number}} કલાક',
  minutes_one: '{{count, number}} મિનિટ',
  minutes_other: '{{count, number}} મિનિટ',
  ifYouCanGetWater: 'પાણી મળી શકે તો આટલું આપો.',
};
