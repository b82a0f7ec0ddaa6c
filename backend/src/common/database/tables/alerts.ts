import type { SyncColumns } from './columns';

export interface AlertTables {
  alerts: SyncColumns & { plotId: string };
}
