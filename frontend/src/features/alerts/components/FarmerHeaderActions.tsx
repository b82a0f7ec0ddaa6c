import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../../components/ui';
import { useAppSelector } from '../../../hooks';
import { selectUnreadAlerts } from '../store/alertSelectors';

export function FarmerHeaderActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useAppSelector((state) => selectUnreadAlerts(state).length);
  return (
    <>
      <IconAction
        icon="bell-outline"
        color="inverse"
        label={t('alerts.bellLabel', { count: unreadCount })}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('AlertList')}
      />
      <IconAction
        icon="cog-outline"
        color="inverse"
        label={t('tabs.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
