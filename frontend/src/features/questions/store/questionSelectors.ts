import { createSelector } from '@reduxjs/toolkit';
import { MAX_OPEN_QUESTIONS, type QuestionMessage, UNANSWERED_STATES } from '@ritumitra/domain';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import {
  type OutboxEntry,
  type RootState,
  selectOutboxEntries,
  selectTables,
} from '../../../store';

const selectQuestionTable = (state: RootState) => selectTables(state).questions;
const selectMessageTable = (state: RootState) => selectTables(state).messages;
const selectQuestionId = (_state: RootState, questionId: string) => questionId;

/** Closed questions last, and otherwise the most recently changed first. */
export const selectQuestions = createSelector(selectQuestionTable, (questions) =>
  orderBy(
    Object.values(questions),
    [({ state }) => state === 'closed', 'updatedAt'],
    ['asc', 'desc'],
  ),
);

/** The questions that count toward the limit: queued ones do, and refused ones do not. */
export const selectUnansweredQuestions = createSelector(
  [selectQuestions, selectOutboxEntries],
  (questions, entries) => {
    const refusedIds = entries.filter(isRefusedCreation).map((entry) => entry.recordId);
    return questions.filter(
      ({ id, state }) => UNANSWERED_STATES.includes(state) && !refusedIds.includes(id),
    );
  },
);

/** True when the limit is reached without counting `questionId`. */
export function selectIsQuestionLimitReached(state: RootState, questionId: string): boolean {
  const otherQuestions = selectUnansweredQuestions(state).filter(({ id }) => id !== questionId);
  return otherQuestions.length >= MAX_OPEN_QUESTIONS;
}

/** Oldest first, with unsent messages last. */
export const selectMessagesByQuestionId = createSelector(
  selectMessageTable,
  (messages): Record<string, QuestionMessage[]> =>
    groupBy(
      sortBy(Object.values(messages), [({ revision }) => revision === 0, 'ts']),
      'questionId',
    ),
);

/** The outbox entries of a question, its photos and its messages. */
export const selectThreadEntries = createSelector(
  [selectOutboxEntries, selectMessageTable, selectQuestionId],
  (entries, messages, questionId) =>
    entries.filter(
      ({ recordId }) => recordId === questionId || messages[recordId]?.questionId === questionId,
    ),
);

export const selectQueuedPhotos = createSelector(selectThreadEntries, (entries) =>
  entries.flatMap(({ request }) => request.photo ?? []),
);

function isRefusedCreation({ localChange, refusalCode }: OutboxEntry): boolean {
  return localChange.type === 'put' && refusalCode !== null;
}
