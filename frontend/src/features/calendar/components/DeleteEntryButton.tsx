import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmedAction } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks';
import { removeRecord } from '../../../store';

interface DeleteEntryButtonProps {
  entity: 'tasks' | 'activities';
  recordId: string;
  label: string;
  dialogTitle: string;
  dialogMessage: string;
  onDeleted?: () => Promise<void>;
}

/** Deletes a task or an activity after confirmation, and leaves its screen. */
export function DeleteEntryButton({
  entity,
  recordId,
  label,
  dialogTitle,
  dialogMessage,
  onDeleted,
}: DeleteEntryButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  async function deleteEntry(): Promise<void> {
    await dispatch(removeRecord(entity, recordId));
    await onDeleted?.();
  }

  return (
    <ConfirmedAction
      label={label}
      title={dialogTitle}
      message={dialogMessage}
      confirmLabel={t('common.delete')}
      action={deleteEntry}
      onDone={() => navigation.goBack()}
    />
  );
}
