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

  return (
    <ConfirmedAction
      label={label}
      title={dialogTitle}
      message={dialogMessage}
      confirmLabel={t('common.delete')}
      action={() => dispatch(removeRecord(entity, recordId))}
      onDone={() => navigation.goBack()}
    />
  );
}
