import type { PageQuery, SyncPage } from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { Database } from '../../common/database';
import { findActivities } from '../activities';
import { findAlerts } from '../alerts';
import type { Session } from '../auth';
import { findFarms } from '../farms';
import { findPlots } from '../plots';
import { findMessages, findQuestions } from '../questions';
import { findTasks } from '../tasks';
import { CHANGE_TABLES, formatCursor, parseCursor } from './cursor';
import { findChangeKeys, findTombstones } from './repository';

type RecordFinder<Item> = (database: Database, userId: string, ids: string[]) => Promise<Item[]>;

/**
 * Returns the user's changes after `cursor`. `latestRevision` was read before any record, and every
 * revision up to it is committed, so a concurrent write is never skipped.
 */
export async function pullChanges(
  { database, clock }: ServerContext,
  { user, latestRevision }: Session,
  { cursor, limit }: PageQuery,
): Promise<SyncPage> {
  const after = parseCursor(cursor);
  const finalCursor = String(latestRevision);
  const keys =
    cursor === finalCursor
      ? []
      : await findChangeKeys(database, {
          userId: user.id,
          after,
          maxRevision: latestRevision,
          limit: limit + 1,
        });
  const pageKeys = keys.slice(0, limit);
  const resumeKey = keys.length > limit ? pageKeys.at(-1) : undefined;

  async function loadChanges<Item>(
    tableName: (typeof CHANGE_TABLES)[number],
    findRecords: RecordFinder<Item>,
  ): Promise<Item[]> {
    const ids = pageKeys
      .filter((key) => CHANGE_TABLES[key.tableIndex] === tableName)
      .map((key) => key.id);
    return ids.length > 0 ? findRecords(database, user.id, ids) : [];
  }

  return {
    profile: user.revision > after.revision ? user : null,
    farms: await loadChanges('farms', findFarms),
    plots: await loadChanges('plots', findPlots),
    tasks: await loadChanges('tasks', findTasks),
    activities: await loadChanges('activities', findActivities),
    alerts: await loadChanges('alerts', findAlerts),
    questions: await loadChanges('questions', findQuestions),
    messages: await loadChanges('messages', findMessages),
    tombstones: await loadChanges('tombstones', findTombstones),
    cursor: resumeKey ? formatCursor(resumeKey) : finalCursor,
    hasMore: resumeKey !== undefined,
    serverTime: clock.now().toISOString(),
  };
}
