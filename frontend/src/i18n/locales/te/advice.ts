import type { Translation } from '../../translation';
import type * as en from '../en/advice';

export const advice: Translation<typeof en.advice> = {
  askExpert: 'ప్రశ్నలు',
  videos: 'వీడియోలు',
  news: 'వార్తలు',
};
