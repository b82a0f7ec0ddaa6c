import type { Question, QuestionState } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { WriteStatusTag } from '../../../components/sync';
import { type IconStyle, StatusTag } from '../../../components/ui';

export const QUESTION_STATE_STYLES: Record<QuestionState, IconStyle> = {
  open: { icon: 'clock-outline', tone: 'caution' },
  claimed: { icon: 'account-eye', tone: 'water' },
  answered: { icon: 'check-circle', tone: 'primary' },
  closed: { icon: 'lock-outline', tone: 'neutral' },
};

/** A question that the server has not received shows only its write status. */
export function QuestionStateTag({ question: { id, state, revision } }: { question: Question }) {
  const { t } = useTranslation();
  return (
    <>
      {revision > 0 && (
        <StatusTag {...QUESTION_STATE_STYLES[state]} label={t(`questions.states.${state}`)} />
      )}
      <WriteStatusTag recordId={id} />
    </>
  );
}
