import type { Translation } from '../../translation';
import type * as en from '../en/station';

export const charts: Translation<typeof en.charts> = {
  noValues: 'या काळातील नोंदी नाहीत',
};
