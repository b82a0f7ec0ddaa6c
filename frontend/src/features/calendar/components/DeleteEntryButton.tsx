import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ActionDialog, ErrorBanner } from '../../../components/ui';
import { useAction, useAppDispatch } from '../../../hooks';
import { removeRecord } from '../../../store';

interface DeleteEntryButtonProps {
  entity: 'tasks' | 'activities';
  recordId: string;
  label: string;
  dialogTitle: string;
  dialogMessage: string;
}

/** Deletes a task or an activity after confirmation, and leaves its screen. */
export function DeleteEntryButton({
  entity,
  recordId,
  label,
  dialogTitle,
  dialogMessage,
}: DeleteEntryButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useAction(async () => {
    await dispatch(removeRecord(entity, recordId));
    navigation.goBack();
  });

  return (
    <>
      <ActionButton
        label={label}
        icon="delete-outline"
        variant="text"
        tone="danger"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ActionDialog
          tone="danger"
          title={dialogTitle}
          message={dialogMessage}
          confirmLabel={t('common.delete')}
          isLoading={deletion.isRunning}
          onConfirm={deletion.run}
          onCancel={() => setIsDialogOpen(false)}
        >
          <ErrorBanner error={deletion.error} />
        </ActionDialog>
      )}
    </>
  );
}
