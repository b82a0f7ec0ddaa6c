import type { Database } from '@ritumitra/backend';

/** Counts the irrigation activities on the farm that station `serial` is linked to. */
export async function countLoggedIrrigations(database: Database, serial: string): Promise<number> {
  const rows = await database
    .selectFrom('stations')
    .innerJoin('plots', 'plots.farmId', 'stations.farmId')
    .innerJoin('activities', 'activities.plotId', 'plots.id')
    .select('activities.id')
    .where('stations.serial', '=', serial)
    .where('activities.type', '=', 'irrigation')
    .execute();
  return rows.length;
}

/** Returns station `serial` to the state before its first reading, which the API cannot do. */
export async function deleteReadings(database: Database, serial: string): Promise<void> {
  const { id } = await database
    .selectFrom('stations')
    .select('id')
    .where('serial', '=', serial)
    .executeTakeFirstOrThrow();
  await database.deleteFrom('readings').where('stationId', '=', id).execute();
  await database
    .updateTable('stations')
    .set({ lastSeenMs: null, latestVwcPct: null, latestVwcMs: null, visibleFromMs: 0 })
    .where('id', '=', id)
    .execute();
}
