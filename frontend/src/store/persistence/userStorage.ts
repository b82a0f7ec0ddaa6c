import type { KeyValueStorage } from '../../services/deviceServices';
import type { OutboxEntry } from '../outbox/outboxEntry';
import {
  INITIAL_CHECKPOINT,
  type RecordsState,
  type SyncCheckpoint,
} from '../records/recordsSlice';
import {
  createEmptyTables,
  ENTITY_NAMES,
  type EntityName,
  type RecordTypes,
  setRecord,
} from '../records/recordTables';
import type { RootState } from '../rootReducer';
import { JsonStorage } from './jsonStorage';

export type CachedQueries = RootState['api']['queries'];

interface StoredRecord {
  entity: EntityName;
  record: RecordTypes[EntityName];
}

/** Calendars and crop names depend on this cached read, so eviction spares it. */
const CROPS_CACHE_KEY = 'getCrops(undefined)';

class StorageFullError extends Error {
  readonly code = 'storage_full';
}

/**
 * What one user keeps on the phone. Each record, outbox entry and cached read has its own key, so
 * no value nears Android's 2 MB row limit and a change rewrites only itself.
 */
export class UserStorage {
  private readonly records: JsonStorage<StoredRecord>;
  private readonly sync: JsonStorage<SyncCheckpoint>;
  private readonly outbox: JsonStorage<OutboxEntry>;
  private readonly cache: JsonStorage<CachedQueries[string]>;

  constructor(storage: KeyValueStorage, userId: string) {
    this.records = new JsonStorage(storage, `${userId}/records`);
    this.sync = new JsonStorage(storage, `${userId}/sync`);
    this.outbox = new JsonStorage(storage, `${userId}/outbox`);
    this.cache = new JsonStorage(storage, `${userId}/cache`);
  }

  async loadRecords(): Promise<RecordsState> {
    const tables = createEmptyTables();
    for (const { entity, record } of Object.values(await this.records.readAll())) {
      setRecord(tables, entity, record);
    }
    return { tables, checkpoint: (await this.sync.read('checkpoint')) ?? INITIAL_CHECKPOINT };
  }

  /** Writes the difference. The cursor is last, so an interrupted save is pulled again. */
  saveRecords(previous: RecordsState, next: RecordsState): Promise<void> {
    const changedRecords: Record<string, StoredRecord> = {};
    const deletedNames: string[] = [];
    for (const entity of ENTITY_NAMES) {
      const [previousTable, nextTable] = [previous.tables[entity], next.tables[entity]];
      if (previousTable === nextTable) continue;
      for (const record of Object.values<StoredRecord['record']>(nextTable)) {
        if (record !== previousTable[record.id])
          changedRecords[`${entity}/${record.id}`] = { entity, record };
      }
      for (const id of Object.keys(previousTable)) {
        if (!(id in nextTable)) deletedNames.push(`${entity}/${id}`);
      }
    }

    return this.writeWithEviction(async () => {
      await this.records.delete(deletedNames);
      await this.records.write(changedRecords);
      await this.sync.write({ checkpoint: next.checkpoint });
    });
  }

  async loadOutboxEntries(): Promise<OutboxEntry[]> {
    return Object.values(await this.outbox.readAll());
  }

  saveOutboxEntry(entry: OutboxEntry): Promise<void> {
    return this.writeWithEviction(() => this.outbox.write({ [entry.sequence]: entry }));
  }

  deleteOutboxEntries(sequences: number[]): Promise<void> {
    return this.outbox.delete(sequences.map(String));
  }

  loadCachedQueries(): Promise<CachedQueries> {
    return this.cache.readAll();
  }

  saveCachedQueries(queries: CachedQueries): Promise<void> {
    return this.cache.write(queries);
  }

  deleteCachedQueries(cacheKeys: string[]): Promise<void> {
    return this.cache.delete(cacheKeys);
  }

  /** Deletes what the server can send again, and leaves the outbox. */
  async clearDownloadedData(): Promise<void> {
    await this.sync.clear();
    await this.records.clear();
    await this.cache.clear();
  }

  private async writeWithEviction(write: () => Promise<void>): Promise<void> {
    try {
      await write();
    } catch {
      const cacheKeys = await this.cache.listNames();
      await this.cache.delete(cacheKeys.filter((key) => key !== CROPS_CACHE_KEY));
      await write().catch((cause: unknown) => {
        throw new StorageFullError('write failed after evicting the cache', { cause });
      });
    }
  }
}
