import { HOUR_MS, MINUTE_MS } from '../dates';
import type { StationStatus } from '../schemas/station';

const ONLINE_MAX_AGE_MS = 30 * MINUTE_MS;
const STALE_MAX_AGE_MS = 6 * HOUR_MS;

/** Rules use only readings younger than this. */
export const READING_MAX_AGE_MS = 2 * HOUR_MS;

export function getStationStatus(lastSeen: Date | null, now: Date): StationStatus {
  if (lastSeen === null) return 'offline';
  const ageMs = now.getTime() - lastSeen.getTime();
  if (ageMs < ONLINE_MAX_AGE_MS) return 'online';
  return ageMs <= STALE_MAX_AGE_MS ? 'stale' : 'offline';
}
