import { type Activity, type IsoDate, sumCostPaise } from '@ritumitra/domain';
import groupBy from 'lodash/groupBy';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  ErrorBanner,
  IconAction,
  ListContent,
  Panel,
  Row,
  SectionHeading,
  ThemedText,
} from '../../../components/ui';
import { useRuntime } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { formatPaise } from '../activityFormats';
import { useCsvExport } from '../hooks/useCsvExport';
import { ActivityRow } from './ActivityRow';

interface MonthTotal {
  startDate: IsoDate;
  totalPaise: number;
}

interface ActivityListProps {
  /** Newest first. */
  activities: Activity[];
  header: ReactNode;
  emptyView: ReactElement;
}

export function ActivityList({ activities, header, emptyView }: ActivityListProps) {
  const { requestSync } = useRuntime();
  const { formatMonthYear } = useDateFormats();
  const items = useMemo(() => insertMonthTotals(activities), [activities]);

  return (
    <ListContent
      data={items}
      keyExtractor={(item) => ('id' in item ? item.id : item.startDate)}
      renderItem={({ item }) =>
        'id' in item ? (
          <ActivityRow activity={item} />
        ) : (
          <SectionHeading
            title={formatMonthYear(item.startDate)}
            icon="calendar-month"
            detail={formatPaise(item.totalPaise)}
          />
        )
      }
      ListHeaderComponent={
        <>
          {header}
          {activities.length > 0 && <ListTotal activities={activities} />}
        </>
      }
      ListEmptyComponent={emptyView}
      onRefresh={requestSync}
    />
  );
}

function ListTotal({ activities }: { activities: Activity[] }) {
  const { t } = useTranslation();
  const csvExport = useCsvExport(activities);
  return (
    <Panel tone="primary">
      <Row>
        <Column fill>
          <ThemedText size="label" bold color="primary">
            {t('tracker.entryCount', { count: activities.length })}
          </ThemedText>
          <ThemedText size="heading" bold>
            {formatPaise(sumCostPaise(activities))}
          </ThemedText>
        </Column>
        <IconAction
          icon="share-variant"
          color="primary"
          label={t('tracker.export')}
          disabled={csvExport.isRunning}
          onPress={csvExport.run}
        />
      </Row>
      <ErrorBanner error={csvExport.error} />
    </Panel>
  );
}

function insertMonthTotals(activities: Activity[]): (MonthTotal | Activity)[] {
  const activitiesByMonth = groupBy(activities, ({ date }) => `${date.slice(0, 7)}-01`);
  return Object.entries(activitiesByMonth).flatMap(([startDate, monthActivities]) => [
    { startDate, totalPaise: sumCostPaise(monthActivities) },
    ...monthActivities,
  ]);
}
