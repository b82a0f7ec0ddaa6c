import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../../components/ui';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

export function NotificationsOffBanner() {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === null || permission === 'granted') return null;

  // After a denial, only the system's settings can grant the permission.
  const onPress = permission === 'denied' ? () => void openSettings() : requestPermission;
  return (
    <StatusBanner
      icon="bell-off"
      message={t('notifications.off')}
      action={{ label: t('notifications.allow'), onPress }}
    />
  );
}
