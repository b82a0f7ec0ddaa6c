import type { CalendarTask, Page, PageQuery, Plot } from '@ritumitra/domain';
import {
  assignInsertedValues,
  type Database,
  type Row,
  type UserWrite,
} from '../../common/database';
import { fetchPageById } from '../../common/pagination';

function selectTasks(database: Database, userId: string) {
  return database.selectFrom('tasks').selectAll().where('userId', '=', userId);
}

function toTask({ userId, updatedAt, ...columns }: Row<'tasks'>): CalendarTask {
  return { ...columns, updatedAt: updatedAt.toISOString() };
}

function toTaskRow(task: CalendarTask, { userId, revision }: UserWrite): Row<'tasks'> {
  return { ...task, userId, revision, updatedAt: new Date(task.updatedAt) };
}

export async function findTasks(
  database: Database,
  userId: string,
  ids: string[],
): Promise<CalendarTask[]> {
  const rows = await selectTasks(database, userId).where('id', 'in', ids).execute();
  return rows.map(toTask);
}

/** Includes superseded tasks. */
export async function findPlotTasks(
  { transaction, userId }: UserWrite,
  plotId: string,
): Promise<CalendarTask[]> {
  const rows = await selectTasks(transaction, userId).where('plotId', '=', plotId).execute();
  return rows.map(toTask);
}

export function listTasks(
  database: Database,
  userId: string,
  { plotId, ...page }: PageQuery & { plotId?: string },
): Promise<Page<CalendarTask>> {
  let query = selectTasks(database, userId).where('isSuperseded', '=', false);
  if (plotId) query = query.where('plotId', '=', plotId);
  return fetchPageById(query, 'tasks.id', page, toTask);
}

export function getPlotCalendarBasis(
  database: Database,
  plotId: string,
): Promise<Pick<Plot, 'cropId' | 'sowingDate'>> {
  return database
    .selectFrom('plots')
    .select(['cropId', 'sowingDate'])
    .where('id', '=', plotId)
    .executeTakeFirstOrThrow();
}

export async function insertTasks(write: UserWrite, tasks: CalendarTask[]): Promise<void> {
  if (tasks.length === 0) return;
  const rows = tasks.map((task) => toTaskRow(task, write));
  await write.transaction.insertInto('tasks').values(rows).execute();
}

/** Replaces stored tasks of the writing user in one statement. */
export async function updateTasks(write: UserWrite, tasks: CalendarTask[]): Promise<void> {
  const rows = tasks.map((task) => toTaskRow(task, write));
  if (!rows[0]) return;
  await write.transaction
    .insertInto('tasks')
    .values(rows)
    .onDuplicateKeyUpdate(assignInsertedValues(Object.keys(rows[0])))
    .execute();
}
