import { type Activity, reopensPlot } from '@ritumitra/domain';
import { type AppThunk, saveRecord, selectTables } from '../../../store';
import { selectActivities } from './activitySelectors';

/**
 * Reopens the plot that `previousActivity` closed, if deleting or editing it left the plot without
 * a final harvest. Resolves to whether it did.
 */
export function revertHarvest(previousActivity: Activity): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const plot = selectTables(getState()).plots[previousActivity.plotId];
    if (plot?.status !== 'harvested') return false;
    if (!reopensPlot(previousActivity, selectActivities(getState()))) return false;
    await dispatch(saveRecord('plots', { ...plot, status: 'active' }));
    return true;
  };
}
