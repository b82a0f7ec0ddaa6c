import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  EmptyView,
  ListContent,
  ScreenFrame,
  StatusBanner,
  ThemedText,
} from '../../../components/ui';
import { useAction, useAppSelector, useRuntime } from '../../../hooks';
import { selectOutboxEntries } from '../../../store';
import { OutboxEntryPanel } from '../components/OutboxEntryPanel';

export function PendingWritesScreen() {
  const { t } = useTranslation();
  const { requestSync } = useRuntime();
  const entries = useAppSelector(selectOutboxEntries);
  const syncFailureCode = useAppSelector((state) => state.connection.syncFailureCode);
  const sync = useAction(requestSync);
  const hasPendingEntries = entries.some((entry) => entry.refusalCode === null);
  const hasRefusedEntries = entries.some((entry) => entry.refusalCode !== null);

  return (
    <ScreenFrame
      title={t('outbox.title')}
      footer={
        hasPendingEntries && (
          <>
            {syncFailureCode && (
              <ThemedText size="label" color="caution" align="center">
                {t(`errors.${syncFailureCode}`)}
              </ThemedText>
            )}
            <ActionButton
              icon="cloud-upload"
              label={t('outbox.sendNow')}
              isLoading={sync.isRunning}
              onPress={sync.run}
            />
          </>
        )
      }
    >
      <ListContent
        data={sortBy(entries, (entry) => entry.refusalCode === null)}
        keyExtractor={(entry) => String(entry.sequence)}
        renderItem={({ item }) => <OutboxEntryPanel entry={item} />}
        onRefresh={requestSync}
        ListHeaderComponent={
          hasPendingEntries && !hasRefusedEntries ? (
            <StatusBanner tone="primary" icon="shield-check" message={t('outbox.explanation')} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyView
            picture="cloud-check"
            title={t('outbox.emptyTitle')}
            message={t('outbox.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
