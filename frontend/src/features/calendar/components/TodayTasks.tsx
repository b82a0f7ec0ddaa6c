import { useNavigation } from '@react-navigation/native';
import { isTaskForToday } from '@ritumitra/domain';
import orderBy from 'lodash/orderBy';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup, SectionHeading } from '../../../components/ui';
import { useAppSelector, usePlotLabels, useToday } from '../../../hooks';
import { selectFarmPlots } from '../../../store';
import { selectTasksByPlotId } from '../store/taskSelectors';
import { CollapsibleSection } from './CollapsibleSection';
import { TaskRow } from './TaskRow';

const VISIBLE_ROW_COUNT = 4;

/** The tasks of a farm that are due today, followed by the overdue ones. */
export function TodayTasks({ farmId }: { farmId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { getPlotLabel } = usePlotLabels();
  const plots = useAppSelector((state) => selectFarmPlots(state, farmId));
  const tasksByPlotId = useAppSelector(selectTasksByPlotId);
  if (plots.length === 0) return null;

  const entries = plots.flatMap((plot) =>
    (tasksByPlotId[plot.id] ?? [])
      .filter((task) => isTaskForToday(task, plot, today))
      .map((task) => ({ task, plot })),
  );
  const remainingCount = entries.filter(({ task }) => !task.done).length;
  const rows = orderBy(entries, ['task.dueDate', 'task.id'], ['desc', 'asc']).map(
    ({ task, plot }) => (
      <TaskRow key={task.id} task={task} plot={plot} detail={getPlotLabel(plot)} />
    ),
  );
  const overflowRows = rows.slice(VISIBLE_ROW_COUNT);

  return (
    <>
      <SectionHeading
        title={t('todayTasks.title')}
        icon="calendar-check"
        detail={
          remainingCount > 0 ? t('todayTasks.remaining', { count: remainingCount }) : undefined
        }
      />
      <RowGroup>
        {rows.slice(0, VISIBLE_ROW_COUNT)}
        {rows.length === 0 && (
          <ListRow
            title={t('todayTasks.empty')}
            subtitle={t('todayTasks.openCalendar')}
            leading={<IconTile icon="check-all" />}
            onPress={() =>
              navigation.navigate('FarmerTabs', {
                screen: 'Calendar',
                params: { plotId: plots[0]?.id },
              })
            }
          />
        )}
      </RowGroup>
      <CollapsibleSection
        title={t('todayTasks.more')}
        icon="format-list-checks"
        taskCount={overflowRows.length}
      >
        <RowGroup>{overflowRows}</RowGroup>
      </CollapsibleSection>
    </>
  );
}
