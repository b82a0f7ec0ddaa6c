import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ErrorView, ListContent, LoadingView } from '../../../components/ui';
import { useAutoRefetch, useFallbackPolling } from '../../../hooks';
import { expertApi, type QuestionListRequest } from '../store/expertApi';
import { ExpertQuestionCard } from './ExpertQuestionCard';
import { RefreshFailure } from './RefreshFailure';

interface ExpertQuestionListProps {
  request: QuestionListRequest;
  header: ReactElement;
  emptyView: ReactElement;
}

export function ExpertQuestionList({ request, header, emptyView }: ExpertQuestionListProps) {
  const { t } = useTranslation();
  const query = expertApi.useListExpertQuestionsInfiniteQuery(request, useFallbackPolling());
  useAutoRefetch(query);
  const pages = query.currentData?.pages;
  const progressView = query.isError ? (
    <ErrorView error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingView />
  );

  return (
    <ListContent
      data={pages?.flatMap((page) => page.items)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ExpertQuestionCard question={item} />}
      onRefresh={() => query.refetch()}
      onEndReached={() => {
        if (query.hasNextPage && !query.isError) void query.fetchNextPage();
      }}
      ListHeaderComponent={
        <>
          {pages && <RefreshFailure query={query} />}
          {header}
        </>
      }
      ListEmptyComponent={pages ? emptyView : progressView}
      ListFooterComponent={
        pages && query.hasNextPage ? (
          <ActionButton
            variant="outlined"
            label={t('common.showMore')}
            isLoading={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        ) : null
      }
    />
  );
}
