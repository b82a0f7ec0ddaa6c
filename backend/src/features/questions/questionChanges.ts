import {
  applyQuestionAction,
  findQuestionRefusal,
  isRepeatedAction,
  type Question,
  type QuestionAction,
  type QuestionRefusal,
  type User,
} from '@ritumitra/domain';
import { ApiError } from '../../common/apiError';
import type { ServerContext } from '../../common/context';
import { type Database, runUserWrite, type UserWrite } from '../../common/database';
import { createNotFoundError } from '../../common/records';
import { findQuestion, updateQuestion } from './questionRepository';

const REFUSAL_MESSAGES: Record<QuestionRefusal, string> = {
  question_closed: 'the question is closed',
  question_already_claimed: 'another expert has claimed the question',
  question_not_claimed: 'the question is not in the state "claimed"',
};

export interface QuestionChange {
  /** Absent after a creation. */
  previous?: Question;
  current: Question;
}

/** Returns the question to the farmer who asked and to experts, or throws `not_found`. */
export async function requireVisibleQuestion(
  database: Database,
  user: User,
  id: string,
): Promise<Question> {
  const question = await findQuestion(database, id);
  if (question && (question.userId === user.id || user.role === 'expert')) return question;
  throw createNotFoundError('questions', id);
}

/**
 * Runs `operation` under the row lock of the farmer who asked, whoever `user` is, so the changes of
 * one question never overlap. Emits `question:update` after the commit if the question changed.
 */
export async function runQuestionWrite<Result>(
  context: ServerContext,
  user: User,
  id: string,
  operation: (write: UserWrite, question: Question) => Promise<Result>,
): Promise<{ question: Question; result: Result }> {
  const { userId } = await requireVisibleQuestion(context.database, user, id);
  const { result, ...change } = await runUserWrite(context.database, userId, async (write) => {
    const previous = await requireVisibleQuestion(write.transaction, user, id);
    return {
      previous,
      result: await operation(write, previous),
      current: await requireVisibleQuestion(write.transaction, user, id),
    };
  });
  emitQuestionChange(context, change);
  return { question: change.current, result };
}

/** Saves the state that follows `action`, or throws its refusal. */
export async function saveQuestionAction(
  { transaction, revision }: UserWrite,
  question: Question,
  action: QuestionAction,
  now: Date,
): Promise<void> {
  if (isRepeatedAction(question, action)) return;
  const refusal = findQuestionRefusal(question, action);
  if (refusal) throw new ApiError(refusal, REFUSAL_MESSAGES[refusal]);
  await updateQuestion(transaction, { ...applyQuestionAction(question, action, now), revision });
}

/** Emits to the farmer and the question's expert, or to all experts when the queue changed. */
export function emitQuestionChange(
  { sockets }: ServerContext,
  { previous, current }: QuestionChange,
): void {
  if (previous?.revision === current.revision) return;
  sockets.emitToUser(current.userId, 'question:update', current);
  if (previous?.state === 'open' || current.state === 'open') {
    sockets.emitToRole('expert', 'question:update', current);
  } else if (current.expertId) {
    sockets.emitToUser(current.expertId, 'question:update', current);
  }
}
