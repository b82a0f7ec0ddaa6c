import {
  addDays,
  classifySoilMoisture,
  findRecentIrrigation,
  type LoggedIrrigation,
  type PlotConditions,
  toIndiaDate,
} from '@ritumitra/domain';
import groupBy from 'lodash/groupBy.js';
import min from 'lodash/min.js';
import uniq from 'lodash/uniq.js';
import type { Database } from '../../common/database';
import { findIrrigations, findProbeValues } from './inputRepository';
import { loadCanopyReadings } from './loadCanopyReadings';
import { loadForecastDigests, loadWeatherDays } from './loadFarmWeather';
import type { PlotScope } from './plotScopes';
import { createRevisionCache } from './revisionCache';

const NO_WEATHER_DAYS = new Map<never, never>();

const loadCachedIrrigations = createRevisionCache<LoggedIrrigation & { plotId: string }>(
  (irrigation) => irrigation.plotId,
);

export interface PlotEvaluation {
  scope: PlotScope;
  conditions: PlotConditions;
}

/** Loads what `scopes` ask for, with one query per table whatever their number. */
export async function loadConditions(
  database: Database,
  scopes: PlotScope[],
  now: Date,
): Promise<PlotEvaluation[]> {
  const listFarms = (isNeeded: (scope: PlotScope) => boolean) =>
    uniq(scopes.filter(isNeeded).map(({ farm }) => farm));
  const forecastFarms = listFarms(({ needsForecast }) => needsForecast);
  const balanceFarms = listFarms(({ needsBalance }) => needsBalance);
  const pestFarms = listFarms(({ alertTypes }) => alertTypes.includes('pest'));

  const digestsByFarmId = await loadForecastDigests(database, forecastFarms, now);
  const daysByFarmId = await loadWeatherDays(database, balanceFarms, now);
  const irrigationsByPlotId = await loadIrrigations(database, scopes);
  const probeValuesByFarmId = await loadProbeValues(database, scopes, irrigationsByPlotId, now);
  const readingsByFarmId = await loadCanopyReadings(database, pestFarms, now);
  return scopes.map((scope) => {
    const { farm, plot, crop, latestProbeValue } = scope;
    const conditions = {
      plot,
      crop,
      latestProbeValue,
      recentProbeValues: probeValuesByFarmId[farm.id],
      irrigations: irrigationsByPlotId[plot.id] ?? [],
      rainExclusionDates: farm.rainExclusionDates,
      forecast: digestsByFarmId.get(farm.id) ?? null,
      weatherDays: daysByFarmId.get(farm.id) ?? NO_WEATHER_DAYS,
      canopyReadings: readingsByFarmId.get(farm.id) ?? [],
    };
    return { scope, conditions };
  });
}

async function loadIrrigations(database: Database, scopes: PlotScope[]) {
  const requests = scopes.flatMap(({ farm, plot, irrigationsFromDate }) =>
    irrigationsFromDate
      ? { key: plot.id, revision: farm.cacheRevision, variant: irrigationsFromDate }
      : [],
  );
  const fromDate = min(requests.map(({ variant }) => variant));
  if (!fromDate) return {};
  const irrigations = await loadCachedIrrigations(requests, (uncachedRequests) =>
    findIrrigations(
      database,
      uncachedRequests.map(({ key }) => key),
      fromDate,
    ),
  );
  return groupBy(irrigations, 'plotId');
}

/** Queries only for a plot whose probe reads dry after a recent irrigation. */
async function loadProbeValues(
  database: Database,
  scopes: PlotScope[],
  irrigationsByPlotId: Record<string, LoggedIrrigation[]>,
  now: Date,
) {
  const today = toIndiaDate(now);
  const farmIds = scopes
    .filter(({ plot }) => findRecentIrrigation(irrigationsByPlotId[plot.id] ?? [], today))
    .filter((scope) => classifySoilMoisture(scope, today, now) === 'dry')
    .map(({ farm }) => farm.id);
  return groupBy(await findProbeValues(database, farmIds, addDays(today, -1)), 'farmId');
}
