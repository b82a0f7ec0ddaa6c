import {
  type Activity,
  type ActivityInput,
  closesPlot,
  toPaise,
  toRupees,
} from '@ritumitra/domain';
import compact from 'lodash/compact.js';
import {
  assertWritableParent,
  createRecordService,
  deleteWithTombstones,
} from '../../common/records';
import { evaluateFarms } from '../evaluation';
import {
  findActivities,
  findFarmIds,
  insertActivity,
  markPlotHarvested,
  updateActivity,
} from './repository';

export const activityService = createRecordService<ActivityInput, Activity>({
  entity: 'activities',

  async find(database, user, id) {
    return (await findActivities(database, user.id, [id]))[0];
  },

  async save(write, { input, previous }) {
    await assertWritableParent(write, 'plots', input.plotId);
    const activity = { ...input, cost: toRupees(toPaise(input.cost)), revision: write.revision };
    if (previous) await updateActivity(write, activity);
    else await insertActivity(write, activity);

    if (closesPlot(activity, previous)) await markPlotHarvested(write, activity.plotId);
    return activity;
  },

  delete(write, activity) {
    return deleteWithTombstones(write, 'activities', 'id', [activity.id]);
  },

  async afterCommit(context, { previous, current }) {
    const plotIds = compact([previous?.plotId, current?.plotId]);
    await evaluateFarms(context, await findFarmIds(context.database, plotIds));
  },
});
