import {
  addDays,
  type AdvisedCrop,
  type AdvisedPlot,
  ALERT_TYPES,
  type AlertType,
  classifySoilMoisture,
  getBalanceStartDate,
  type IsoDate,
  listAffectedAlertTypes,
  type PlotConditions,
  type ProbeValue,
  READING_MAX_AGE_MS,
  toIndiaDate,
} from '@ritumitra/domain';
import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import min from 'lodash/min.js';
import uniq from 'lodash/uniq.js';
import type { Database } from '../../common/database';
import { loadCatalog } from '../catalog';
import {
  type EvaluatedFarm,
  findActivePlots,
  findCanopyReadings,
  findIrrigations,
} from './inputRepository';
import { loadFarmWeather } from './loadFarmWeather';

const NO_WEATHER_DAYS = new Map<never, never>();

/** One plot, the rules to run on it, and what those rules will read. */
export interface PlotScope {
  farm: EvaluatedFarm;
  plot: AdvisedPlot;
  crop: AdvisedCrop;
  latestProbeValue: ProbeValue | null;
  alertTypes: readonly AlertType[];
  isAtFieldCapacity: boolean;
  needsForecast: boolean;
  /** The first day of stored weather to load; null for none. */
  weatherFromDate: IsoDate | null;
  /** The first day of logged irrigation to load; null for none. */
  irrigationsFromDate: IsoDate | null;
}

export interface PlotEvaluation {
  scope: PlotScope;
  conditions: PlotConditions;
}

export async function loadPlotScopes(
  database: Database,
  farms: EvaluatedFarm[],
  now: Date,
): Promise<PlotScope[]> {
  const { cropsById } = await loadCatalog(database);
  const farmsById = new Map(farms.map((farm) => [farm.id, farm]));
  const plots = await findActivePlots(database, [...farmsById.keys()]);
  const today = toIndiaDate(now);
  return plots.flatMap((plot) => {
    const farm = farmsById.get(plot.farmId);
    const crop = cropsById.get(plot.cropId);
    return farm && crop ? [buildPlotScope({ farm, plot, crop }, today, now)] : [];
  });
}

function buildPlotScope(
  { farm, plot, crop }: Pick<PlotScope, 'farm' | 'plot' | 'crop'>,
  today: IsoDate,
  now: Date,
): PlotScope {
  const { latestVwcPct: vwcPct, latestVwcMs: timeMs, newReadings } = farm;
  const latestProbeValue = vwcPct === null || timeMs === null ? null : { vwcPct, timeMs };
  const alertTypes = newReadings
    ? listAffectedAlertTypes({ plot, crop }, newReadings)
    : ALERT_TYPES;
  const moisture = alertTypes.includes('irrigation')
    ? classifySoilMoisture({ plot, crop, latestProbeValue }, today, now)
    : 'paused';
  const weatherFromDate = moisture === 'unknown' ? getBalanceStartDate(plot, today) : null;
  return {
    farm,
    plot,
    crop,
    latestProbeValue,
    alertTypes,
    isAtFieldCapacity: moisture === 'at_field_capacity',
    needsForecast: moisture === 'dry' || moisture === 'unknown' || alertTypes.includes('pest'),
    weatherFromDate,
    irrigationsFromDate: moisture === 'dry' ? addDays(today, -1) : weatherFromDate,
  };
}

/** Loads what `scopes` ask for, with one query per table whatever their number. */
export async function loadConditions(
  database: Database,
  scopes: PlotScope[],
  now: Date,
): Promise<PlotEvaluation[]> {
  const weatherByFarmId = await loadFarmWeather(
    database,
    scopes.filter(({ needsForecast }) => needsForecast),
    now,
  );
  const irrigationsByPlotId = await loadIrrigations(database, scopes);
  const readingsByFarmId = await loadCanopyReadings(database, scopes, now);
  return scopes.map((scope) => {
    const { farm, plot, crop, latestProbeValue } = scope;
    const weather = weatherByFarmId.get(farm.id);
    const conditions = {
      plot,
      crop,
      latestProbeValue,
      irrigations: irrigationsByPlotId[plot.id] ?? [],
      rainExclusionDates: farm.rainExclusionDates,
      forecast: weather?.forecast ?? null,
      weatherDays: weather?.weatherDays ?? NO_WEATHER_DAYS,
      canopyReadings: readingsByFarmId.get(farm.id) ?? [],
    };
    return { scope, conditions };
  });
}

async function loadIrrigations(database: Database, scopes: PlotScope[]) {
  const plotIds = scopes.filter((scope) => scope.irrigationsFromDate).map(({ plot }) => plot.id);
  const fromDate = min(scopes.map((scope) => scope.irrigationsFromDate));
  return groupBy(fromDate ? await findIrrigations(database, plotIds, fromDate) : [], 'plotId');
}

async function loadCanopyReadings(database: Database, scopes: PlotScope[], now: Date) {
  const farms = uniq(
    scopes.filter(({ alertTypes }) => alertTypes.includes('pest')).map(({ farm }) => farm),
  ).filter(({ lastSeenMs }) => now.getTime() - (lastSeenMs ?? 0) < READING_MAX_AGE_MS);
  const readings = await findCanopyReadings(
    database,
    compact(farms.map(({ stationId }) => stationId)),
    now,
  );
  const readingsByStationId = groupBy(readings, 'stationId');
  return new Map(
    farms.map(({ id, stationId, visibleFromMs }) => [
      id,
      readingsByStationId[String(stationId)]?.filter(
        ({ timeMs }) => timeMs >= (visibleFromMs ?? 0),
      ),
    ]),
  );
}
