import { getSeasonYear } from '@ritumitra/domain';
import { type AppThunk, getCorrectedTime, saveRecord, selectTables } from '../../../store';
import type { PlotFormOutput } from '../plotForm';

/** Creates the plot `id`, or changes its `fields` and keeps the others. */
export function savePlot(
  id: string,
  farmId: string,
  fields: PlotFormOutput,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const storedPlot = selectTables(getState()).plots[id];
    const now = getCorrectedTime(getState()).toISOString();
    const shouldKeepYear =
      storedPlot?.season === fields.season && storedPlot.sowingDate === fields.sowingDate;

    return dispatch(
      saveRecord('plots', {
        id,
        farmId,
        status: 'active',
        lastFieldCapacityDate: null,
        createdAt: now,
        updatedAt: now,
        revision: 0,
        ...storedPlot,
        ...fields,
        year: shouldKeepYear ? storedPlot.year : getSeasonYear(fields.season, fields.sowingDate),
      }),
    );
  };
}
