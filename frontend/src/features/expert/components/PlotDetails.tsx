import { describeAlert, type PlotContext } from '@ritumitra/domain';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import {
  EmptyView,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeading,
  ThemedText,
} from '../../../components/ui';
import { useNow } from '../../../hooks';
import { useDateFormats, useLanguage } from '../../../i18n';
import { ALERT_TYPE_STYLES } from '../../alerts';
import { SensorGrid } from '../../station';
import { ACTIVITY_TYPE_STYLES, formatQuantity } from '../../tracker';
import { PlotSummary } from './PlotSummary';

export function PlotDetails({ plot }: { plot: PlotContext | null }) {
  const { t } = useTranslation();
  const { formatAge } = useDateFormats();
  const now = useNow();
  if (!plot) {
    return (
      <EmptyView
        picture="sprout-outline"
        title={t('expert.plot.missingTitle')}
        message={t('expert.plot.missingMessage')}
      />
    );
  }

  const { activities, alerts, station } = plot;
  const readingTime = station?.latestReading?.ts;
  return (
    <>
      <PlotSummary plot={plot} />
      <SectionHeading icon="notebook" title={t('expert.plot.activities')} />
      <RecentActivities activities={activities} />
      <SectionHeading icon="bell" title={t('expert.plot.alerts')} />
      <RecentAlerts alerts={alerts} />
      <SectionHeading
        icon="access-point"
        title={t('terms.station')}
        detail={readingTime && formatAge(readingTime, now)}
      />
      {station?.latestReading ? (
        <SensorGrid station={station} />
      ) : (
        <ThemedText color="secondary">{t('expert.plot.noReadings')}</ThemedText>
      )}
    </>
  );
}

function RecentActivities({ activities }: Pick<PlotContext, 'activities'>) {
  const { t } = useTranslation();
  const { formatDayMonth } = useDateFormats();
  if (activities.length === 0)
    return <ThemedText color="secondary">{t('expert.plot.noActivities')}</ThemedText>;
  return (
    <RowGroup>
      {activities.map((activity) => {
        const details = [
          formatDayMonth(activity.date),
          formatQuantity(activity, t),
          activity.notes,
        ];
        return (
          <ListRow
            key={activity.id}
            leading={<IconTile {...ACTIVITY_TYPE_STYLES[activity.type]} />}
            title={t(`activityTypes.${activity.type}`)}
            subtitle={compact(details).join(' · ')}
          />
        );
      })}
    </RowGroup>
  );
}

function RecentAlerts({ alerts }: Pick<PlotContext, 'alerts'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDayMonth } = useDateFormats();
  if (alerts.length === 0)
    return <ThemedText color="secondary">{t('expert.plot.noAlerts')}</ThemedText>;
  return (
    <RowGroup>
      {alerts.map((alert) => {
        const { title, summary } = describeAlert(alert, language);
        return (
          <ListRow
            key={alert.id}
            leading={<IconTile {...ALERT_TYPE_STYLES[alert.type]} />}
            title={title}
            subtitle={`${formatDayMonth(alert.date)} · ${summary}`}
          />
        );
      })}
    </RowGroup>
  );
}
