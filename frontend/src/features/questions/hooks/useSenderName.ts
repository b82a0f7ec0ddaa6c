import type { Question, QuestionMessage } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks';
import { selectUser } from '../../../store';

/** Returns "You", the sender's name, or their role when they have no name. */
export function useSenderName(
  question: Question,
  { senderId, senderName }: QuestionMessage,
): string {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  if (senderId === user.id) return t('questions.thread.you');
  return senderName ?? t(senderId === question.userId ? 'roles.farmer' : 'roles.expert');
}
