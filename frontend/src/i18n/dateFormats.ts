import {
  DAY_MS,
  HOUR_MS,
  INDIA_UTC_OFFSET_MINUTES,
  type Language,
  MINUTE_MS,
  toIndiaDate,
} from '@ritumitra/domain';
import memoize from 'lodash/memoize';
import moment from 'moment';
import { i18n, useLanguage } from './i18n';
import { configureMomentLocales } from './momentLocales';

configureMomentLocales();

/** A day, a timestamp or epoch milliseconds. Every format shows India's day and time. */
type Instant = string | number;

export const getDateFormats = memoize((language: Language) => {
  const t = i18n.getFixedT(language);
  // Indic month abbreviations are unfamiliar, and the part of the day comes before the time.
  const [month, time, hour] =
    language === 'en' ? ['MMM', 'h:mm a', 'h a'] : ['MMMM', 'A h:mm', 'A h'];
  const createFormat = (pattern: string) => (instant: Instant) =>
    moment.utc(instant).utcOffset(INDIA_UTC_OFFSET_MINUTES).locale(language).format(pattern);

  return {
    /** 15 Jun */
    formatDayMonth: createFormat(`D ${month}`),
    /** 15 Jun 2026 */
    formatFullDate: createFormat(`D ${month} YYYY`),
    /** June 2026 */
    formatMonthYear: createFormat('MMMM YYYY'),
    /** Mon */
    formatWeekday: createFormat('ddd'),
    /** Mon 15 Jun */
    formatWeekdayDate: createFormat(`ddd D ${month}`),
    /** 9:40 am */
    formatTime: createFormat(time),
    /** 9 am */
    formatHour: createFormat(hour),

    /** The time alone on the day of `now`, and otherwise "15 Jun, 9:40 am". */
    formatDateTime: (instant: Instant, now: Date): string => {
      const isToday = toIndiaDate(new Date(instant)) === toIndiaDate(now);
      return createFormat(isToday ? time : `D ${month}, ${time}`)(instant);
    },

    /** 4 min ago */
    formatAge: (instant: Instant, now: Date): string => {
      const ageMs = now.getTime() - new Date(instant).getTime();
      if (ageMs < MINUTE_MS) return t('time.justNow');
      if (ageMs < HOUR_MS) return t('time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < DAY_MS) return t('time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
      return t('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
    },
  };
});

export function useDateFormats() {
  return getDateFormats(useLanguage());
}
