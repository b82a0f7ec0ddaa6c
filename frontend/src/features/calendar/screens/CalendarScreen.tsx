import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { buildTaskSchedule, getCropProgress, type Plot } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncStatusLine } from '../../../components/sync';
import {
  ActionButton,
  ErrorView,
  HeaderChip,
  LoadingView,
  ScreenFrame,
  ScrollContent,
} from '../../../components/ui';
import { useAppSelector, usePlotLabels, useRecord, useRuntime, useToday } from '../../../hooks';
import type { FarmerTabRoutes } from '../../../navigation/routes';
import { cropsApi, selectCrop } from '../../../store';
import { NoPlotView } from '../../farms';
import { CropProgressPanel } from '../components/CropProgressPanel';
import { PlotSheet } from '../components/PlotSheet';
import { PlotStatusBanner } from '../components/PlotStatusBanner';
import { TaskSections } from '../components/TaskSections';
import { selectDefaultPlot } from '../store/plotSelectors';
import { selectTasksByPlotId } from '../store/taskSelectors';

export function CalendarScreen({
  route,
  navigation,
}: BottomTabScreenProps<FarmerTabRoutes, 'Calendar'>) {
  const { t } = useTranslation();
  const rootNavigation = useNavigation();
  const { requestSync } = useRuntime();
  const { getPlotLabel } = usePlotLabels();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const today = useToday();
  const defaultPlot = useAppSelector((state) => selectDefaultPlot(state, today));
  const plot = useRecord('plots', route.params?.plotId) ?? defaultPlot;

  return (
    <ScreenFrame
      title={t('tabs.calendar')}
      hasBackButton={false}
      headerActions={
        plot && (
          <HeaderChip
            label={t('terms.plot')}
            value={getPlotLabel(plot)}
            icon="sprout"
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
      footer={
        plot && (
          <ActionButton
            label={t('task.add')}
            icon="plus"
            variant="outlined"
            onPress={() => rootNavigation.navigate('TaskForm', { plotId: plot.id })}
          />
        )
      }
    >
      <ScrollContent key={plot?.id} onRefresh={requestSync}>
        <SyncStatusLine />
        {plot ? <PlotCalendar plot={plot} /> : <NoPlotView />}
      </ScrollContent>
      {isSheetOpen && (
        <PlotSheet
          selectedPlotId={plot?.id}
          onSelect={(plotId) => navigation.setParams({ plotId })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}

function PlotCalendar({ plot }: { plot: Plot }) {
  const today = useToday();
  const crop = useAppSelector((state) => selectCrop(state, plot.cropId));
  const tasks = useAppSelector(selectTasksByPlotId)[plot.id] ?? [];
  if (!crop) return <CatalogReloadView />;

  const progress = getCropProgress(plot, crop, today);
  return (
    <>
      <CropProgressPanel plot={plot} crop={crop} progress={progress} />
      <PlotStatusBanner plot={plot} phase={progress.phase} />
      <TaskSections plot={plot} schedule={buildTaskSchedule(tasks, plot, crop, today)} />
    </>
  );
}

/** A plot added on another phone can have a crop that is newer than the cached catalogue. */
function CatalogReloadView() {
  const { isFetching, error, refetch } = cropsApi.useGetCropsQuery();
  return isFetching ? <LoadingView /> : <ErrorView error={error} onRetry={refetch} />;
}
