import type { MessageInput } from '@ritumitra/domain';
import unionBy from 'lodash/unionBy';
import type { AppThunk } from '../../../store';
import { expertApi, type StateAction } from './expertApi';

/** Shows the new state without waiting for the thread to be fetched again. */
export function submitQuestionAction(
  questionId: string,
  action: StateAction,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const question = await dispatch(
      expertApi.endpoints.postQuestionAction.initiate({ questionId, action }, { track: false }),
    ).unwrap();
    dispatch(
      expertApi.util.updateQueryData('getExpertThread', questionId, (thread) => ({
        ...thread,
        ...question,
      })),
    );
  };
}

/** Shows the reply without waiting for the thread to be fetched again. */
export function submitExpertReply(questionId: string, data: MessageInput): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const message = await dispatch(
      expertApi.endpoints.postExpertReply.initiate({ questionId, data }, { track: false }),
    ).unwrap();
    dispatch(
      expertApi.util.updateQueryData('getExpertThread', questionId, (thread) => {
        thread.messages = unionBy(thread.messages, [message], 'id');
      }),
    );
  };
}
