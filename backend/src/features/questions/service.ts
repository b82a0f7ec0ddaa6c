import {
  buildQuestion,
  MAX_OPEN_QUESTIONS,
  type Question,
  type QuestionInput,
  type QuestionThread,
  type User,
} from '@ritumitra/domain';
import { ApiError } from '../../common/apiError';
import type { ServerContext } from '../../common/context';
import { runUserWrite, type UserWrite } from '../../common/database';
import { assertWritableId, createNotFoundError, getIdStatus } from '../../common/records';
import { requireCrop } from '../catalog';
import { findThreadMessages } from './messageRepository';
import {
  emitQuestionChange,
  requireVisibleQuestion,
  runQuestionWrite,
  saveQuestionAction,
} from './questionChanges';
import { countUnansweredQuestions, findQuestions, insertQuestion } from './questionRepository';

/** Returns the stored question, unchanged, when `input.id` exists. */
export async function askQuestion(
  context: ServerContext,
  user: User,
  input: QuestionInput,
): Promise<Question> {
  const change = await runUserWrite(context.database, user.id, async (write) => {
    const [previous] = await findQuestions(write.transaction, user.id, [input.id]);
    if (previous) return { previous, current: previous };

    await assertWritableId(write, 'questions', input.id);
    await requireCrop(write.transaction, input.cropId);
    await assertBelowOpenLimit(write);
    const current = {
      ...buildQuestion(input, user, context.clock.now()),
      plotId: await resolvePlotId(write, input.plotId),
      revision: write.revision,
    };
    await insertQuestion(write.transaction, current);
    return { current };
  });
  emitQuestionChange(context, change);
  return change.current;
}

export async function getThread(
  { database }: ServerContext,
  user: User,
  id: string,
): Promise<QuestionThread> {
  const question = await requireVisibleQuestion(database, user, id);
  return { ...question, messages: await findThreadMessages(database, id) };
}

export async function changeQuestionState(
  context: ServerContext,
  user: User,
  id: string,
  type: 'claim' | 'release' | 'close',
): Promise<Question> {
  const { question } = await runQuestionWrite(context, user, id, (write, previous) =>
    saveQuestionAction(write, previous, { type, actorId: user.id }, context.clock.now()),
  );
  return question;
}

async function assertBelowOpenLimit({ transaction, userId }: UserWrite): Promise<void> {
  if ((await countUnansweredQuestions(transaction, userId)) >= MAX_OPEN_QUESTIONS) {
    throw new ApiError(
      'question_limit_reached',
      `limit of ${MAX_OPEN_QUESTIONS} open questions per user reached`,
    );
  }
}

/** Returns null for a plot that was deleted while the question waited in the outbox. */
async function resolvePlotId(write: UserWrite, plotId: string | null): Promise<string | null> {
  if (plotId === null) return null;
  const status = await getIdStatus(write, 'plots', plotId);
  if (status === 'deleted') return null;
  if (status !== 'owned') throw createNotFoundError('plots', plotId);
  return plotId;
}
