import { CLAIM_TIMEOUT_MS, type Question } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton, ErrorBanner, Row, StatusBanner } from '../../../components/ui';
import { useAction, useAppDispatch, useAppSelector, useNow } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { selectUser } from '../../../store';
import { CloseQuestionButton } from '../../questions';
import { submitQuestionAction } from '../store/expertThunks';

/** The claim's deadline, release and close, for the expert who holds the question. */
export function ExpertThreadActions({ question }: { question: Question }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDateTime } = useDateFormats();
  const now = useNow();
  const user = useAppSelector(selectUser);
  const release = useAction(() => dispatch(submitQuestionAction(question.id, 'release')));
  if (question.expertId !== user.id || question.state === 'closed') return null;

  return (
    <>
      {question.claimedAt !== null && (
        <StatusBanner
          tone="water"
          icon="timer-sand"
          message={t('expert.thread.claimDeadline', {
            time: formatDateTime(Date.parse(question.claimedAt) + CLAIM_TIMEOUT_MS, now),
          })}
        />
      )}
      <ErrorBanner error={release.error} />
      <Row wrap>
        {question.state === 'claimed' && (
          <ActionButton
            fill
            variant="outlined"
            tone="neutral"
            icon="undo"
            label={t('expert.thread.release')}
            isLoading={release.isRunning}
            onPress={release.run}
          />
        )}
        <CloseQuestionButton
          onConfirm={() => dispatch(submitQuestionAction(question.id, 'close'))}
        />
      </Row>
    </>
  );
}
