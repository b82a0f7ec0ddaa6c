import { buildQuestion, MAX_OPEN_QUESTIONS, type QuestionInput } from '@ritumitra/domain';
import differenceBy from 'lodash/differenceBy';
import { createUuid } from '../../../services/createUuid';
import {
  type AppThunk,
  enqueueWrite,
  getCorrectedTime,
  removeEntries,
  type RootState,
  selectUser,
} from '../../../store';
import type { LocalPhoto } from '../preparePhoto';
import {
  selectIsQuestionLimitReached,
  selectQueuedPhotos,
  selectThreadEntries,
} from './questionSelectors';

class QuestionLimitError extends Error {
  readonly code = 'question_limit_reached';
}

/** Queues a question and its photos. With the id of a refused question, replaces that question. */
export function queueQuestion(input: QuestionInput, photos: LocalPhoto[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    if (selectIsQuestionLimitReached(state, input.id)) {
      throw new QuestionLimitError(`limit of ${MAX_OPEN_QUESTIONS} open questions reached`);
    }

    // Copying comes first, so that a storage failure cannot queue the question without its photos.
    const addedPhotos = await Promise.all(
      differenceBy(photos, selectQueuedPhotos(state, input.id), 'id').map(async ({ id, uri }) => ({
        id,
        uri: await services.photoFiles.persist(uri),
      })),
    );

    // Removed photos leave the outbox before the corrected question unblocks them.
    const removedPhotoEntries = selectThreadEntries(state, input.id).filter(
      ({ request: { photo } }) => photo && !photos.some(({ id }) => id === photo.id),
    );
    await dispatch(removeEntries(removedPhotoEntries));
    await dispatch(
      enqueueWrite({
        entity: 'questions',
        recordId: input.id,
        parentId: input.plotId,
        request: { method: 'POST', url: '/questions', data: input },
        localChange: {
          type: 'put',
          record: buildQuestion(input, selectUser(state), getCorrectedTime(state)),
        },
      }),
    );
    for (const photo of addedPhotos) await dispatch(queuePhoto(input.id, photo));
  };
}

export function queueMessage(questionId: string, text: string): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const state = getState();
    const { id: senderId, name: senderName } = selectUser(state);
    const input = { id: createUuid(), text };
    const ts = getCorrectedTime(state).toISOString();
    return dispatch(
      enqueueWrite({
        entity: 'messages',
        recordId: input.id,
        parentId: findLastQueuedMessageId(state, questionId) ?? questionId,
        request: { method: 'POST', url: `/questions/${questionId}/messages`, data: input },
        localChange: {
          type: 'put',
          record: { ...input, questionId, senderId, senderName, ts, revision: 0 },
        },
      }),
    );
  };
}

export function queueQuestionClosure(questionId: string): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      enqueueWrite({
        entity: 'questions',
        recordId: questionId,
        parentId: findLastQueuedMessageId(getState(), questionId),
        request: { method: 'POST', url: `/questions/${questionId}/close`, data: {} },
        localChange: { type: 'patch', fields: { state: 'closed' } },
      }),
    );
}

function queuePhoto(questionId: string, photo: LocalPhoto): AppThunk<Promise<void>> {
  return enqueueWrite({
    entity: 'questions',
    recordId: questionId,
    parentId: null,
    request: { method: 'POST', url: `/questions/${questionId}/photos`, photo },
    localChange: { type: 'patch', fields: {} },
  });
}

/** The next write of a thread takes this as its parent, so that retries preserve the order. */
function findLastQueuedMessageId(state: RootState, questionId: string): string | null {
  const queuedMessages = selectThreadEntries(state, questionId).filter(
    ({ entity, refusalCode }) => entity === 'messages' && refusalCode === null,
  );
  return queuedMessages.at(-1)?.recordId ?? null;
}
