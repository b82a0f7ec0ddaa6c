import type { PushPayload } from '@ritumitra/domain';
import { useEffect, useRef } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks';
import { navigationRef } from '../../../navigation/routes';
import { selectTables } from '../../../store';

/** Receives the farmer's notifications and opens the one that is tapped. Needs a mounted navigator. */
export function useNotificationHandling(): void {
  const { services, store, requestSync } = useRuntime();
  const { pushChannel } = services;
  const { cursor, syncedAt } = useAppSelector((state) => state.records.checkpoint);
  const polledCursor = useRef<typeof cursor>(undefined);

  useEffect(() => {
    pushChannel.register().catch(console.warn);
    return pushChannel.onMessage(() => void requestSync());
  }, [pushChannel, requestSync]);

  // Each notification advances the sync cursor. A poll that fails is repeated after the next round.
  useEffect(() => {
    if (cursor === polledCursor.current) return;
    polledCursor.current = cursor;
    pushChannel.poll().catch(() => {
      polledCursor.current = undefined;
    });
  }, [pushChannel, cursor, syncedAt]);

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
