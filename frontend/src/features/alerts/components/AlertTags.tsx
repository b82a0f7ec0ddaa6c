import { type Alert, isAlertActive, isAlertAnswered } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { WriteStatusTag } from '../../../components/sync';
import { Row, StatusTag } from '../../../components/ui';

/** Renders nothing for an ordinary active alert. */
export function AlertTags({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const isActive = isAlertActive(alert);
  const isAnswered = isAlertAnswered(alert);
  const isUrgent = isActive && alert.severity === 'critical';
  const isForecastBased = alert.dataSource === 'forecast';
  if (isActive && !isUrgent && !isForecastBased) return null;

  return (
    <Row wrap gap="xs">
      {isUrgent && <StatusTag tone="danger" icon="alert" label={t('alerts.urgent')} />}
      {alert.state === 'done' && (
        <StatusTag tone="primary" icon="check-circle" label={t('common.done')} />
      )}
      {alert.state === 'dismissed' && (
        <StatusTag icon="close-circle" label={t('alerts.dismissed')} />
      )}
      {!isActive && !isAnswered && <StatusTag icon="history" label={t('alerts.resolved')} />}
      {isAnswered && <WriteStatusTag recordId={alert.id} />}
      {isForecastBased && (
        <StatusTag icon="weather-cloudy-clock" label={t('irrigation.forecastBased')} />
      )}
    </Row>
  );
}
