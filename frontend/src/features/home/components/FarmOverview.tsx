import { useNavigation } from '@react-navigation/native';
import { formatNumber } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { SyncStatusLine } from '../../../components/sync';
import { MetricTile, Row, ScrollContent } from '../../../components/ui';
import { useAppSelector } from '../../../hooks';
import { selectUnreadAlerts } from '../../alerts';
import { TodayTasks } from '../../calendar';
import { useFarmAdvice } from '../../irrigation';
import { NotificationPrompt } from '../../notifications';
import { StationTile } from '../../station';
import { useFarmWeather, WeatherSummaryCard } from '../../weather';
import { NewestAlerts } from './NewestAlerts';
import { WateringOverview } from './WateringOverview';

export function FarmOverview({ farmId }: { farmId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, query, refreshAdvice } = useFarmAdvice(farmId);
  const weatherResult = useFarmWeather(farmId);
  const unreadCount = useAppSelector((state) => selectUnreadAlerts(state).length);

  return (
    <ScrollContent onRefresh={() => Promise.all([refreshAdvice(), weatherResult.refresh()])}>
      <SyncStatusLine updatedAt={query.currentData?.calculatedAt} />
      <WateringOverview items={items} query={query} />
      <WeatherSummaryCard result={weatherResult} />
      <Row wrap>
        <MetricTile
          tone={unreadCount > 0 ? 'caution' : undefined}
          icon={unreadCount > 0 ? 'bell-ring' : 'bell-outline'}
          label={t('alerts.title')}
          value={formatNumber(unreadCount)}
          unit={t('home.unread')}
          onPress={() => navigation.navigate('AlertList')}
        />
        <StationTile farmId={farmId} />
      </Row>
      {items.length > 0 && (
        <>
          <TodayTasks farmId={farmId} />
          <NotificationPrompt />
        </>
      )}
      <NewestAlerts />
    </ScrollContent>
  );
}
