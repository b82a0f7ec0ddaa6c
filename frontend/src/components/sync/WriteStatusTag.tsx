import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks';
import { selectWriteStatus } from '../../store';
import { StatusTag } from '../ui';

/** Marks a record whose write is unsent or refused. Renders nothing for a synced one. */
export function WriteStatusTag({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const status = useAppSelector((state) => selectWriteStatus(state, recordId));
  if (status === 'synced') return null;
  if (status === 'refused')
    return <StatusTag tone="danger" icon="cloud-alert" label={t('sync.refused')} />;
  return <StatusTag icon="cloud-upload-outline" label={t('sync.pending')} />;
}
