import {
  type CalendarTask,
  getMonth,
  type Plot,
  type TaskSchedule,
  type TaskWeek,
} from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { Panel, RowGroup, SectionHeading, ThemedText } from '../../../components/ui';
import { useDateFormats } from '../../../i18n';
import { CollapsibleSection } from './CollapsibleSection';
import { TaskRow } from './TaskRow';

export function TaskSections({ plot, schedule }: { plot: Plot; schedule: TaskSchedule }) {
  const { t } = useTranslation();
  const { overdueTasks, weeks, laterWeeks, pastStageTasks, earlierTasks } = schedule;
  const renderWeek = (week: TaskWeek) => (
    <WeekSection key={week.startDate} plot={plot} week={week} />
  );

  return (
    <>
      {overdueTasks.length > 0 && (
        <>
          <SectionHeading
            title={t('calendar.overdue')}
            icon="clock-alert"
            tone="danger"
            detail={t('calendar.taskCount', { count: overdueTasks.length })}
          />
          <TaskGroup plot={plot} tasks={overdueTasks} />
        </>
      )}
      {weeks.map(renderWeek)}
      <CollapsibleSection
        title={t('calendar.laterStages')}
        icon="calendar-arrow-right"
        taskCount={laterWeeks.flatMap((week) => week.tasks).length}
      >
        {laterWeeks.map(renderWeek)}
      </CollapsibleSection>
      {pastStageTasks.length > 0 && (
        <>
          <SectionHeading title={t('calendar.earlierInStage')} icon="history" />
          <TaskGroup plot={plot} tasks={pastStageTasks} />
        </>
      )}
      <CollapsibleSection
        title={t('calendar.earlierStages')}
        icon="history"
        taskCount={earlierTasks.length}
      >
        <TaskGroup plot={plot} tasks={earlierTasks} />
      </CollapsibleSection>
    </>
  );
}

function WeekSection({ plot, week }: { plot: Plot; week: TaskWeek }) {
  const { t } = useTranslation();
  const { formatDayMonth } = useDateFormats();
  const { weekOffset, startDate, endDate, tasks } = week;
  const isWithinMonth = getMonth(startDate) === getMonth(endDate);
  const startText = isWithinMonth ? new Date(startDate).getUTCDate() : formatDayMonth(startDate);
  const namedWeekTitles = [t('calendar.thisWeek'), t('calendar.nextWeek')];
  if (plot.status === 'harvested' && tasks.length === 0) return null;

  return (
    <>
      <SectionHeading
        title={namedWeekTitles[weekOffset] ?? t('calendar.inWeeks', { count: weekOffset })}
        icon={weekOffset === 0 ? 'calendar-today' : 'calendar-arrow-right'}
        detail={`${startText} – ${formatDayMonth(endDate)}`}
      />
      {tasks.length > 0 ? (
        <TaskGroup plot={plot} tasks={tasks} />
      ) : (
        <Panel>
          <ThemedText color="secondary">{t('calendar.emptyWeek')}</ThemedText>
        </Panel>
      )}
    </>
  );
}

function TaskGroup({ plot, tasks }: { plot: Plot; tasks: CalendarTask[] }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useDateFormats();
  return (
    <RowGroup>
      {tasks.map((task) => {
        const dateText = formatWeekdayDate(task.dueDate);
        const detail = task.source === 'user' ? `${dateText} · ${t('task.own')}` : dateText;
        return <TaskRow key={task.id} task={task} plot={plot} detail={detail} />;
      })}
    </RowGroup>
  );
}
