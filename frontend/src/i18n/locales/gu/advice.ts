import type { Translation } from '../../translation';
import type * as en from '../en/advice';

export const advice: Translation<typeof en.advice> = {
  askExpert: 'પ્રશ્ન પૂછો',
  videos: 'વીડિયો',
  news: 'સમાચાર',
};
