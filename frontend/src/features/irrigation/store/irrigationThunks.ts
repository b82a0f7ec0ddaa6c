import {
  activitySchema,
  type Farm,
  type IsoDate,
  MAX_RAIN_EXCLUSION_DATES,
} from '@ritumitra/domain';
import xor from 'lodash/xor';
import { createUuid } from '../../../services/createUuid';
import { type AppThunk, getCorrectedTime, saveRecord } from '../../../store';
import { selectIrrigationsByPlot } from './adviceSelectors';

/** Logs an irrigation without a quantity on `date`, unless that day already has one. */
export function recordWatering(plotId: string, date: IsoDate): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const irrigations = selectIrrigationsByPlot(getState())[plotId] ?? [];
    if (irrigations.some((irrigation) => irrigation.date === date)) return;
    const activity = activitySchema.parse({
      id: createUuid(),
      plotId,
      date,
      type: 'irrigation',
      updatedAt: getCorrectedTime(getState()).toISOString(),
      revision: 0,
    });
    await dispatch(saveRecord('activities', activity));
  };
}

/** Has the water balance ignore the forecast rain of `date`, or count it again. */
export function toggleRainExclusion(farm: Farm, date: IsoDate): AppThunk<Promise<void>> {
  const rainExclusionDates = xor(farm.rainExclusionDates, [date])
    .sort()
    .slice(-MAX_RAIN_EXCLUSION_DATES);
  return saveRecord('farms', { ...farm, rainExclusionDates });
}
