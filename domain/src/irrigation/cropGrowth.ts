import clamp from 'lodash/clamp.js';
import { getCropEndDay } from '../crops';
import type { Crop } from '../schemas/crop';

const INITIAL_ROOT_DEPTH_M = 0.3;
const MIN_INITIAL_KC = 0.5;

export interface CropGrowth {
  kc: number;
  rootDepthM: number;
}

/** Follows the FAO-56 curve, with its four periods scaled to the crop's calendar. */
export function getCropGrowth(
  crop: Pick<Crop, 'stages' | 'waterUse'>,
  cropDay: number,
): CropGrowth {
  const { initialDays, developmentDays, midDays, lateDays, kcMid, kcEnd } = crop.waterUse;
  const lateStartDay = initialDays + developmentDays + midDays;
  const curveDay = (cropDay * (lateStartDay + lateDays)) / Math.max(1, getCropEndDay(crop));
  const developmentProgress = (curveDay - initialDays) / developmentDays;
  const kcInitial = Math.max(crop.waterUse.kcInitial, MIN_INITIAL_KC);
  return {
    kc:
      curveDay <= lateStartDay
        ? interpolateValue(kcInitial, kcMid, developmentProgress)
        : interpolateValue(kcMid, kcEnd, (curveDay - lateStartDay) / lateDays),
    rootDepthM: interpolateValue(
      INITIAL_ROOT_DEPTH_M,
      crop.waterUse.maxRootDepthM,
      developmentProgress,
    ),
  };
}

function interpolateValue(start: number, end: number, progress: number): number {
  return start + (end - start) * clamp(progress, 0, 1);
}
