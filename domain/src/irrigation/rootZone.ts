import clamp from 'lodash/clamp.js';

const NEW_SOIL_DEPLETED_FRACTION = 0.5;
const MIN_EFFECTIVE_RAIN_PER_ET0 = 0.2;
const PERCOLATION_MM_PER_DAY = 3;

/** Depths are over the whole plot. `depletionMm` is negative under standing water. */
export interface RootZone {
  depletionMm: number;
  totalAvailableMm: number;
}

export interface BalanceStep {
  /** The total available water at this day's root depth. */
  totalAvailableMm: number;
  depletionFraction: number;
  pondingMm: number;
  kc: number;
  et0Mm: number;
  rainMm: number;
  irrigationMm: number;
}

/** Returns the root zone at the end of one day (FAO-56 Eq. 84 and 85). */
export function advanceRootZone(zone: RootZone, step: BalanceStep): RootZone {
  const { totalAvailableMm } = step;
  const startMm =
    zone.depletionMm + (totalAvailableMm - zone.totalAvailableMm) * NEW_SOIL_DEPLETED_FRACTION;
  const stressCoefficient = clamp(
    (totalAvailableMm - startMm) / ((1 - step.depletionFraction) * totalAvailableMm),
    0,
    1,
  );
  const lossMm =
    stressCoefficient * step.kc * step.et0Mm + (startMm < 0 ? PERCOLATION_MM_PER_DAY : 0);
  const rainMm = step.rainMm < MIN_EFFECTIVE_RAIN_PER_ET0 * step.et0Mm ? 0 : step.rainMm;
  const endMm = startMm + lossMm - rainMm - step.irrigationMm;
  // `0 - x`, unlike `-x`, never gives -0.
  return { depletionMm: clamp(endMm, 0 - step.pondingMm, totalAvailableMm), totalAvailableMm };
}

export function getUsedFraction(zone: RootZone): number {
  return zone.depletionMm / zone.totalAvailableMm;
}
