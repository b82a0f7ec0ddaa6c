import type { Translation } from '../../translation';
import type * as en from '../en/irrigation';

export const irrigation: Translation<typeof en.irrigation> = {
  hours_one: '{{count, number}} గం.',
  hours_other: '{{count, number}} గం.',
  minutes_one: '{{count, number}} ని.',
  minutes_other: '{{count, number}} ని.',
  ifYouCanGetWater: 'నీరు దొరికితే ఇంత పెట్టండి.',
};
