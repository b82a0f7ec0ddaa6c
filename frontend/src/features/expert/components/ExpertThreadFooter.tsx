import { findQuestionRefusal, type Question } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../../components/forms';
import { StatusBanner, SubmitButton } from '../../../components/ui';
import { useAction, useAppDispatch, useAppSelector } from '../../../hooks';
import { selectUser } from '../../../store';
import { ReplyBox } from '../../questions';
import { useReplySender } from '../hooks/useReplySender';
import { submitQuestionAction } from '../store/expertThunks';

/** The thread's main action: claim, or reply. A draft stays visible when the claim is lost. */
export function ExpertThreadFooter({ question }: { question: Question }) {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const sendReply = useReplySender(question.id);
  const [draft, setDraft] = useState('');
  const hasDraft = draft.trim() !== '';
  const refusal = findQuestionRefusal(question, { type: 'post', actorId: user.id });

  return (
    <>
      {question.state === 'open' ? (
        <ClaimButton questionId={question.id} />
      ) : (
        refusal && (
          <StatusBanner tone="neutral" icon="lock-outline" message={t(`errors.${refusal}`)} />
        )
      )}
      {(refusal === null || hasDraft) && (
        <ReplyBox
          label={t('expert.thread.reply')}
          draft={draft}
          onChangeDraft={setDraft}
          onSend={sendReply}
        />
      )}
      <DiscardGuard hasChanges={hasDraft} />
    </>
  );
}

function ClaimButton({ questionId }: { questionId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const claim = useAction(() => dispatch(submitQuestionAction(questionId, 'claim')));
  return <SubmitButton icon="hand-back-right" label={t('expert.thread.claim')} action={claim} />;
}
