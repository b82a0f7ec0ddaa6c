import type { IsoDate } from '../schemas/common';
import type { Season } from '../schemas/plot';
import { getMonth, getYear } from './calendarDays';

/** Returns the season in which crops are usually sown on `sowingDate`. */
export function suggestSeason(sowingDate: IsoDate): Season {
  const month = getMonth(sowingDate);
  if (month >= 2 && month <= 4) return 'zaid';
  if (month >= 5 && month <= 9) return 'kharif';
  return 'rabi';
}

/** Returns the year in which the season starts: Rabi sown in January began the year before. */
export function getSeasonYear(season: Season, sowingDate: IsoDate): number {
  const isLateRabi = season === 'rabi' && getMonth(sowingDate) <= 3;
  return getYear(sowingDate) - (isLateRabi ? 1 : 0);
}
