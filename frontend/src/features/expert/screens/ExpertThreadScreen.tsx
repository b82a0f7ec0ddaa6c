import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FixedTabs, QueryPlaceholder, ScreenFrame, ScrollContent } from '../../../components/ui';
import { useAutoRefetch, useFallbackPolling } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { MessageList } from '../../questions';
import { ExpertQuestionPanel } from '../components/ExpertQuestionPanel';
import { ExpertThreadActions } from '../components/ExpertThreadActions';
import { ExpertThreadFooter } from '../components/ExpertThreadFooter';
import { PlotDetails } from '../components/PlotDetails';
import { RefreshFailureBanner } from '../components/RefreshFailureBanner';
import { expertApi } from '../store/expertApi';

type Section = 'conversation' | 'plot';

export function ExpertThreadScreen({ route }: ScreenProps<'ExpertThread'>) {
  const { t } = useTranslation();
  const [section, setSection] = useState<Section>('conversation');
  const query = expertApi.useGetExpertThreadQuery(route.params.questionId, {
    ...useFallbackPolling(),
    refetchOnMountOrArgChange: true,
  });
  useAutoRefetch(query);
  const thread = query.currentData;

  if (!thread) {
    return (
      <ScreenFrame title={t('questions.thread.title')}>
        <QueryPlaceholder query={query} />
      </ScreenFrame>
    );
  }

  const isPlotWithheld = thread.plotId !== null && thread.plot === null;
  return (
    <ScreenFrame
      title={t('questions.thread.title')}
      footer={<ExpertThreadFooter question={thread} />}
    >
      {!isPlotWithheld && (
        <FixedTabs<Section>
          label={t('questions.thread.title')}
          options={[
            { value: 'conversation', label: t('expert.thread.conversation'), icon: 'forum' },
            { value: 'plot', label: t('expert.thread.plotDetails'), icon: 'sprout' },
          ]}
          value={section}
          onChange={setSection}
        />
      )}
      {section === 'conversation' || isPlotWithheld ? (
        <MessageList
          question={thread}
          messages={thread.messages}
          onRefresh={query.refetch}
          header={
            <>
              <RefreshFailureBanner query={query} />
              <ExpertQuestionPanel thread={thread} />
            </>
          }
          footer={<ExpertThreadActions question={thread} />}
        />
      ) : (
        <ScrollContent tabIndex={0} onRefresh={query.refetch}>
          <RefreshFailureBanner query={query} />
          <PlotDetails plot={thread.plot} />
        </ScrollContent>
      )}
    </ScreenFrame>
  );
}
