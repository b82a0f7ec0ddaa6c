import type { PushPayload } from '@ritumitra/domain';
import { useEffect } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks';
import { navigationRef } from '../../../navigation/routes';
import { selectTables } from '../../../store';

/** Receives the farmer's notifications and opens the one that is tapped. Needs a mounted navigator. */
export function useNotificationHandling(): void {
  const { services, store, requestSync } = useRuntime();
  const { pushChannel } = services;
  const syncedAt = useAppSelector((state) => state.records.checkpoint.syncedAt);

  useEffect(() => {
    pushChannel.register().catch(console.warn);
    return pushChannel.onMessage(() => void requestSync());
  }, [pushChannel, requestSync]);

  // The `notification:new` event starts a sync round. A poll that fails is repeated after the next.
  useEffect(() => {
    pushChannel.poll().catch(() => undefined);
  }, [pushChannel, syncedAt]);

  useEffect(() => {
    async function openTarget({ kind, id }: PushPayload['target']): Promise<void> {
      const { alerts, questions } = selectTables(store.getState());
      if (!(id in alerts || id in questions)) await requestSync();
      if (kind === 'alert') navigationRef.navigate('AlertDetail', { alertId: id });
      else navigationRef.navigate('QuestionThread', { questionId: id });
    }
    return pushChannel.onOpen((target) => void openTarget(target));
  }, [pushChannel, store, requestSync]);
}
