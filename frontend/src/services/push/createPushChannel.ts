import { DAY_MS, type NotificationPage, type PushPayload } from '@ritumitra/domain';
import { loadSession } from '../../store/persistence/deviceStorage';
import { JsonStorage } from '../../store/persistence/jsonStorage';
import type { DeviceServices } from '../deviceServices';
import { createHttpClient } from '../httpClient';
import type { BackgroundScheduler, NotificationTray, PushChannel } from './pushChannel';

/** "Water today" must not arrive days late. The alert itself stays in the list. */
const ALERT_NOTIFICATION_MAX_AGE_MS = DAY_MS;

interface PushChannelOptions extends Pick<DeviceServices, 'apiUrl' | 'storage' | 'secureStorage'> {
  tray: NotificationTray;
  scheduler: BackgroundScheduler;
}

/**
 * Returns a channel on `GET /notifications`. The open app and the background task share one stored
 * cursor and poll one after the other, so each notification is shown once.
 */
export function createPushChannel({
  apiUrl,
  storage,
  secureStorage,
  tray,
  scheduler,
}: PushChannelOptions): PushChannel {
  const listeners = new Set<(payload: PushPayload) => void>();
  let lastPoll = Promise.resolve();

  async function showNewNotifications(): Promise<void> {
    const session = await loadSession(secureStorage);
    if (!session) return;
    const http = createHttpClient({ apiUrl, token: session.token });
    const cursorStorage = new JsonStorage<string>(storage, `${session.user.id}/notifications`);
    let cursor = await cursorStorage.read('cursor');
    // The first poll on a phone only stores the cursor, and shows no earlier notification.
    const isFirstPoll = cursor === undefined;

    let page: NotificationPage;
    do {
      page = (await http.get<NotificationPage>('/notifications', { params: { cursor } })).data;
      for (const payload of isFirstPoll ? [] : page.items.filter(isUnexpired)) {
        await tray.show(payload);
        listeners.forEach((listener) => listener(payload));
      }
      cursor = page.cursor;
      await cursorStorage.write({ cursor });
    } while (page.nextCursor !== null);
  }

  function poll(): Promise<void> {
    lastPoll = lastPoll.then(showNewNotifications, showNewNotifications);
    return lastPoll;
  }

  scheduler.defineTask(poll);

  return {
    poll,
    getPermission: tray.getPermission,
    requestPermission: tray.requestPermission,
    onOpen: tray.onOpen,
    register: scheduler.start,
    async unregister() {
      await scheduler.stop();
      await lastPoll.then(tray.dismissAll, tray.dismissAll);
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function isUnexpired({ target, sentAt }: PushPayload): boolean {
  return (
    target.kind === 'question' || Date.now() - Date.parse(sentAt) < ALERT_NOTIFICATION_MAX_AGE_MS
  );
}
