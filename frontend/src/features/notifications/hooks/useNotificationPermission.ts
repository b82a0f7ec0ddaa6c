import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import type { NotificationPermission } from '../../../services/push/pushChannel';

/** Returns the permission, null while it is being read, and a function that asks for it. */
export function useNotificationPermission() {
  const { pushChannel } = useRuntime().services;
  const language = useLanguage();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  // Reading the permission also names the Android channel, hence the dependency on `language`.
  useEffect(() => {
    const readPermission = () => void pushChannel.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [pushChannel, language]);

  return {
    permission,
    requestPermission: () => void pushChannel.requestPermission().then(setPermission),
  };
}
