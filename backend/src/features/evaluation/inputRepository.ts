import {
  type AdvisedPlot,
  type CanopyReading,
  DAY_MS,
  getIndiaDayStart,
  type IsoDate,
  type LoggedIrrigation,
  MIN_PLAUSIBLE_VWC_PCT,
  type ProbeValue,
  type CleanedReading,
  toIndiaDate,
} from '@ritumitra/domain';
import { type NotNull, sql } from 'kysely';
import type { Database, Row } from '../../common/database';
import { selectFarmCellVersion } from '../forecasts';

/** A farm with the state of its station; the station's columns are null when it has none. */
export type EvaluatedFarm = Pick<
  Row<'farms'>,
  'id' | 'userId' | 'lat' | 'lon' | 'rainExclusionDates'
> &
  Pick<Row<'stations'>, 'lastSeenMs' | 'latestVwcPct' | 'latestVwcMs'> & {
    stationId: number | null;
    visibleFromMs: number | null;
    cellVersion: string | null;
    /** Ascending. When set, only the rules that these readings can affect are run. */
    newReadings?: CleanedReading[];
    /** The highest fresh VWC of several readings that arrived together. */
    peakProbeValue?: ProbeValue;
    /** When set, the farm's records are cached under this revision of its owner. */
    cacheRevision?: number;
    /** The station's `lastSeenMs` before `newReadings`. */
    previousLastSeenMs?: number;
  };

export function findEvaluatedFarms(
  database: Database,
  farmIds: string[],
  now: Date,
): Promise<EvaluatedFarm[]> {
  return database
    .selectFrom('farms')
    .leftJoin('stations', 'stations.farmId', 'farms.id')
    .select(['farms.id', 'userId', 'lat', 'lon', 'rainExclusionDates'])
    .select([
      'stations.id as stationId',
      'visibleFromMs',
      'lastSeenMs',
      'latestVwcPct',
      'latestVwcMs',
    ])
    .select(selectFarmCellVersion(now).as('cellVersion'))
    .where('farms.id', 'in', farmIds)
    .execute();
}

export async function findOwnerIds(database: Database, farmIds: string[]): Promise<string[]> {
  const rows = await database
    .selectFrom('farms')
    .select('userId')
    .where('id', 'in', farmIds)
    .execute();
  return rows.map((row) => row.userId);
}

export function findActivePlots(database: Database, farmIds: string[]): Promise<AdvisedPlot[]> {
  return database
    .selectFrom('plots')
    .select(['id', 'farmId', 'cropId', 'sowingDate', 'areaAcres', 'irrigation', 'status'])
    .select(['soilType', 'soilRatings', 'wettedAreaPct', 'pumpFlowLpm', 'usesSoilMoistureSensor'])
    .select(['lastIrrigationDate', 'lastFieldCapacityDate'])
    .where('farmId', 'in', farmIds)
    .where('status', '=', 'active')
    .execute();
}

export function findIrrigations(
  database: Database,
  plotIds: string[],
  fromDate: IsoDate,
): Promise<(LoggedIrrigation & { plotId: string })[]> {
  return database
    .selectFrom('activities')
    .select(['id', 'plotId', 'date', 'inputQty', 'inputUnit', 'updatedAt as loggedAt'])
    .where('plotId', 'in', plotIds)
    .where('type', '=', 'irrigation')
    .where('date', '>=', fromDate)
    .execute();
}

export async function findCanopyReadings(
  database: Database,
  ranges: { stationId: number; fromMs: number }[],
): Promise<(CanopyReading & { stationId: number })[]> {
  if (ranges.length === 0) return [];
  return database
    .selectFrom('readings')
    .select(['stationId', 'timeMs', 'leafWetness', 'airTempC'])
    .where((eb) =>
      eb.or(
        ranges.map(({ stationId, fromMs }) =>
          eb('stationId', '=', stationId).and('timeMs', '>=', fromMs),
        ),
      ),
    )
    .orderBy('stationId')
    .orderBy('timeMs')
    .execute();
}

export async function findProbeValues(
  database: Database,
  farmIds: string[],
  fromDate: IsoDate,
): Promise<(ProbeValue & { farmId: string })[]> {
  if (farmIds.length === 0) return [];
  return database
    .selectFrom('stations')
    .innerJoin('readings', 'readings.stationId', 'stations.id')
    .select(['farmId', 'timeMs', 'soilMoistureVwc as vwcPct'])
    .where('farmId', 'in', farmIds)
    .where('timeMs', '>=', getIndiaDayStart(fromDate).getTime())
    .whereRef('timeMs', '>=', 'visibleFromMs')
    .where('soilMoistureVwc', 'is not', null)
    .orderBy('timeMs')
    .$narrowType<{ farmId: NotNull; vwcPct: NotNull }>()
    .execute();
}

export async function findDailyProbeMeans(
  database: Database,
  { stationId, visibleFromMs }: EvaluatedFarm,
  fromDate: IsoDate,
): Promise<Map<IsoDate, number>> {
  if (stationId === null) return new Map();
  const fromMs = getIndiaDayStart(fromDate).getTime();
  const rows = await database
    .selectFrom('readings')
    .select((eb) => [
      sql<number>`time_ms - (time_ms - ${fromMs}) % ${DAY_MS}`.as('dayStartMs'),
      eb.fn.avg<number>('soilMoistureVwc').as('meanVwcPct'),
    ])
    .where('stationId', '=', stationId)
    .where('timeMs', '>=', Math.max(fromMs, visibleFromMs ?? 0))
    .where('soilMoistureVwc', '>=', MIN_PLAUSIBLE_VWC_PCT)
    .groupBy('dayStartMs')
    .execute();
  return new Map(rows.map((row) => [toIndiaDate(new Date(row.dayStartMs)), row.meanVwcPct]));
}
