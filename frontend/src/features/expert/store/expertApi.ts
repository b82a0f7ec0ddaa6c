import type {
  AssignmentQuery,
  ExpertQuestion,
  ExpertThread,
  MessageInput,
  Page,
  Question,
  QuestionMessage,
  QueueQuery,
} from '@ritumitra/domain';
import { CURSOR_PAGING, type PageCursor } from '../../../services/cursorPaging';
import { baseApi } from '../../../store';

const PAGE_SIZE = 20;

export type QuestionListRequest =
  | { url: '/expert/queue'; filter: Pick<QueueQuery, 'language' | 'cropId'> }
  | { url: '/expert/questions'; filter: Pick<AssignmentQuery, 'group'> };

export type StateAction = 'claim' | 'release' | 'close';

// A failed mutation also invalidates, so a lost claim shows the question's real state.
export const expertApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['ExpertQuestions'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listExpertQuestions: build.infiniteQuery<
        Page<ExpertQuestion>,
        QuestionListRequest,
        PageCursor
      >({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: { url, filter }, pageParam }) => ({
          url,
          params: { ...filter, cursor: pageParam, limit: PAGE_SIZE },
        }),
        providesTags: ['ExpertQuestions'],
      }),
      getExpertThread: build.query<ExpertThread, string>({
        query: (questionId) => ({ url: `/expert/questions/${questionId}` }),
        providesTags: ['ExpertQuestions'],
      }),
      postQuestionAction: build.mutation<Question, { questionId: string; action: StateAction }>({
        query: ({ questionId, action }) => ({
          method: 'POST',
          url: `/questions/${questionId}/${action}`,
          data: {},
        }),
        invalidatesTags: ['ExpertQuestions'],
      }),
      postExpertReply: build.mutation<QuestionMessage, { questionId: string; data: MessageInput }>({
        query: ({ questionId, data }) => ({
          method: 'POST',
          url: `/questions/${questionId}/messages`,
          data,
        }),
        invalidatesTags: ['ExpertQuestions'],
      }),
    }),
  });
