import { DAY_MS, HOUR_MS, type User } from '@ritumitra/domain';
import DataLoader from 'dataloader';
import keyBy from 'lodash/keyBy.js';
import type { ServerContext } from '../../common/context';
import type { Database } from '../../common/database';
import { generateSecret, hashSecret } from '../../common/secrets';
import { toUser } from '../profile';
import {
  deleteSession,
  deleteSessionsUnusedSince,
  findSessionUsers,
  insertSession,
  updateSessionUse,
} from './repository';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

/** `lastUsedAt` is written at most this often, so that most requests cost one read. */
const LAST_USE_RESOLUTION_MS = HOUR_MS;

export interface Session {
  tokenHash: string;
  user: User;
  /** The user's `latestRevision` when the request was authenticated. */
  latestRevision: number;
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = generateSecret();
  await insertSession(database, { tokenHash: hashSecret(token), userId, lastUsedAt: now });
  return token;
}

/**
 * Returns a function that finds the unexpired session of a token and records its use. The calls of
 * one event loop iteration share a query, so a flood of invalid tokens costs few queries.
 */
export function createSessionResumer({ database, clock }: ServerContext) {
  const sessionLoader = new DataLoader(
    async (tokenHashes: readonly string[]) => {
      const rowsByHash = keyBy(await findSessionUsers(database, tokenHashes), 'tokenHash');
      return tokenHashes.map((tokenHash) => rowsByHash[tokenHash]);
    },
    { cache: false, batchScheduleFn: setImmediate },
  );

  return async function resumeSession(token: string): Promise<Session | null> {
    const row = await sessionLoader.load(hashSecret(token));
    if (!row) return null;

    const { tokenHash, lastUsedAt, ...userRow } = row;
    const now = clock.now();
    const idleMs = now.getTime() - lastUsedAt.getTime();
    if (idleMs > SESSION_IDLE_TIMEOUT_MS) return null;
    if (idleMs > LAST_USE_RESOLUTION_MS) await updateSessionUse(database, tokenHash, now);
    return { tokenHash, user: toUser(userRow), latestRevision: userRow.latestRevision };
  };
}

export async function endSession(context: ServerContext, { tokenHash }: Session): Promise<void> {
  await deleteSession(context.database, tokenHash);
  context.sockets.disconnectSession(tokenHash);
}

export async function pruneSessions({ database, clock }: ServerContext): Promise<void> {
  await deleteSessionsUnusedSince(
    database,
    new Date(clock.now().getTime() - SESSION_IDLE_TIMEOUT_MS),
  );
}
