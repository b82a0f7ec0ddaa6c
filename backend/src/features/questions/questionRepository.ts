import { type Page, type PageQuery, type Question, UNANSWERED_STATES } from '@ritumitra/domain';
import type { Database, Row } from '../../common/database';
import type { PhotoFile } from '../../common/database/tables/questions';
import { fetchPageById } from '../../common/pagination';

function selectQuestions(database: Database) {
  return database.selectFrom('questions').selectAll();
}

export function toQuestion({ photoFiles, ...columns }: Row<'questions'>): Question {
  return {
    ...columns,
    photos: photoFiles.map((photo) => `/questions/${columns.id}/photos/${photo.id}`),
    claimedAt: columns.claimedAt?.toISOString() ?? null,
    createdAt: columns.createdAt.toISOString(),
    updatedAt: columns.updatedAt.toISOString(),
  };
}

function toQuestionRow({ photos, claimedAt, createdAt, updatedAt, ...columns }: Question) {
  return {
    ...columns,
    claimedAt: claimedAt === null ? null : new Date(claimedAt),
    createdAt: new Date(createdAt),
    updatedAt: new Date(updatedAt),
  };
}

/** Makes no ownership check. */
export async function findQuestion(database: Database, id: string): Promise<Question | undefined> {
  const row = await selectQuestions(database).where('id', '=', id).executeTakeFirst();
  return row && toQuestion(row);
}

export async function findQuestions(
  database: Database,
  userId: string,
  ids: string[],
): Promise<Question[]> {
  const rows = await selectQuestions(database)
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
  return rows.map(toQuestion);
}

export function listQuestions(
  database: Database,
  userId: string,
  page: PageQuery,
): Promise<Page<Question>> {
  const query = selectQuestions(database).where('userId', '=', userId);
  return fetchPageById(query, 'questions.id', page, toQuestion);
}

export async function findExpiredClaims(database: Database, cutoff: Date): Promise<Question[]> {
  const rows = await selectQuestions(database).where('claimedAt', '<=', cutoff).execute();
  return rows.map(toQuestion);
}

export async function findActiveAssignments(
  database: Database,
  expertId: string,
): Promise<Question[]> {
  const rows = await selectQuestions(database)
    .where('expertId', '=', expertId)
    .where('state', '!=', 'closed')
    .execute();
  return rows.map(toQuestion);
}

export async function findActiveQuestions(database: Database, userId: string): Promise<Question[]> {
  const rows = await selectQuestions(database)
    .where('userId', '=', userId)
    .where('state', '!=', 'closed')
    .execute();
  return rows.map(toQuestion);
}

export async function countUnansweredQuestions(
  database: Database,
  userId: string,
): Promise<number> {
  const rows = await database
    .selectFrom('questions')
    .select('id')
    .where('userId', '=', userId)
    .where('state', 'in', UNANSWERED_STATES)
    .execute();
  return rows.length;
}

export async function insertQuestion(transaction: Database, question: Question): Promise<void> {
  await transaction
    .insertInto('questions')
    .values({ ...toQuestionRow(question), photoFiles: '[]' })
    .execute();
}

/** Leaves the photos unchanged. */
export async function updateQuestion(transaction: Database, question: Question): Promise<void> {
  await transaction
    .updateTable('questions')
    .set(toQuestionRow(question))
    .where('id', '=', question.id)
    .execute();
}

export async function findPhotoFiles(database: Database, questionId: string): Promise<PhotoFile[]> {
  const row = await database
    .selectFrom('questions')
    .select('photoFiles')
    .where('id', '=', questionId)
    .executeTakeFirst();
  return row?.photoFiles ?? [];
}

export async function updatePhotoFiles(
  transaction: Database,
  questionId: string,
  photoFiles: PhotoFile[],
): Promise<void> {
  await transaction
    .updateTable('questions')
    .set({ photoFiles: JSON.stringify(photoFiles) })
    .where('id', '=', questionId)
    .execute();
}
