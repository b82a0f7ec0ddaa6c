import type { Translation } from '../../translation';
import type * as en from '../en/advice';

export const advice: Translation<typeof en.advice> = {
  askExpert: 'सवाल पूछें',
  videos: 'वीडियो',
  news: 'खबरें',
};
