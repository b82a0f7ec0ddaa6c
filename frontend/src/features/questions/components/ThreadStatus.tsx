import { type Question, UNANSWERED_STATES } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { ErrorBanner, StatusBanner } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks';
import { RefusalActions } from '../../outbox';
import { selectThreadEntries } from '../store/questionSelectors';
import { queueQuestionClosure } from '../store/questionThunks';
import { CloseQuestionButton } from './CloseQuestionButton';

/** Tells the farmer what happens next to their question, and offers what they can do. */
export function ThreadStatus({ question }: { question: Question }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const refusedEntry = useAppSelector((state) =>
    selectThreadEntries(state, question.id).find(({ refusalCode }) => refusalCode !== null),
  );

  if (refusedEntry) {
    return (
      <>
        <ErrorBanner error={{ code: refusedEntry.refusalCode }} />
        <RefusalActions key={refusedEntry.sequence} entry={refusedEntry} />
      </>
    );
  }
  if (question.state === 'closed') {
    return (
      <StatusBanner tone="neutral" icon="lock-outline" message={t('errors.question_closed')} />
    );
  }
  if (question.revision === 0) {
    return <StatusBanner icon="cloud-upload" message={t('questions.thread.queued')} />;
  }
  return (
    <>
      {UNANSWERED_STATES.includes(question.state) && (
        <StatusBanner
          tone="primary"
          icon="bell-ring"
          message={t('questions.steps.answer.detail')}
        />
      )}
      <CloseQuestionButton onConfirm={() => dispatch(queueQuestionClosure(question.id))} />
    </>
  );
}
