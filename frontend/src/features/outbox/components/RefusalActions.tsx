import { useTranslation } from 'react-i18next';
import { ActionButton, ConfirmedAction, ErrorBanner, Row } from '../../../components/ui';
import { useAction, useAppDispatch } from '../../../hooks';
import { discardEntry, type OutboxEntry, retryEntry } from '../../../store';
import { useEntryCorrection } from '../hooks/useEntryCorrection';

export function RefusalActions({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openForm = useEntryCorrection(entry);
  const retry = useAction(() => dispatch(retryEntry(entry)));

  return (
    <>
      <ErrorBanner error={retry.error} />
      <Row wrap>
        <ConfirmedAction
          fill
          variant="outlined"
          icon="close"
          label={t('outbox.discard')}
          title={t('outbox.discardTitle')}
          message={t('outbox.discardMessage')}
          action={() => dispatch(discardEntry(entry))}
        />
        {openForm ? (
          <ActionButton fill icon="pencil" label={t('outbox.correct')} onPress={openForm} />
        ) : (
          <ActionButton fill icon="refresh" label={t('common.retry')} onPress={retry.run} />
        )}
      </Row>
    </>
  );
}
