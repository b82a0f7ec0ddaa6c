import type { Translation } from '../../translation';
import type * as en from '../en/plots';

export const plots: Translation<typeof en.plots> = {
  add: 'ಬೆಳೆ ತಾಕು ಸೇರಿಸಿ',
};
