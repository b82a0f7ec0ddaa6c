import { CLAIM_TIMEOUT_MS, type Question, unassignQuestion } from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import {
  type Database,
  incrementRevisions,
  lockUsers,
  runTransaction,
} from '../../common/database';
import { clearExpertReferences, findAdvisedFarmerIds } from './expertRepository';
import { emitQuestionChange, type QuestionChange } from './questionChanges';
import { findActiveAssignments, findExpiredClaims, updateQuestion } from './questionRepository';

type QuestionFinder = (transaction: Database) => Promise<Question[]>;

export function releaseExpiredClaims(context: ServerContext): Promise<void> {
  const cutoff = new Date(context.clock.now().getTime() - CLAIM_TIMEOUT_MS);
  return releaseQuestions(context, (transaction) => findExpiredClaims(transaction, cutoff));
}

/** Call after the commit that takes the expert role from `expertId`. */
export function releaseExpertQuestions(context: ServerContext, expertId: string): Promise<void> {
  return releaseQuestions(context, (transaction) => findActiveAssignments(transaction, expertId));
}

/**
 * Releases the questions of a user who is being deleted, and makes their replies anonymous. Pass each
 * returned change to `emitQuestionChange` after the commit.
 */
export async function detachExpert(
  transaction: Database,
  expertId: string,
): Promise<QuestionChange[]> {
  const farmerIds = await findAdvisedFarmerIds(transaction, expertId);
  if (farmerIds.length === 0) return [];
  await lockUsers(transaction, farmerIds);
  await incrementRevisions(transaction, farmerIds);
  const changes = await unassignQuestions(transaction, () =>
    findActiveAssignments(transaction, expertId),
  );
  await clearExpertReferences(transaction, expertId);
  return changes;
}

async function releaseQuestions(
  context: ServerContext,
  findTargets: QuestionFinder,
): Promise<void> {
  const changes = await runTransaction(context.database, (transaction) =>
    unassignQuestions(transaction, findTargets),
  );
  for (const change of changes) emitQuestionChange(context, change);
}

async function unassignQuestions(
  transaction: Database,
  findTargets: QuestionFinder,
): Promise<QuestionChange[]> {
  const farmerIds = (await findTargets(transaction)).map((question) => question.userId);
  if (farmerIds.length === 0) return [];
  const revisionsByUserId = await lockUsers(transaction, farmerIds);
  await incrementRevisions(transaction, farmerIds);

  // The second read sees a reply that was committed before the locks were taken.
  const changes: QuestionChange[] = [];
  for (const previous of await findTargets(transaction)) {
    const revision = revisionsByUserId.get(previous.userId);
    if (revision === undefined) continue;
    const current = { ...unassignQuestion(previous), revision };
    await updateQuestion(transaction, current);
    changes.push({ previous, current });
  }
  return changes;
}
