import { MINUTE_MS } from '@ritumitra/domain';

/** The nearest hour, the elapsed hours and the day in India all change on a half hour. */
const PERIOD_MS = 30 * MINUTE_MS;

/** Returns the key under which to cache a value that is derived from a cell and the time. */
export function getCellPeriodKey(cellVersion: string, now: Date): string {
  return `${cellVersion}/${Math.floor(now.getTime() / PERIOD_MS)}`;
}
