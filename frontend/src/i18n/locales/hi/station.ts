import type { Translation } from '../../translation';
import type * as en from '../en/station';

export const charts: Translation<typeof en.charts> = {
  noValues: 'इस समय के आँकड़े नहीं हैं',
};
