import {
  type CalendarTask,
  type Language,
  localizeText,
  type Page,
  type PageQuery,
  type Plot,
} from '@ritumitra/domain';
import {
  assignInsertedValues,
  type Database,
  type Row,
  type UserWrite,
} from '../../common/database';
import { fetchPageById } from '../../common/pagination';
import { loadCatalog } from '../catalog';

function selectTasks(database: Database, userId: string) {
  return database.selectFrom('tasks').selectAll().where('userId', '=', userId);
}

function toTask({ userId, updatedAt, ...columns }: Row<'tasks'>): CalendarTask {
  return { ...columns, updatedAt: updatedAt.toISOString() };
}

function selectTasksWithLanguage(database: Database, userId: string) {
  return database
    .selectFrom('tasks')
    .innerJoin('users', 'users.id', 'tasks.userId')
    .selectAll('tasks')
    .select('users.language')
    .where('userId', '=', userId);
}

/** Returns a row mapper that gives a template task its title in the user's current language. */
async function createTaskLocalizer(database: Database) {
  const { cropsById } = await loadCatalog(database);
  const templates = [...cropsById.values()].flatMap((crop) => crop.templates);
  const titlesById = new Map(templates.map(({ id, titles }) => [id, titles]));
  return ({ language, ...row }: Row<'tasks'> & { language: Language }): CalendarTask => {
    const titles = titlesById.get(row.templateId ?? '');
    return toTask({ ...row, title: titles ? localizeText(titles, language) : row.title });
  };
}

function toTaskRow(task: CalendarTask, { userId, revision }: UserWrite): Row<'tasks'> {
  return { ...task, userId, revision, updatedAt: new Date(task.updatedAt) };
}

export async function findTasks(
  database: Database,
  userId: string,
  ids: string[],
): Promise<CalendarTask[]> {
  const rows = await selectTasksWithLanguage(database, userId)
    .where('tasks.id', 'in', ids)
    .execute();
  return rows.map(await createTaskLocalizer(database));
}

/** Includes superseded tasks. */
export async function findPlotTasks(
  { transaction, userId }: UserWrite,
  plotId: string,
): Promise<CalendarTask[]> {
  const rows = await selectTasks(transaction, userId).where('plotId', '=', plotId).execute();
  return rows.map(toTask);
}

export async function listTasks(
  database: Database,
  userId: string,
  { plotId, ...page }: PageQuery & { plotId?: string },
): Promise<Page<CalendarTask>> {
  let query = selectTasksWithLanguage(database, userId).where('isSuperseded', '=', false);
  if (plotId) query = query.where('plotId', '=', plotId);
  return fetchPageById(query, 'tasks.id', page, await createTaskLocalizer(database));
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
