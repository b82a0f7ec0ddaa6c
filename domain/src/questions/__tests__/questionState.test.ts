import { describe, expect, it } from 'vitest';
import { applyQuestionAction, buildQuestion, findQuestionRefusal, unassignQuestion } from '..';

const NOW = new Date('2026-07-15T04:30:00Z');

const input = { id: 'question', cropId: 'cotton', plotId: null, text: 'Why are the leaves red?' };
const open = buildQuestion(input, { id: 'farmer', language: 'mr' }, NOW);
const claimed = applyQuestionAction(open, { type: 'claim', actorId: 'expert' }, NOW);
const answered = applyQuestionAction(claimed, { type: 'post', actorId: 'expert' }, NOW);
const closed = applyQuestionAction(answered, { type: 'close', actorId: 'farmer' }, NOW);
const QUESTIONS = { open, claimed, answered, closed };

describe('findQuestionRefusal', () => {
  it.each([
    ['open', 'close', 'farmer', null],
    ['open', 'close', 'expert', 'question_not_claimed'],
    ['claimed', 'close', 'expert', null],
    ['claimed', 'close', 'other expert', 'question_already_claimed'],
    ['claimed', 'release', 'other expert', 'question_already_claimed'],
    ['answered', 'claim', 'other expert', 'question_already_claimed'],
    ['answered', 'release', 'expert', 'question_not_claimed'],
    ['answered', 'post', 'expert', null],
    ['closed', 'claim', 'expert', 'question_closed'],
    ['closed', 'post', 'expert', 'question_closed'],
  ])('in the state %s, %s by the %s returns %s', (state, type, actorId, expected) => {
    expect(findQuestionRefusal(QUESTIONS[state], { type, actorId })).toBe(expected);
  });
});

describe('applyQuestionAction', () => {
  it.each(['open', 'claimed', 'answered'])(
    "keeps the state %s after a farmer's message",
    (state) => {
      expect(
        applyQuestionAction(QUESTIONS[state], { type: 'post', actorId: 'farmer' }, NOW).state,
      ).toBe(state);
    },
  );
});

describe('unassignQuestion', () => {
  it('keeps an answered question out of the queue', () => {
    expect(unassignQuestion(answered)).toMatchObject({ state: 'answered', expertId: null });
  });

  it('queues a question with an unanswered follow-up', () => {
    expect(unassignQuestion({ ...answered, needsReply: true }).state).toBe('open');
  });
});
