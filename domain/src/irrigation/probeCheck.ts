import maxBy from 'lodash/maxBy.js';
import { countDaysBetween, getIndiaDayStart } from '../dates';
import type { IsoDate } from '../schemas/common';
import type { LoggedIrrigation } from './conditions';
import { isPlausibleVwc } from './probe';
import type { BalanceInputs } from './waterBalance';

const MIN_RISE_PCT = 2;
/** A lighter soil is full at about the default refill point, so just passing it proves nothing. */
const UNKNOWN_SOIL_MARGIN_PCT = 2;

/** Returns the latest irrigation of today or yesterday. */
export function findRecentIrrigation(
  irrigations: LoggedIrrigation[],
  today: IsoDate,
): LoggedIrrigation | undefined {
  const recentIrrigations = irrigations.filter(({ date }) =>
    [0, 1].includes(countDaysBetween(date, today)),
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
