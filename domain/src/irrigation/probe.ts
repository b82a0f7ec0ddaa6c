import type { IsoDate } from '../schemas/common';
import { READING_MAX_AGE_MS } from '../stations';
import type { IrrigationConditions, ProbeValue } from './conditions';
import { findIrrigationPause, getIrrigationParameters } from './parameters';

/** A probe that reads less is out of the soil or broken. */
export const MIN_PLAUSIBLE_VWC_PCT = 2;
const FIELD_CAPACITY_MARGIN_PCT = 3;

type ProbeConditions = Pick<IrrigationConditions, 'plot' | 'crop' | 'latestProbeValue'>;

export function isPlausibleVwc(vwcPct: number): boolean {
  return vwcPct >= MIN_PLAUSIBLE_VWC_PCT;
}

/** Returns the probe's value if the rules may use it for this plot, and whether it is faulty. */
export function readProbe(
  { plot, latestProbeValue }: ProbeConditions,
  now: Date,
): { value: ProbeValue | null; hasFault: boolean } {
  const isUsable =
    plot.usesSoilMoistureSensor &&
    latestProbeValue !== null &&
    now.getTime() - latestProbeValue.timeMs < READING_MAX_AGE_MS;
  if (!isUsable) return { value: null, hasFault: false };
  const hasFault = !isPlausibleVwc(latestProbeValue.vwcPct);
  return { value: hasFault ? null : latestProbeValue, hasFault };
}

/**
 * Returns what the probe alone tells, so that a caller loads only the data that the rules will read:
 * `dry` needs the forecast and recent irrigations, `unknown` the water balance's history too.
 */
export function classifySoilMoisture(
  conditions: ProbeConditions,
  today: IsoDate,
  now: Date,
): 'paused' | 'at_field_capacity' | 'moist' | 'dry' | 'unknown' {
  const { plot, crop } = conditions;
  if (plot.status === 'harvested' || findIrrigationPause(plot, crop, today)) return 'paused';
  const { value } = readProbe(conditions, now);
  if (value === null) return 'unknown';
  const { soil } = getIrrigationParameters(plot, crop, today);
  if (value.vwcPct < soil.refillPointPct) return 'dry';
  return value.vwcPct >= soil.fieldCapacityPct - FIELD_CAPACITY_MARGIN_PCT
    ? 'at_field_capacity'
    : 'moist';
}
