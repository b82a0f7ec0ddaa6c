import type { AlertToggles, Language, SyncedEntity, User } from '@ritumitra/domain';
import type { JsonColumn, SyncColumns } from './columns';

export interface AccountTables {
  users: Omit<User, 'alertToggles' | 'createdAt'> & {
    alertToggles: JsonColumn<AlertToggles>;
    createdAt: Date;
    /** The revision of the user's latest write to any record; `revision` is the profile's own. */
    latestRevision: number;
  };
  sessions: { tokenHash: string; userId: string; lastUsedAt: Date };
  signInCodes: {
    phone: string;
    /** Null until a code was sent, and after it was used. */
    codeHash: string | null;
    language: Language;
    attemptCount: number;
    expiresAt: Date;
    requestTimesMs: JsonColumn<number[]>;
  };
  tombstones: SyncColumns & { entity: SyncedEntity };
}
