import type { Question } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '../../../components/ui';
import { QUESTION_STATE_STYLES } from '../../questions';

export function ExpertStatusTag({ question: { state, needsReply } }: { question: Question }) {
  const { t } = useTranslation();
  if (state === 'claimed' || (state === 'answered' && needsReply)) {
    return <StatusTag tone="caution" icon="reply" label={t('expert.statuses.needs_reply')} />;
  }
  return <StatusTag {...QUESTION_STATE_STYLES[state]} label={t(`expert.statuses.${state}`)} />;
}
