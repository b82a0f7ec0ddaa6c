import type { Page, PageQuery, QuestionMessage } from '@ritumitra/domain';
import type { Database, Row, UserWrite } from '../../common/database';
import { formatKeysetCursor, parseKeysetCursor } from '../../common/keysetCursor';
import { buildPage } from '../../common/pagination';

function selectMessageRows(database: Database) {
  return database
    .selectFrom('messages')
    .leftJoin('users', 'users.id', 'messages.senderId')
    .selectAll('messages')
    .select('users.name as senderName');
}

function selectThreadRows(database: Database, questionId: string) {
  return selectMessageRows(database).where('questionId', '=', questionId).orderBy('ts');
}

function toMessage({
  userId,
  ts,
  ...columns
}: Row<'messages'> & Pick<QuestionMessage, 'senderName'>): QuestionMessage {
  return { ...columns, ts: ts.toISOString() };
}

/** `userId` is the farmer who asked. */
export async function findMessages(
  database: Database,
  userId: string,
  ids: string[],
): Promise<QuestionMessage[]> {
  const rows = await selectMessageRows(database)
    .where('userId', '=', userId)
    .where('messages.id', 'in', ids)
    .execute();
  return rows.map(toMessage);
}

/** Returns the oldest first. */
export async function findThreadMessages(
  database: Database,
  questionId: string,
): Promise<QuestionMessage[]> {
  return (await selectThreadRows(database, questionId).execute()).map(toMessage);
}

/** Pages by `ts`, which is unique within a thread. */
export async function listThreadMessages(
  database: Database,
  questionId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<QuestionMessage>> {
  const rows = await selectThreadRows(database, questionId)
    .where('ts', '>', new Date(parseKeysetCursor(cursor)?.position ?? 0))
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, toMessage, (row) => formatKeysetCursor(row.ts.getTime()));
}

export async function insertMessage(
  { transaction, userId }: UserWrite,
  { senderName, ts, ...columns }: QuestionMessage,
): Promise<void> {
  await transaction
    .insertInto('messages')
    .values({ ...columns, userId, ts: new Date(ts) })
    .execute();
}
