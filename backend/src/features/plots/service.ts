import {
  getSeasonYear,
  MAX_PLOTS_PER_FARM,
  needsCalendarRebuild,
  type Plot,
  type PlotInput,
} from '@ritumitra/domain';
import { ApiError } from '../../common/apiError';
import type { UserWrite } from '../../common/database';
import { assertWritableParent, createRecordService } from '../../common/records';
import { requireCrop } from '../catalog';
import { evaluateFarms } from '../evaluation';
import { rebuildCalendar } from '../tasks';
import {
  deletePlots,
  findPlotIds,
  findPlots,
  insertPlot,
  raiseAlertRevisions,
  updatePlot,
} from './repository';

export const plotService = createRecordService<PlotInput, Plot>({
  entity: 'plots',

  async find(database, user, id) {
    return (await findPlots(database, user.id, [id]))[0];
  },

  async save(write, { user, input, previous }) {
    const isSameFarm = input.farmId === previous?.farmId;
    if (!isSameFarm) await assertFarmAcceptsPlot(write, input.farmId);
    const crop = await requireCrop(write.transaction, input.cropId);

    const plot: Plot = {
      ...input,
      year: input.year ?? getSeasonYear(input.season, input.sowingDate),
      lastFieldCapacityDate: isSameFarm ? previous.lastFieldCapacityDate : null,
      createdAt: previous?.createdAt ?? input.updatedAt,
      revision: write.revision,
    };
    if (previous) await updatePlot(write, plot);
    else await insertPlot(write, plot);
    if (previous && !isSameFarm) await raiseAlertRevisions(write, plot.id);

    if (needsCalendarRebuild(plot, previous)) {
      await rebuildCalendar(write, plot, crop, user.language);
    }
    return plot;
  },

  delete(write, plot) {
    return deletePlots(write, [plot.id]);
  },

  async afterCommit(context, { current }) {
    if (current) await evaluateFarms(context, [current.farmId]);
  },
});

export async function deleteFarmPlots(write: UserWrite, farmId: string): Promise<void> {
  const plotIds = await findPlotIds(write.transaction, farmId);
  if (plotIds.length > 0) await deletePlots(write, plotIds);
}

async function assertFarmAcceptsPlot(write: UserWrite, farmId: string): Promise<void> {
  await assertWritableParent(write, 'farms', farmId);
  if ((await findPlotIds(write.transaction, farmId)).length >= MAX_PLOTS_PER_FARM) {
    throw new ApiError(
      'plot_limit_reached',
      `farmId: limit of ${MAX_PLOTS_PER_FARM} plots per farm reached`,
    );
  }
}
