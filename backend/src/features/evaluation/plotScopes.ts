import {
  addDays,
  type AdvisedCrop,
  type AdvisedPlot,
  ALERT_TYPES,
  type AlertType,
  classifySoilMoisture,
  coversReadings,
  getBalanceStartDate,
  type IsoDate,
  listAffectedAlertTypes,
  type ProbeValue,
  toIndiaDate,
  type TrackedAlert,
} from '@ritumitra/domain';
import type { Database } from '../../common/database';
import type { Catalog } from '../catalog';
import { type EvaluatedFarm, findActivePlots } from './inputRepository';
import { createRevisionCache } from './revisionCache';

const loadCachedPlots = createRevisionCache<AdvisedPlot>((plot) => plot.farmId);

/** One plot, the rules to run on it, and what those rules will read. */
export interface PlotScope {
  farm: EvaluatedFarm;
  plot: AdvisedPlot;
  crop: AdvisedCrop;
  latestProbeValue: ProbeValue | null;
  alertTypes: readonly AlertType[];
  isAtFieldCapacity: boolean;
  needsForecast: boolean;
  needsBalance: boolean;
  /** The first day of logged irrigation to load; null for none. */
  irrigationsFromDate: IsoDate | null;
}

export async function loadPlotScopes(
  database: Database,
  { cropsById }: Catalog,
  farms: EvaluatedFarm[],
  now: Date,
): Promise<PlotScope[]> {
  const farmsById = new Map(farms.map((farm) => [farm.id, farm]));
  const plots = await loadCachedPlots(
    farms.map((farm) => ({ key: farm.id, revision: farm.cacheRevision })),
    (requests) =>
      findActivePlots(
        database,
        requests.map(({ key }) => key),
      ),
  );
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
  const { latestVwcPct: vwcPct, latestVwcMs: timeMs, newReadings, peakProbeValue } = farm;
  const latestProbeValue = vwcPct === null || timeMs === null ? null : { vwcPct, timeMs };
  const alertTypes = newReadings
    ? listAffectedAlertTypes({ plot, crop }, newReadings)
    : ALERT_TYPES;
  const moisture = alertTypes.includes('irrigation')
    ? classifySoilMoisture({ plot, crop, latestProbeValue }, today, now)
    : 'paused';
  const peakMoisture =
    peakProbeValue &&
    classifySoilMoisture({ plot, crop, latestProbeValue: peakProbeValue }, today, now);
  const balanceStartDate = moisture === 'unknown' ? getBalanceStartDate(plot, today) : null;
  return {
    farm,
    plot,
    crop,
    latestProbeValue,
    alertTypes,
    isAtFieldCapacity: moisture === 'at_field_capacity' || peakMoisture === 'at_field_capacity',
    needsForecast: moisture === 'dry' || moisture === 'unknown' || alertTypes.includes('pest'),
    needsBalance: moisture === 'unknown',
    irrigationsFromDate: moisture === 'dry' ? addDays(today, -1) : balanceStartDate,
  };
}

/** Drops the pest rules from each scope whose new readings today's pest alert already covers. */
export function omitCoveredPestRules(
  scopes: PlotScope[],
  storedAlerts: TrackedAlert[],
  today: IsoDate,
): PlotScope[] {
  const pestAlerts = storedAlerts.filter(({ type, date }) => type === 'pest' && date === today);
  const alertsByPlotId = new Map(pestAlerts.map((alert) => [alert.plotId, alert]));
  return scopes.map((scope) => {
    const alert = alertsByPlotId.get(scope.plot.id);
    const { newReadings } = scope.farm;
    const isCovered = alert && newReadings && coversReadings(alert, scope, newReadings);
    return isCovered
      ? { ...scope, alertTypes: scope.alertTypes.filter((type) => type !== 'pest') }
      : scope;
  });
}
