import type { Translation } from '../../translation';
import type * as en from '../en/advice';

export const advice: Translation<typeof en.advice> = {
  askExpert: 'ಪ್ರಶ್ನೆ ಕೇಳಿ',
  videos: 'ವೀಡಿಯೊ',
  news: 'ಸುದ್ದಿ',
};
