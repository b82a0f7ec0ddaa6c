import clamp from 'lodash/clamp.js';
import { findStage, getCropEndDay, getStageDayCount } from '../crops';
import { countDaysBetween } from '../dates';
import type { IsoDate } from '../schemas/common';
import type { Crop, CropStage } from '../schemas/crop';
import type { Plot } from '../schemas/plot';

export type CropPhase = 'before_sowing' | 'growing' | 'past_calendar' | 'harvested';

export interface CropProgress {
  phase: CropPhase;
  /** Days since sowing; negative before it. */
  cropDay: number;
  endDay: number;
  /** Null before sowing. */
  stage: CropStage | null;
  /** Null in the last stage. */
  nextStage: CropStage | null;
}

export function getCropProgress(
  plot: Pick<Plot, 'sowingDate' | 'status'>,
  crop: Pick<Crop, 'stages'>,
  today: IsoDate,
): CropProgress {
  const cropDay = countDaysBetween(plot.sowingDate, today);
  const endDay = getCropEndDay(crop);
  return {
    phase: plot.status === 'harvested' ? 'harvested' : getActivePhase(cropDay, endDay),
    cropDay,
    endDay,
    stage: findStage(crop, cropDay),
    nextStage: crop.stages.find((stage) => stage.startDay > cropDay) ?? null,
  };
}

/** Returns the fraction of `stage` that has elapsed when `cropDay` starts, from 0 to 1. */
export function getElapsedStageFraction(stage: CropStage, cropDay: number): number {
  return clamp((cropDay - stage.startDay) / getStageDayCount(stage), 0, 1);
}

function getActivePhase(cropDay: number, endDay: number): CropPhase {
  if (cropDay < 0) return 'before_sowing';
  return cropDay > endDay ? 'past_calendar' : 'growing';
}
