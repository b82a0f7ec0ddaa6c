import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  ActionDialog,
  ErrorBanner,
  StatusBanner,
  useToast,
} from '../../../components/ui';
import { useAction, useAppDispatch } from '../../../hooks';
import { removeRecord } from '../../../store';
import { DescendantList, type DescendantListProps } from './DescendantList';

interface CascadeDeleteButtonProps extends DescendantListProps {
  label: string;
  recordName: string;
  /** A further effect of the deletion. */
  warning?: string;
  onDeleted: () => void;
}

/** Deletes a farm or a plot after a confirmation that counts what is deleted with it. */
export function CascadeDeleteButton({
  entity,
  recordId,
  label,
  recordName,
  warning,
  onDeleted,
}: CascadeDeleteButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(async () => {
    await dispatch(removeRecord(entity, recordId));
    showToast(t('deletion.done', { name: recordName }));
    onDeleted();
  });

  return (
    <>
      <ActionButton
        variant="text"
        tone="danger"
        icon="delete-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ActionDialog
          tone="danger"
          title={t('deletion.title', { name: recordName })}
          message={t('deletion.message')}
          confirmLabel={t('common.delete')}
          isLoading={deletion.isRunning}
          onConfirm={deletion.run}
          onCancel={() => setIsConfirming(false)}
        >
          <DescendantList entity={entity} recordId={recordId} />
          {warning ? <StatusBanner icon="access-point-off" message={warning} /> : null}
          <ErrorBanner error={deletion.error} />
        </ActionDialog>
      )}
    </>
  );
}
