import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton, SectionHeading } from '../../../components/ui';
import { useAppSelector, useNow } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { AlertCard, selectUnreadAlerts } from '../../alerts';

const SHOWN_ALERT_COUNT = 3;

export function NewestAlerts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useDateFormats();
  const now = useNow();
  const alerts = useAppSelector(selectUnreadAlerts);
  if (alerts.length === 0) return null;

  return (
    <>
      <SectionHeading icon="bell-ring" title={t('home.newAlerts')} />
      {alerts.slice(0, SHOWN_ALERT_COUNT).map((alert) => (
        <AlertCard key={alert.id} alert={alert} timeText={formatAge(alert.createdAt, now)} />
      ))}
      {alerts.length > SHOWN_ALERT_COUNT && (
        <ActionButton
          variant="outlined"
          label={t('home.allAlerts')}
          onPress={() => navigation.navigate('AlertList')}
        />
      )}
    </>
  );
}
