import { addDays, type IsoDate } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { useDateFormats } from '../i18n';
import { useToday } from './useNow';

/** Returns a function that names a past day: "Today", "Yesterday" or "Mon 15 Jun". */
export function useDayFormat(): (date: IsoDate) => string {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useDateFormats();
  const today = useToday();
  return (date) => {
    if (date === today) return t('time.today');
    return date === addDays(today, -1) ? t('time.yesterday') : formatWeekdayDate(date);
  };
}
