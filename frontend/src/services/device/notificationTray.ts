import { pushPayloadSchema } from '@ritumitra/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../../i18n';
import type { NotificationPermission, NotificationTray } from '../push/pushChannel';

const CHANNEL_ID = 'advice';

export function createNotificationTray(): NotificationTray {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async getPermission() {
      await saveAndroidChannel();
      return toPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      await saveAndroidChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    async show({ id, title, body, target }) {
      // iOS rejects a notification that the user has not allowed.
      if (!(await Notifications.getPermissionsAsync()).granted) return;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: target },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    dismissAll: Notifications.dismissAllNotificationsAsync,

    onOpen(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const target = pushPayloadSchema.shape.target.safeParse(
          response?.notification.request.content.data,
        );
        if (!target.success) return;
        Notifications.clearLastNotificationResponse();
        listener(target.data);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

/** Android asks for permission only once a channel exists. Saving it again updates its name. */
async function saveAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
