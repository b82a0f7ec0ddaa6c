import { type Alert, type AlertType, isAlertUnread, toIndiaDate } from '@ritumitra/domain';
import countBy from 'lodash/countBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncStatusLine } from '../../../components/sync';
import {
  Column,
  EmptyView,
  FilterChip,
  ListContent,
  Row,
  ScreenFrame,
  SectionHeading,
} from '../../../components/ui';
import { useAppSelector, useDayFormat, useRuntime } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { NotificationsOffBanner } from '../../notifications';
import { ALERT_TYPE_STYLES } from '../alertStyles';
import { AlertCard } from '../components/AlertCard';
import { selectAlerts } from '../store/alertSelectors';

/** In an order whose chips fill two lines of a 360 px screen. */
const FILTER_TYPES: AlertType[] = ['irrigation', 'nutrition', 'pest', 'weather'];

const getCreationDate = (alert: Alert) => toIndiaDate(new Date(alert.createdAt));

export function AlertListScreen() {
  const { t } = useTranslation();
  const { requestSync } = useRuntime();
  const { formatTime } = useDateFormats();
  const formatDay = useDayFormat();
  const [selectedType, setSelectedType] = useState<AlertType | null>(null);
  const alerts = useAppSelector(selectAlerts).filter(
    ({ type }) => selectedType === null || type === selectedType,
  );
  const unreadCountByDate = countBy(alerts.filter(isAlertUnread), getCreationDate);

  function renderAlert({ item: alert, index }: { item: Alert; index: number }) {
    const date = getCreationDate(alert);
    const previousAlert = alerts[index - 1];
    const isFirstOfDay = !previousAlert || getCreationDate(previousAlert) !== date;
    const unreadCount = unreadCountByDate[date];
    return (
      <Column gap="sm">
        {isFirstOfDay && (
          <SectionHeading
            icon={unreadCount ? 'bell-ring' : 'bell-outline'}
            title={formatDay(date)}
            detail={unreadCount ? t('alerts.newCount', { count: unreadCount }) : undefined}
          />
        )}
        <AlertCard alert={alert} timeText={formatTime(alert.createdAt)} />
      </Column>
    );
  }

  return (
    <ScreenFrame title={t('alerts.title')}>
      <ListContent
        data={alerts}
        renderItem={renderAlert}
        onRefresh={requestSync}
        ListHeaderComponent={
          <>
            <SyncStatusLine />
            <Row wrap role="radiogroup" aria-label={t('alerts.filter')}>
              <FilterChip
                label={t('common.all')}
                isSelected={selectedType === null}
                onPress={() => setSelectedType(null)}
              />
              {FILTER_TYPES.map((type) => (
                <FilterChip
                  key={type}
                  {...ALERT_TYPE_STYLES[type]}
                  label={t(`alertTypes.${type}`)}
                  isSelected={type === selectedType}
                  onPress={() => setSelectedType(type)}
                />
              ))}
            </Row>
          </>
        }
        ListFooterComponent={<NotificationsOffBanner />}
        ListEmptyComponent={
          <EmptyView
            picture="bell-check-outline"
            title={selectedType ? t('alerts.emptyFiltered') : t('alerts.empty')}
            message={t('alerts.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
