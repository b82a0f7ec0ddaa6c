import {
  type ChartWindow,
  type DiscardedValue,
  fillMissingValues,
  type IntervalAggregate,
  type Page,
  type PageQuery,
  READING_MAX_AGE_MS,
  SENSOR_FIELDS,
  type SensorReading,
} from '@ritumitra/domain';
import { sql } from 'kysely';
import type { Database } from '../../common/database';
import { formatKeysetCursor, parseKeysetCursor } from '../../common/keysetCursor';
import { buildPage } from '../../common/pagination';
import type { StationRow } from './stationRepository';

function selectVisibleReadings(database: Database, station: StationRow, fromMs = 0) {
  return database
    .selectFrom('readings')
    .where('stationId', '=', station.id)
    .where('timeMs', '>=', Math.max(fromMs, station.visibleFromMs));
}

/** Returns each sensor's newest value of the 2 hours up to the station's last reading. */
export async function findLatestReading(
  database: Database,
  station: StationRow,
): Promise<SensorReading | null> {
  const { lastSeenMs } = station;
  if (lastSeenMs === null) return null;
  const rows = await selectVisibleReadings(database, station, lastSeenMs - READING_MAX_AGE_MS)
    .select(['timeMs', ...SENSOR_FIELDS])
    .orderBy('timeMs', 'desc')
    .execute();
  const [reading, ...earlierReadings] = rows.map(({ timeMs, ...values }) => ({
    ts: new Date(timeMs).toISOString(),
    ...values,
  }));
  return reading ? fillMissingValues(reading, earlierReadings) : null;
}

export async function sumRainSince(
  database: Database,
  station: StationRow,
  since: Date,
): Promise<number | null> {
  const { totalMm } = await selectVisibleReadings(database, station, since.getTime())
    .select((eb) => eb.fn.sum<number | null>('rainMm').as('totalMm'))
    .executeTakeFirstOrThrow();
  return totalMm;
}

export function aggregateReadings(
  database: Database,
  station: StationRow,
  { startMs, intervalMs }: ChartWindow,
): Promise<IntervalAggregate[]> {
  return selectVisibleReadings(database, station, startMs)
    .select(sql<number>`time_ms - (time_ms - ${startMs}) % ${intervalMs}`.as('startMs'))
    .select(({ fn }) =>
      SENSOR_FIELDS.map((field) =>
        fn.agg<number | null>(field === 'rainMm' ? 'sum' : 'avg', [field]).as(field),
      ),
    )
    .groupBy('startMs')
    .execute();
}

/** Lists the newest first. */
export async function listDiscardedValues(
  database: Database,
  stationId: number,
  { cursor, limit }: PageQuery,
): Promise<Page<DiscardedValue>> {
  let query = database.selectFrom('discardedValues').selectAll().where('stationId', '=', stationId);
  const after = parseKeysetCursor(cursor);
  if (after) query = query.where('id', '<', after.position);
  return buildPage(
    await query
      .orderBy('id', 'desc')
      .limit(limit + 1)
      .execute(),
    limit,
    ({ ts, field, value, valueText }) => ({ ts, field, value: value ?? valueText ?? ts }),
    ({ id }) => formatKeysetCursor(id),
  );
}

export async function deleteDiscardedValuesBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('discardedValues').where('receivedAt', '<', cutoff).execute();
}
