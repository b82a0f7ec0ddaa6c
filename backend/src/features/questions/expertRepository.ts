import type {
  AssignmentQuery,
  ExpertQuestion,
  Page,
  PlotContext,
  QueueQuery,
} from '@ritumitra/domain';
import { type Database, type Row, selectOwnerRevision } from '../../common/database';
import { fetchPageByTime } from '../../common/pagination';
import { toQuestion } from './questionRepository';

const COLUMNS_BY_GROUP = {
  needs_reply: { needsReply: true },
  answered: { needsReply: false, state: 'answered' },
  closed: { needsReply: false, state: 'closed' },
} as const;

function selectExpertQuestions(database: Database) {
  return database
    .selectFrom('questions')
    .innerJoin('users', 'users.id', 'questions.userId')
    .selectAll('questions')
    .select(['users.name as farmerName', 'users.district']);
}

function toExpertQuestion({
  farmerName,
  district,
  ...row
}: Row<'questions'> & Pick<ExpertQuestion, 'farmerName' | 'district'>): ExpertQuestion {
  return { ...toQuestion(row), farmerName, district };
}

export async function findExpertQuestion(
  database: Database,
  id: string,
): Promise<ExpertQuestion | undefined> {
  const row = await selectExpertQuestions(database)
    .where('questions.id', '=', id)
    .executeTakeFirst();
  return row && toExpertQuestion(row);
}

/** Lists open questions, the oldest first. */
export function listQueue(
  database: Database,
  { language, cropId, ...page }: QueueQuery,
): Promise<Page<ExpertQuestion>> {
  let query = selectExpertQuestions(database).where('state', '=', 'open');
  if (language) query = query.where('questions.language', '=', language);
  if (cropId) query = query.where('cropId', '=', cropId);
  return fetchPageByTime(
    query,
    { tableName: 'questions', timeColumn: 'createdAt', direction: 'asc' },
    page,
    toExpertQuestion,
  );
}

/** Lists the questions of `expertId`, the most recently changed first. */
export function listAssignments(
  database: Database,
  expertId: string,
  { group, ...page }: AssignmentQuery,
): Promise<Page<ExpertQuestion>> {
  let query = selectExpertQuestions(database).where('expertId', '=', expertId);
  if (group) query = query.where((eb) => eb.and(COLUMNS_BY_GROUP[group]));
  return fetchPageByTime(
    query,
    { tableName: 'questions', timeColumn: 'updatedAt', direction: 'desc' },
    page,
    toExpertQuestion,
  );
}

export function findRecentActivities(
  database: Database,
  plotId: string,
  limit: number,
): Promise<PlotContext['activities']> {
  return database
    .selectFrom('activities')
    .select(['id', 'date', 'type', 'notes', 'inputQty', 'inputUnit'])
    .where('plotId', '=', plotId)
    .orderBy('date', 'desc')
    .orderBy('updatedAt', 'desc')
    .limit(limit)
    .execute();
}

/** Returns the farmers whose questions or messages refer to `expertId`. */
export async function findAdvisedFarmerIds(
  database: Database,
  expertId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('questions')
    .select('userId')
    .where('expertId', '=', expertId)
    .union(database.selectFrom('messages').select('userId').where('senderId', '=', expertId))
    .execute();
  return rows.map((row) => row.userId);
}

/** Each changed row takes the latest revision of its farmer, which the caller has incremented. */
export async function clearExpertReferences(
  transaction: Database,
  expertId: string,
): Promise<void> {
  await transaction
    .updateTable('questions')
    .set({ expertId: null, revision: selectOwnerRevision('questions') })
    .where('expertId', '=', expertId)
    .execute();
  await transaction
    .updateTable('messages')
    .set({ senderId: null, revision: selectOwnerRevision('messages') })
    .where('senderId', '=', expertId)
    .execute();
}
