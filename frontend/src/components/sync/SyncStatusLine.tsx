import { useNavigation } from '@react-navigation/native';
import type { Timestamp } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useNow } from '../../hooks';
import { useDateFormats } from '../../i18n';
import { selectIsOffline, selectOutboxEntries } from '../../store';
import { Column, Icon, Panel, Row, ThemedText } from '../ui';

interface SyncStatusLineProps {
  /** When the shown data was fetched. The default is the time of the last pull. */
  updatedAt?: Timestamp | number;
}

/** Says how recent a screen's data is, and leads to the writes that the server lacks. */
export function SyncStatusLine({ updatedAt }: SyncStatusLineProps) {
  const { t } = useTranslation();
  const { formatAge, formatDateTime } = useDateFormats();
  const now = useNow();
  const isOffline = useAppSelector(selectIsOffline);
  const dataTime = useAppSelector((state) => updatedAt ?? state.records.checkpoint.syncedAt);
  if (dataTime === null) return null;

  return (
    <>
      <Row gap="xs">
        <Icon
          name={isOffline ? 'cloud-off-outline' : 'cloud-check'}
          color={isOffline ? 'caution' : 'primary'}
          size={18}
        />
        <ThemedText size="label" color={isOffline ? 'caution' : 'secondary'}>
          {isOffline
            ? t('sync.offline', { time: formatDateTime(dataTime, now) })
            : t('sync.updated', { age: formatAge(dataTime, now) })}
        </ThemedText>
      </Row>
      <UnsentWritesLink />
    </>
  );
}

function UnsentWritesLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useAppSelector(selectOutboxEntries);
  const refusedCount = entries.filter((entry) => entry.refusalCode !== null).length;
  if (entries.length === 0) return null;

  const tone = refusedCount > 0 ? 'danger' : 'caution';
  return (
    <Panel tone={tone} onPress={() => navigation.navigate('PendingWrites')}>
      <Row>
        <Icon name={refusedCount > 0 ? 'cloud-alert' : 'cloud-upload'} color={tone} />
        <Column fill>
          <ThemedText size="label" bold color={tone}>
            {refusedCount > 0
              ? t('sync.refusedCount', { count: refusedCount })
              : t('sync.pendingCount', { count: entries.length })}
          </ThemedText>
        </Column>
        <Icon name="chevron-right" color={tone} />
      </Row>
    </Panel>
  );
}
