import type { SyncedEntity, Timestamp, User } from '@ritumitra/domain';
import clamp from 'lodash/clamp.js';
import type { ServerContext } from '../context';
import { type Database, runUserWrite, type UserWrite } from '../database';
import { assertWritableId, createNotFoundError, getIdStatus } from './ownership';

export interface RecordChange<Input, StoredRecord> {
  user: User;
  /** The request body with the record's id and its effective `updatedAt`. */
  input: Input & { id: string; updatedAt: Timestamp };
  /** Undefined when the write creates the record. */
  previous: StoredRecord | undefined;
}

/** What is particular to one kind of record that the app edits offline. */
interface RecordDefinition<Input, StoredRecord> {
  entity: SyncedEntity;
  find(database: Database, user: User, id: string): Promise<StoredRecord | undefined>;
  save(write: UserWrite, change: RecordChange<Input, StoredRecord>): Promise<StoredRecord>;
  delete(write: UserWrite, record: StoredRecord): Promise<void>;
  /** `previous` is absent after a creation, and `current` after a deletion. */
  afterCommit?(
    context: ServerContext,
    versions: { previous?: StoredRecord; current?: StoredRecord },
  ): Promise<void>;
}

export interface RecordService<Input, StoredRecord> {
  get(context: ServerContext, user: User, id: string): Promise<StoredRecord>;
  /** Creates or replaces the record unless the stored one is newer. Returns the winner. */
  put(context: ServerContext, user: User, id: string, input: Input): Promise<StoredRecord>;
  /** Succeeds also when the user has already deleted the record. */
  delete(context: ServerContext, user: User, id: string): Promise<void>;
}

/** Adds ownership checks, last-write-wins and final deletion to `definition`. */
export function createRecordService<
  Input extends { updatedAt?: Timestamp },
  StoredRecord extends { updatedAt: Timestamp },
>(definition: RecordDefinition<Input, StoredRecord>): RecordService<Input, StoredRecord> {
  const { entity } = definition;
  return {
    async get(context, user, id) {
      const record = await definition.find(context.database, user, id);
      if (!record) throw createNotFoundError(entity, id);
      return record;
    },

    async put(context, user, id, input) {
      const versions = await runUserWrite(context.database, user.id, async (write) => {
        const previous = await definition.find(write.transaction, user, id);
        if (!previous) await assertWritableId(write, entity, id);

        const updatedAt = clampUpdatedAt(input.updatedAt, context.clock.now());
        if (previous && previous.updatedAt > updatedAt) return { previous, current: previous };

        const current = await definition.save(write, {
          user,
          input: { ...input, id, updatedAt },
          previous,
        });
        return { previous, current };
      });
      if (versions.current !== versions.previous) await definition.afterCommit?.(context, versions);
      return versions.current;
    },

    async delete(context, user, id) {
      const previous = await runUserWrite(context.database, user.id, async (write) => {
        const record = await definition.find(write.transaction, user, id);
        if (record) {
          await definition.delete(write, record);
        } else if ((await getIdStatus(write, entity, id)) !== 'deleted') {
          throw createNotFoundError(entity, id);
        }
        return record;
      });
      if (previous) await definition.afterCommit?.(context, { previous });
    },
  };
}

/** A phone whose clock runs ahead must not win against every later edit. */
function clampUpdatedAt(updatedAt: Timestamp | undefined, now: Date): Timestamp {
  const updatedAtMs = updatedAt === undefined ? now.getTime() : Date.parse(updatedAt);
  return new Date(clamp(updatedAtMs, 0, now.getTime())).toISOString();
}
