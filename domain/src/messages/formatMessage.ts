import { getMonth } from '../dates';
import { formatNumber } from '../numbers';
import type { IsoDate, Language } from '../schemas/common';
import { CATALOGS } from './catalogs';
import type { MessageKey, MessageParameters } from './catalogs/types';

const SINGULAR_KEYS = { hours: 'oneHour', minutes: 'oneMinute', bags: 'oneBag' } as const;

export function formatMessage<Key extends MessageKey>(
  language: Language,
  key: Key,
  parameters: MessageParameters<Key>,
): string {
  const values: Record<string, string> = parameters;
  return CATALOGS[language][key].replace(
    /\{(\w+)\}/g,
    (placeholder, name: string) => values[name] ?? placeholder,
  );
}

export function formatCount(
  language: Language,
  unit: keyof typeof SINGULAR_KEYS,
  count: number,
): string {
  return count === 1
    ? formatMessage(language, SINGULAR_KEYS[unit], {})
    : formatMessage(language, unit, { value: formatNumber(count, 1) });
}

/** Returns a duration such as "11 hours 28 minutes". */
export function formatMinutes(language: Language, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return formatCount(language, 'minutes', minutes);
  const hoursText = formatCount(language, 'hours', hours);
  return minutes === 0 ? hoursText : `${hoursText} ${formatCount(language, 'minutes', minutes)}`;
}

/** Returns a date such as "5 July". */
export function formatDayAndMonth(language: Language, date: IsoDate): string {
  const monthName = CATALOGS[language].monthNames.split(' ')[getMonth(date) - 1];
  return `${Number(date.slice(8))} ${monthName}`;
}
