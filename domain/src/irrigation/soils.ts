import type { SoilType } from '../schemas/plot';
import type { IrrigationRule } from '../schemas/rule';

const KNOWN_SOILS: Record<SoilType, { fieldCapacityPct: number; wiltingPointPct: number }> = {
  black: { fieldCapacityPct: 36, wiltingPointPct: 22 },
  loam: { fieldCapacityPct: 29, wiltingPointPct: 15 },
  red: { fieldCapacityPct: 23, wiltingPointPct: 11 },
  sandy: { fieldCapacityPct: 15, wiltingPointPct: 6.5 },
};

const DEFAULT_WILTING_POINT_PCT = 9;
const DEFAULT_AVAILABLE_MM_PER_M = 130;

export interface SoilProfile {
  fieldCapacityPct: number;
  wiltingPointPct: number;
  refillPointPct: number;
  /** FAO-56 `p`: the share of the available water that is used at the refill point. */
  depletionFraction: number;
  availableMmPerM: number;
}

/** Applies `condition`, which is stated for the default soil, to `soilType`. */
export function getSoilProfile(
  soilType: SoilType | null,
  { fieldCapacityPct, refillPointPct }: IrrigationRule['condition'],
): SoilProfile {
  const depletionFraction =
    (fieldCapacityPct - refillPointPct) / (fieldCapacityPct - DEFAULT_WILTING_POINT_PCT);
  if (soilType === null) {
    return {
      fieldCapacityPct,
      wiltingPointPct: DEFAULT_WILTING_POINT_PCT,
      refillPointPct,
      depletionFraction,
      availableMmPerM: DEFAULT_AVAILABLE_MM_PER_M,
    };
  }

  const soil = KNOWN_SOILS[soilType];
  const availablePct = soil.fieldCapacityPct - soil.wiltingPointPct;
  return {
    ...soil,
    refillPointPct:
      Math.round((soil.fieldCapacityPct - depletionFraction * availablePct) * 100) / 100,
    depletionFraction,
    availableMmPerM: availablePct * 10,
  };
}

/** Returns the share of the available water that is used at `vwcPct`. */
export function toUsedFraction(soil: SoilProfile, vwcPct: number): number {
  return (
    Math.max(0, soil.fieldCapacityPct - vwcPct) / (soil.fieldCapacityPct - soil.wiltingPointPct)
  );
}

/** The inverse of `toUsedFraction`, to 0.1 points. Standing water reads as field capacity. */
export function toVwcPct(soil: SoilProfile, usedFraction: number): number {
  const usedPct = Math.max(0, usedFraction) * (soil.fieldCapacityPct - soil.wiltingPointPct);
  return Math.round((soil.fieldCapacityPct - usedPct) * 10) / 10;
}
