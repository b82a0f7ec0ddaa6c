import { type Farm, type FarmInput, MAX_FARMS_PER_USER } from '@ritumitra/domain';
import { ApiError } from '../../common/apiError';
import { createRecordService, deleteWithTombstones } from '../../common/records';
import { evaluateFarms } from '../evaluation';
import { deleteFarmPlots } from '../plots';
import { fetchMissingForecast } from '../weather';
import { countFarms, findFarms, insertFarm, updateFarm } from './repository';

export const farmService = createRecordService<FarmInput, Farm>({
  entity: 'farms',

  async find(database, user, id) {
    return (await findFarms(database, user.id, [id]))[0];
  },

  async save(write, { input, previous }) {
    const { transaction, userId, revision } = write;
    if (!previous && (await countFarms(transaction, userId)) >= MAX_FARMS_PER_USER) {
      throw new ApiError(
        'farm_limit_reached',
        `limit of ${MAX_FARMS_PER_USER} farms per user reached`,
      );
    }
    const farm = { ...input, userId, revision, stationId: previous?.stationId ?? null };
    if (previous) await updateFarm(write, farm);
    else await insertFarm(write, farm);
    return farm;
  },

  // The foreign key of `stations.farm_id` unlinks the farm's station.
  async delete(write, farm) {
    await deleteFarmPlots(write, farm.id);
    await deleteWithTombstones(write, 'farms', 'id', [farm.id]);
  },

  async afterCommit(context, { current }) {
    if (!current) return;
    await fetchMissingForecast(context, current);
    await evaluateFarms(context, [current.id]);
  },
});
