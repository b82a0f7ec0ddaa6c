import type { Farm } from '@ritumitra/domain';
import {
  type AppThunk,
  getCorrectedTime,
  preferencesChanged,
  saveRecord,
  selectTables,
  selectUser,
} from '../../../store';

/** Creates the farm `id`, or changes its `fields` and keeps the others, and makes it current. */
export function saveFarm(
  id: string,
  fields: Pick<Farm, 'name' | 'areaAcres' | 'lat' | 'lon'>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    await dispatch(
      saveRecord('farms', {
        id,
        userId: selectUser(state).id,
        stationId: null,
        rainExclusionDates: [],
        updatedAt: getCorrectedTime(state).toISOString(),
        revision: 0,
        ...selectTables(state).farms[id],
        ...fields,
      }),
    );
    dispatch(preferencesChanged({ selectedFarmId: id }));
  };
}
