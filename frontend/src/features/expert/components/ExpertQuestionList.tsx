import type { ReactElement } from 'react';
import { PagedList } from '../../../components/ui';
import { useFallbackPolling } from '../../../hooks';
import { expertApi, type QuestionListRequest } from '../store/expertApi';
import { ExpertQuestionCard } from './ExpertQuestionCard';
import { RefreshFailureBanner } from './RefreshFailureBanner';

interface ExpertQuestionListProps {
  request: QuestionListRequest;
  header: ReactElement;
  emptyView: ReactElement;
}

export function ExpertQuestionList({ request, header, emptyView }: ExpertQuestionListProps) {
  const query = expertApi.useListExpertQuestionsInfiniteQuery(request, useFallbackPolling());

  return (
    <PagedList
      query={query}
      renderItem={(question) => <ExpertQuestionCard question={question} />}
      header={
        <>
          {query.currentData && <RefreshFailureBanner query={query} />}
          {header}
        </>
      }
      emptyView={emptyView}
    />
  );
}
