import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ActionDialog, Row } from '../../../components/ui';
import { useAction, useAppDispatch } from '../../../hooks';
import { discardEntry, type OutboxEntry, retryEntry } from '../../../store';
import { useEntryCorrection } from '../hooks/useEntryCorrection';

export function RefusalActions({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openForm = useEntryCorrection(entry);
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useAction(() => dispatch(retryEntry(entry)));
  const discard = useAction(() => dispatch(discardEntry(entry)));

  return (
    <Row wrap>
      <ActionButton
        fill
        variant="outlined"
        tone="danger"
        icon="close"
        label={t('outbox.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {openForm ? (
        <ActionButton fill icon="pencil" label={t('outbox.correct')} onPress={openForm} />
      ) : (
        <ActionButton fill icon="refresh" label={t('common.retry')} onPress={retry.run} />
      )}
      {isConfirming && (
        <ActionDialog
          tone="danger"
          title={t('outbox.discardTitle')}
          message={t('outbox.discardMessage')}
          confirmLabel={t('outbox.discard')}
          onConfirm={discard.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}
