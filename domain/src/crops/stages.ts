import type { Crop, CropStage } from '../schemas/crop';

/**
 * Returns the stage that holds `cropDay`, the days since sowing. A crop past its calendar stays in
 * its last stage; before sowing there is no stage.
 */
export function findStage(crop: Pick<Crop, 'stages'>, cropDay: number): CropStage | null {
  return crop.stages.filter((stage) => stage.startDay <= cropDay).at(-1) ?? null;
}

/** Returns the last day of the crop's calendar, counted from sowing. */
export function getCropEndDay(crop: Pick<Crop, 'stages'>): number {
  return Math.max(...crop.stages.map((stage) => stage.endDay));
}

export function getStageDayCount({ startDay, endDay }: CropStage): number {
  return endDay - startDay + 1;
}
