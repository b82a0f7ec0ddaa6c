import { useTranslation } from 'react-i18next';
import { ConfirmedAction } from '../../../components/ui';

/** Asks first, because a closed question cannot be reopened. */
export function CloseQuestionButton({ onConfirm }: { onConfirm: () => Promise<unknown> }) {
  const { t } = useTranslation();
  return (
    <ConfirmedAction
      fill
      variant="outlined"
      tone="neutral"
      icon="lock-outline"
      label={t('questions.thread.close')}
      title={t('questions.thread.closeTitle')}
      message={t('questions.thread.closeMessage')}
      confirmLabel={t('questions.thread.confirmClose')}
      action={onConfirm}
    />
  );
}
