// The three statements that every commit runs are SQL text: building them took a tenth of its time.
import type { CleanedReading } from '@ritumitra/domain';
import { type Insertable, sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import { assignInsertedValues, type Database, type Row, type Tables } from '../../common/database';
import { selectFarmCellVersion } from '../forecasts';

const MAX_ROWS_PER_INSERT = 2500;

export type StationKey = Pick<Row<'stations'>, 'serial' | 'keyHash'>;

type LinkedFarm = Pick<Row<'farms'>, 'userId' | 'lat' | 'lon' | 'rainExclusionDates'> & {
  farmId: string;
  latestRevision: number;
  cellVersion: string | null;
};

/** A station with its farm, and the version of everything else that the rules read. */
export type LockedStation = Omit<Row<'stations'>, 'lastLinkedFarmId'> & {
  catalogVersion: string | null;
} & (LinkedFarm | { userId: null });

/**
 * Locks the stations that match `keys`, with their farms and owners.
 *
 * Every writer locks users in id order, and a user before that user's records. Here the subquery
 * takes no lock and its limit keeps its row order. The hints make MySQL lock one row at a time, in
 * the order of the joins, however small the tables are.
 */
export async function lockStations(
  transaction: Database,
  keys: readonly StationKey[],
  now: Date,
): Promise<LockedStation[]> {
  const { rows } = await sql<LockedStation>`
    select straight_join
      stations.id, serial, key_hash, farm_id, visible_from_ms,
      last_seen_ms, latest_vwc_pct, latest_vwc_ms,
      user_id, lat, lon, rain_exclusion_dates, latest_revision,
      ${selectFarmCellVersion(now)} as cell_version,
      (select value from config_values where name = 'catalogVersion') as catalog_version
    from (
      select stations.id as station_id, user_id as owner_id
      from stations left join farms on farms.id = farm_id
      where serial in (${keys.map(({ serial }) => serial)})
        and key_hash in (${keys.map(({ keyHash }) => keyHash)})
      order by user_id is null, user_id, stations.id
      limit ${keys.length}
    ) as matches
    left join users force index (primary) on users.id = owner_id
    join stations force index (primary) on stations.id = station_id
    left join farms force index (primary) on farms.id = farm_id and user_id = owner_id
    for update`.execute(transaction);

  const movedStation = rows.find(({ farmId, userId }) => farmId !== null && userId === null);
  if (movedStation) throw new Error(`station ${movedStation.serial} changed owner before its lock`);
  return rows;
}

export async function findStoredTimes(
  transaction: Database,
  stationId: number,
  timesMs: number[],
): Promise<number[]> {
  const rows = await transaction
    .selectFrom('readings')
    .select('timeMs')
    .where('stationId', '=', stationId)
    .where('timeMs', 'in', timesMs)
    .execute();
  return rows.map((row) => row.timeMs);
}

export async function insertReadings(
  transaction: Database,
  updates: { station: LockedStation; newReadings: CleanedReading[] }[],
): Promise<void> {
  const rows = updates.flatMap(({ station, newReadings }) =>
    newReadings.map((reading) => [
      station.id,
      reading.timeMs,
      reading.soilMoistureVwc,
      reading.soilTempC,
      reading.leafWetness,
      reading.leafTempC,
      reading.rainMm,
      reading.airTempC,
      reading.rhPct,
    ]),
  );
  for (const rowChunk of chunk(rows, MAX_ROWS_PER_INSERT)) {
    await sql`
      insert into readings (station_id, time_ms, soil_moisture_vwc, soil_temp_c, leaf_wetness,
        leaf_temp_c, rain_mm, air_temp_c, rh_pct)
      values ${rowChunk}`.execute(transaction);
  }
}

/** Ignores a row whose station, `ts` and field are already stored. */
export async function insertDiscardedValues(
  transaction: Database,
  rows: Insertable<Tables['discardedValues']>[],
): Promise<void> {
  for (const rowChunk of chunk(rows, MAX_ROWS_PER_INSERT)) {
    await transaction
      .insertInto('discardedValues')
      .values(rowChunk)
      .onDuplicateKeyUpdate(assignInsertedValues(['ts']))
      .execute();
  }
}

/** Saves the newest time and VWC of locked stations. An upsert sets many rows in one statement. */
export async function saveLatestValues(
  transaction: Database,
  stations: LockedStation[],
): Promise<void> {
  if (stations.length === 0) return;
  const rows = stations.map((station) => [
    station.id,
    station.serial,
    station.keyHash,
    station.lastSeenMs,
    station.latestVwcPct,
    station.latestVwcMs,
  ]);
  await sql`
    insert into stations (id, serial, key_hash, last_seen_ms, latest_vwc_pct, latest_vwc_ms)
    values ${rows}
    on duplicate key update last_seen_ms = values(last_seen_ms),
      latest_vwc_pct = values(latest_vwc_pct), latest_vwc_ms = values(latest_vwc_ms)
  `.execute(transaction);
}
