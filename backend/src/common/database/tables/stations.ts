import type { Generated } from 'kysely';

export interface StationTables {
  stations: { id: Generated<number>; serial: string; farmId: string | null };
}
