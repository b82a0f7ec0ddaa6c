import { useTranslation } from 'react-i18next';
import { ConfirmedAction, StatusBanner, useToast } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks';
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

  return (
    <ConfirmedAction
      label={label}
      title={t('deletion.title', { name: recordName })}
      message={t('deletion.message')}
      confirmLabel={t('common.delete')}
      action={() => dispatch(removeRecord(entity, recordId))}
      onDone={() => {
        showToast(t('deletion.done', { name: recordName }));
        onDeleted();
      }}
    >
      <DescendantList entity={entity} recordId={recordId} />
      {warning ? <StatusBanner icon="access-point-off" message={warning} /> : null}
    </ConfirmedAction>
  );
}
