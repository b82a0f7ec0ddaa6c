import { HOUR_MS } from '../dates';
import type { Question, QuestionState } from '../schemas/question';

export const CLAIM_TIMEOUT_MS = 24 * HOUR_MS;

/** The states that count toward `MAX_OPEN_QUESTIONS`. */
export const UNANSWERED_STATES: QuestionState[] = ['open', 'claimed'];

/** The fields of a question that is in the queue. */
export const OPEN_QUESTION_FIELDS = {
  state: 'open',
  expertId: null,
  claimedAt: null,
  needsReply: true,
} satisfies Partial<Question>;

export interface QuestionAction {
  /** `post` adds a message or a photo. */
  type: 'claim' | 'release' | 'post' | 'close';
  /** The farmer who asked, or an expert. */
  actorId: string;
}

export type QuestionRefusal =
  'question_closed' | 'question_already_claimed' | 'question_not_claimed';

/** True when `action` would change nothing, as when a request is sent again. */
export function isRepeatedAction(question: Question, { type, actorId }: QuestionAction): boolean {
  switch (type) {
    case 'claim':
      return question.state !== 'closed' && question.expertId === actorId;
    case 'release':
      return question.state === 'open';
    case 'close':
      return question.state === 'closed';
    case 'post':
      return false;
  }
}

/** Returns why `action` is not allowed, or null when it is. */
export function findQuestionRefusal(
  { state, userId, expertId }: Question,
  { type, actorId }: QuestionAction,
): QuestionRefusal | null {
  if (state === 'closed') return 'question_closed';
  const isParticipant = actorId === userId || actorId === expertId;
  const isAllowed = {
    claim: state === 'open',
    release: state === 'claimed' && actorId === expertId,
    post: isParticipant,
    close: isParticipant,
  }[type];
  if (isAllowed) return null;
  return state === 'open' || actorId === expertId
    ? 'question_not_claimed'
    : 'question_already_claimed';
}

/** The plot's records keep changing, so only an expert who can still reply may see them. */
export function isPlotSharedWith({ state, expertId }: Question, userId: string): boolean {
  return state === 'open' || (state !== 'closed' && expertId === userId);
}

/** Returns `question` after an `action` that `findQuestionRefusal` allows. */
export function applyQuestionAction(
  question: Question,
  { type, actorId }: QuestionAction,
  now: Date,
): Question {
  const updated = { ...question, updatedAt: now.toISOString() };
  switch (type) {
    case 'claim':
      return { ...updated, state: 'claimed', expertId: actorId, claimedAt: updated.updatedAt };
    case 'release':
      return unassignQuestion(updated);
    case 'close':
      return { ...updated, state: 'closed', claimedAt: null, needsReply: false };
    case 'post':
      return actorId === question.expertId
        ? { ...updated, state: 'answered', claimedAt: null, needsReply: false }
        : addFollowUp(updated);
  }
}

/** Removes the expert. A question that needs a reply returns to the queue. */
export function unassignQuestion(question: Question): Question {
  return question.needsReply
    ? { ...question, ...OPEN_QUESTION_FIELDS }
    : { ...question, expertId: null };
}

/** A follow-up goes to the thread's expert, or to the queue when `expertId` is null. */
function addFollowUp(question: Question): Question {
  return question.expertId === null
    ? { ...question, ...OPEN_QUESTION_FIELDS }
    : { ...question, needsReply: true };
}
