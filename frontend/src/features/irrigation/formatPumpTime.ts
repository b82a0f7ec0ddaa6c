import type { TFunction } from 'i18next';

/** Returns a duration short enough for a tile, such as "11 h 28 min". */
export function formatPumpTime(totalMinutes: number, t: TFunction): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [
    hours > 0 && t('irrigation.hours', { count: hours }),
    minutes > 0 && t('irrigation.minutes', { count: minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}
