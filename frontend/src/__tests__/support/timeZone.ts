import { runInThisContext } from 'node:vm';

export const SYSTEM_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets `TZ` on Node's own `process`, because a test file receives only a copy of `process.env`. */
export function setTimeZone(timeZone) {
  runInThisContext('process').env.TZ = timeZone;
}
