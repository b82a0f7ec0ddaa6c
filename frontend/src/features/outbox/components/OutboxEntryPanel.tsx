import { useTranslation } from 'react-i18next';
import { Panel, Row, StatusTag, ThemedText } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import type { OutboxEntry } from '../../../store';
import { useEntrySummary } from '../hooks/useEntrySummary';
import { RefusalActions } from './RefusalActions';

export function OutboxEntryPanel({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormats();
  const now = useNow();
  const summary = useEntrySummary(entry);
  const { entity, request, localChange, queuedAt, refusalCode } = entry;

  return (
    <Panel>
      <Row wrap justify="space-between">
        <ThemedText size="label" color="secondary">
          {request.photo ? t('outbox.photo') : t(`outbox.entities.${entity}`)}
        </ThemedText>
        <ThemedText size="label" color="secondary">
          {formatDateTime(queuedAt, now)}
        </ThemedText>
      </Row>
      {summary ? (
        <ThemedText bold selectable>
          {summary}
        </ThemedText>
      ) : null}
      <Row wrap>
        {localChange.type === 'delete' && (
          <StatusTag icon="delete-outline" label={t('outbox.deletion')} />
        )}
        {refusalCode ? (
          <StatusTag tone="danger" icon="cloud-alert" label={t('sync.refused')} />
        ) : (
          <StatusTag tone="caution" icon="cloud-upload-outline" label={t('sync.pending')} />
        )}
      </Row>
      {refusalCode && (
        <>
          <ThemedText color="danger">{t(`errors.${refusalCode}`)}</ThemedText>
          <RefusalActions entry={entry} />
        </>
      )}
    </Panel>
  );
}
