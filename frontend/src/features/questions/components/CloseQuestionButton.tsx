import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ActionDialog, ErrorBanner } from '../../../components/ui';
import { useAction } from '../../../hooks';

/** Asks first, because a closed question cannot be reopened. */
export function CloseQuestionButton({ onConfirm }: { onConfirm: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closing = useAction(async () => {
    await onConfirm();
    setIsConfirming(false);
  });

  return (
    <>
      <ActionButton
        fill
        variant="outlined"
        tone="neutral"
        icon="lock-outline"
        label={t('questions.thread.close')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ActionDialog
          title={t('questions.thread.closeTitle')}
          message={t('questions.thread.closeMessage')}
          confirmLabel={t('questions.thread.confirmClose')}
          isLoading={closing.isRunning}
          onConfirm={closing.run}
          onCancel={() => setIsConfirming(false)}
        >
          <ErrorBanner error={closing.error} />
        </ActionDialog>
      )}
    </>
  );
}
