import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../../components/forms';
import { DeletedRecordScreen, SyncStatusLine } from '../../../components/sync';
import { Row, ScreenFrame } from '../../../components/ui';
import {
  useAppDispatch,
  useAppSelector,
  usePlotLabels,
  useRecord,
  useRuntime,
} from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { selectIsOffline } from '../../../store';
import { MessageList } from '../components/MessageList';
import { QuestionPanel } from '../components/QuestionPanel';
import { QuestionStateTag } from '../components/QuestionStateTag';
import { ReplyBox } from '../components/ReplyBox';
import { ThreadStatus } from '../components/ThreadStatus';
import { selectMessagesByQuestionId, selectQueuedPhotos } from '../store/questionSelectors';
import { queueMessage } from '../store/questionThunks';

export function QuestionThreadScreen({ route }: ScreenProps<'QuestionThread'>) {
  const { questionId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestSync } = useRuntime();
  const { getCropName, getPlotLabel } = usePlotLabels();
  const isOffline = useAppSelector(selectIsOffline);
  const question = useRecord('questions', questionId);
  const plot = useRecord('plots', question?.plotId);
  const messages = useAppSelector(selectMessagesByQuestionId)[questionId] ?? [];
  const queuedPhotos = useAppSelector((state) => selectQueuedPhotos(state, questionId));
  const [draft, setDraft] = useState('');
  if (!question) return <DeletedRecordScreen title={t('questions.thread.title')} />;

  // A photo whose upload lost its reply is both on the server and in the outbox.
  const unsentPhotos = queuedPhotos.filter(
    ({ id }) => !question.photos.some((path) => path.endsWith(id)),
  );
  const hasDraft = draft.trim() !== '';

  return (
    <ScreenFrame
      title={t('questions.thread.title')}
      footer={
        (question.state !== 'closed' || hasDraft) && (
          <ReplyBox
            label={t('questions.thread.message')}
            draft={draft}
            onChangeDraft={setDraft}
            onSend={(text) => dispatch(queueMessage(questionId, text))}
          />
        )
      }
    >
      <MessageList
        question={question}
        messages={messages}
        onRefresh={requestSync}
        header={
          <>
            {isOffline && <SyncStatusLine />}
            <QuestionPanel
              question={question}
              title={
                plot?.cropId === question.cropId ? getPlotLabel(plot) : getCropName(question.cropId)
              }
              photoUris={[...question.photos, ...unsentPhotos.map(({ uri }) => uri)]}
            >
              <Row wrap>
                <QuestionStateTag question={question} />
              </Row>
            </QuestionPanel>
          </>
        }
        footer={<ThreadStatus question={question} />}
      />
      <DiscardGuard hasChanges={hasDraft} />
    </ScreenFrame>
  );
}
