import { type CalendarTask, getTaskStageKey, type TaskBody } from '@ritumitra/domain';
import { ApiError } from '../../common/apiError';
import type { UserWrite } from '../../common/database';
import {
  assertWritableParent,
  createRecordService,
  deleteWithTombstones,
} from '../../common/records';
import { requireCrop } from '../catalog';
import { findTasks, getPlotCalendarBasis, insertTasks, updateTasks } from './repository';

export const taskService = createRecordService<TaskBody, CalendarTask>({
  entity: 'tasks',

  async find(database, user, id) {
    return (await findTasks(database, user.id, [id]))[0];
  },

  async save(write, { input, previous }) {
    const task =
      previous?.source === 'template'
        ? { ...previous, done: input.done, updatedAt: input.updatedAt, revision: write.revision }
        : await buildUserTask(write, input);
    if (previous) await updateTasks(write, [task]);
    else await insertTasks(write, [task]);
    return task;
  },

  async delete(write, task) {
    if (task.source === 'template') {
      throw new ApiError(
        'template_task_protected',
        `tasks/${task.id} is a template task, which is deleted only with its plot`,
      );
    }
    await deleteWithTombstones(write, 'tasks', 'id', [task.id]);
  },
});

async function buildUserTask(
  write: UserWrite,
  body: TaskBody & Pick<CalendarTask, 'id' | 'updatedAt'>,
): Promise<CalendarTask> {
  const input = {
    ...body,
    plotId: requireField('plotId', body.plotId),
    title: requireField('title', body.title),
    dueDate: requireField('dueDate', body.dueDate),
  };
  await assertWritableParent(write, 'plots', input.plotId);
  const { cropId, sowingDate } = await getPlotCalendarBasis(write.transaction, input.plotId);
  const crop = await requireCrop(write.transaction, cropId);
  return {
    ...input,
    stageKey: input.stageKey ?? getTaskStageKey(crop, sowingDate, input.dueDate),
    source: 'user',
    templateId: null,
    guidanceId: null,
    isSuperseded: false,
    revision: write.revision,
  };
}

function requireField(name: keyof TaskBody, value: string | undefined): string {
  if (value === undefined) {
    throw new ApiError('validation_failed', `${name}: required unless the task is a template task`);
  }
  return value;
}
