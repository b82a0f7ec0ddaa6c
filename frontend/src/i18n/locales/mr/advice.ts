import type { Translation } from '../../translation';
import type * as en from '../en/advice';

export const advice: Translation<typeof en.advice> = {
  askExpert: 'प्रश्न विचारा',
  videos: 'व्हिडिओ',
  news: 'बातम्या',
};
