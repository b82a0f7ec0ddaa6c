import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../../common/database';

const CHECK_TIMEOUT_MS = 2000;

/** Resolves to false when `database` fails a query or does not answer within 2 seconds. */
export function isDatabaseReachable(database: Database): Promise<boolean> {
  const querySucceeded = sql`select 1`.execute(database).then(
    () => true,
    () => false,
  );
  return Promise.race([querySucceeded, setTimeout(CHECK_TIMEOUT_MS, false, { ref: false })]);
}
