import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ActivityType, filterActivities } from '@ritumitra/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncStatusLine } from '../../../components/sync';
import {
  ActionButton,
  EmptyView,
  Row,
  ScreenFrame,
  ScrollContent,
  SegmentedTabs,
} from '../../../components/ui';
import { useAppSelector, useRecord, useRuntime } from '../../../hooks';
import type { FarmerTabRoutes } from '../../../navigation/routes';
import { selectPlots } from '../../../store';
import { NoPlotView } from '../../farms';
import { PlotFilter, TypeFilter, YearFilter } from '../components/ActivityFilters';
import { ActivityList } from '../components/ActivityList';
import { SpendingOverview } from '../components/SpendingOverview';
import { selectActivities } from '../store/activitySelectors';

type TrackerView = 'activities' | 'summary';

export function TrackerScreen({
  route,
  navigation,
}: BottomTabScreenProps<FarmerTabRoutes, 'Tracker'>) {
  const { t } = useTranslation();
  const { requestSync } = useRuntime();
  const hasPlots = useAppSelector((state) => selectPlots(state).length > 0);
  const plot = useRecord('plots', route.params?.plotId);

  if (hasPlots)
    return (
      <TrackerViews plotId={plot?.id} onPlotChange={(plotId) => navigation.setParams({ plotId })} />
    );
  return (
    <ScreenFrame title={t('tabs.tracker')} hasBackButton={false}>
      <ScrollContent onRefresh={requestSync}>
        <SyncStatusLine />
        <NoPlotView />
      </ScrollContent>
    </ScreenFrame>
  );
}

interface TrackerViewsProps {
  plotId: string | undefined;
  onPlotChange: (plotId: string | undefined) => void;
}

function TrackerViews({ plotId, onPlotChange }: TrackerViewsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestSync } = useRuntime();
  const [view, setView] = useState<TrackerView>('activities');
  const [type, setType] = useState<ActivityType>();
  const [year, setYear] = useState<number>();
  const activities = useAppSelector(selectActivities);
  const matchingActivities = useMemo(
    () => filterActivities(activities, { plotId, type, year }),
    [activities, plotId, type, year],
  );
  const hasActivities = activities.length > 0;
  const hasActiveFilter = plotId !== undefined || type !== undefined;

  function clearFilters(): void {
    onPlotChange(undefined);
    setType(undefined);
    setYear(undefined);
  }

  const header = (
    <>
      <SyncStatusLine />
      <SegmentedTabs<TrackerView>
        label={t('tabs.tracker')}
        options={[
          { value: 'activities', label: t('tracker.activities'), icon: 'format-list-bulleted' },
          { value: 'summary', label: t('tracker.summary'), icon: 'chart-bar' },
        ]}
        value={view}
        onChange={setView}
      />
      {(hasActiveFilter || (hasActivities && view === 'activities')) && (
        <Row wrap>
          <PlotFilter value={plotId} onChange={onPlotChange} />
          <TypeFilter value={type} onChange={setType} />
        </Row>
      )}
    </>
  );
  const emptyView = hasActivities ? (
    <EmptyView
      picture="magnify"
      title={t('tracker.noMatches')}
      action={{ label: t('tracker.clearFilters'), onPress: clearFilters }}
    />
  ) : (
    <EmptyView
      picture="notebook-edit"
      title={t('tracker.emptyTitle')}
      message={t('tracker.emptyMessage')}
    />
  );

  return (
    <ScreenFrame
      title={t('tabs.tracker')}
      hasBackButton={false}
      headerActions={hasActivities && <YearFilter value={year} onChange={setYear} />}
      footer={
        <ActionButton
          label={t('activity.add')}
          icon="plus"
          onPress={() => navigation.navigate('ActivityForm', { plotId, type })}
        />
      }
    >
      {view === 'activities' ? (
        <ActivityList activities={matchingActivities} header={header} emptyView={emptyView} />
      ) : (
        <ScrollContent onRefresh={requestSync}>
          {header}
          <SpendingOverview
            filter={{ plotId, type, year }}
            matchingActivities={matchingActivities}
          />
        </ScrollContent>
      )}
    </ScreenFrame>
  );
}
