import maxBy from 'lodash/maxBy.js';
import { countDaysBetween, getIndiaDayStart } from '../dates';
import type { IsoDate } from '../schemas/common';
import type { LoggedIrrigation } from './conditions';
import { isPlausibleVwc } from './probe';
import type { BalanceInputs } from './waterBalance';

/** Days after a logged irrigation from which a dry probe asks for water again. */
export const PROBE_CHECK_DAYS = 2;

const MIN_RISE_PCT = 2;
/** Applies without a `soilType`: a light soil's field capacity is near the default refill point. */
const UNKNOWN_SOIL_MARGIN_PCT = 2;

/** Returns the latest irrigation of today or yesterday. */
export function findRecentIrrigation(
  irrigations: LoggedIrrigation[],
  today: IsoDate,
): LoggedIrrigation | undefined {
  const recentIrrigations = irrigations.filter(
    ({ date }) => date <= today && countDaysBetween(date, today) < PROBE_CHECK_DAYS,
  );
  return maxBy(recentIrrigations, 'date');
}

/** Returns whether the probe failed to rise past the refill point after a recent irrigation. */
export function hasProbeMissedIrrigation({
  conditions,
  parameters,
  today,
}: BalanceInputs): boolean {
  const { plot, irrigations, recentProbeValues = [] } = conditions;
  const irrigation = findRecentIrrigation(irrigations, today);
  if (irrigation === undefined) return false;

  const startMs = getIndiaDayStart(irrigation.date).getTime();
  const moistPct =
    parameters.soil.refillPointPct + (plot.soilType === null ? UNKNOWN_SOIL_MARGIN_PCT : 0);
  let lowestPct = Infinity;
  for (const { vwcPct, timeMs } of recentProbeValues) {
    if (timeMs < startMs || !isPlausibleVwc(vwcPct)) continue;
    if (vwcPct >= moistPct && vwcPct >= lowestPct + MIN_RISE_PCT) return false;
    lowestPct = Math.min(lowestPct, vwcPct);
  }
  return true;
}
