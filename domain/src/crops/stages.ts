import { countDaysBetween } from '../dates';
import type { IsoDate } from '../schemas/common';
import type { Crop, CropStage } from '../schemas/crop';

/**
 * Returns the stage that holds `cropDay`, the days since sowing. A crop past its calendar stays in
 * its last stage; before sowing there is no stage.
 */
export function findStage(crop: Pick<Crop, 'stages'>, cropDay: number): CropStage | null {
  return crop.stages.filter((stage) => stage.startDay <= cropDay).at(-1) ?? null;
}

/** Returns the stage on `date`, or the first stage when `date` is before `sowingDate`. */
export function findNearestStage(
  crop: Pick<Crop, 'stages'>,
  sowingDate: IsoDate,
  date: IsoDate,
): CropStage | null {
  return findStage(crop, Math.max(0, countDaysBetween(sowingDate, date)));
}

/** Returns the last day of the crop's calendar, counted from sowing. */
export function getCropEndDay(crop: Pick<Crop, 'stages'>): number {
  return Math.max(...crop.stages.map((stage) => stage.endDay));
}

export function getStageDayCount({ startDay, endDay }: CropStage): number {
  return endDay - startDay + 1;
}
