import type { Translation } from '../../translation';
import type * as en from '../en/irrigation';

export const irrigation: Translation<typeof en.irrigation> = {
  hours_one: '{{count, number}} ಗಂಟೆ',
  hours_other: '{{count, number}} ಗಂಟೆ',
  minutes_one: '{{count, number}} ನಿಮಿಷ',
  minutes_other: '{{count, number}} ನಿಮಿಷ',
  ifYouCanGetWater: 'ನೀರು ಸಿಕ್ಕರೆ ಇಷ್ಟು ಕೊಡಿ.',
};
