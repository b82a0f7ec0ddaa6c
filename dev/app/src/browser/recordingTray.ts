import type { PushPayload } from '@ritumitra/domain';
import type { NotificationTray } from '@ritumitra/frontend/src/services/push/pushChannel';
import { messageInbox } from '../incomingMessages/messageInbox';

const PERMISSION_KEY = 'dev.notificationPermission';

/** Returns a tray that shows notifications as incoming messages, records them and replays them. */
export function createRecordingTray(): NotificationTray & { replay: () => void } {
  const payloads: PushPayload[] = [];
  const openListeners = new Set<(target: PushPayload['target']) => void>();

  function addMessage(payload: PushPayload): void {
    messageInbox.add({
      ...payload,
      onOpen() {
        messageInbox.remove(payload.id);
        openListeners.forEach((listener) => listener(payload.target));
      },
    });
  }

  return {
    getPermission: () =>
      Promise.resolve(localStorage.getItem(PERMISSION_KEY) ? 'granted' : 'undetermined'),
    requestPermission() {
      localStorage.setItem(PERMISSION_KEY, 'granted');
      return Promise.resolve('granted');
    },
    show(payload) {
      payloads.push(payload);
      return Promise.resolve(addMessage(payload));
    },
    dismissAll: () =>
      Promise.resolve(payloads.splice(0).forEach(({ id }) => messageInbox.remove(id))),
    onOpen(listener) {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
    replay: () => payloads.forEach(addMessage),
  };
}
