import { randomUUID } from 'node:crypto';
import { buildQuestion } from '@ritumitra/domain';

export const QUESTION_TEXT = 'Why are the leaves turning red?';

export function buildStoredQuestion(farmer, overrides = {}) {
  const input = { id: randomUUID(), cropId: 'cotton', plotId: null, text: QUESTION_TEXT };
  return { ...buildQuestion(input, farmer, new Date()), revision: 1, ...overrides };
}

export function buildMessage(question, overrides = {}) {
  return {
    id: randomUUID(),
    questionId: question.id,
    senderId: randomUUID(),
    senderName: 'Dr. Patil',
    text: 'Likely low magnesium.',
    ts: new Date().toISOString(),
    revision: 2,
    ...overrides,
  };
}
