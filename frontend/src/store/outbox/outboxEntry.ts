import type { Timestamp } from '@ritumitra/domain';
import type { FailureCode } from '../../services/httpClient';
import type { EntityName, RecordTypes } from '../records/recordTables';

/** An idempotent API call. Its reply is the record, except after a deletion. */
export interface WriteRequest {
  method: 'PUT' | 'PATCH' | 'POST' | 'DELETE';
  url: string;
  data?: object;
  /** Sent as a multipart form. The file is deleted when the entry leaves the outbox. */
  photo?: { id: string; uri: string };
}

/** What screens show of a write until the server has answered it. */
export type LocalChange<Name extends EntityName> =
  | { type: 'put'; record: RecordTypes[Name] }
  | { type: 'patch'; fields: Partial<RecordTypes[Name]> }
  | { type: 'delete' };

export interface QueuedWrite<Name extends EntityName = EntityName> {
  entity: Name;
  recordId: string;
  /** The record that must reach the server first. */
  parentId: string | null;
  request: WriteRequest;
  localChange: LocalChange<Name>;
}

export interface OutboxEntry extends QueuedWrite {
  /** Identifies the entry and orders the outbox. */
  sequence: number;
  queuedAt: Timestamp;
  /** Set when the server refused the write. The entry then waits for the user. */
  refusalCode: FailureCode | null;
}
