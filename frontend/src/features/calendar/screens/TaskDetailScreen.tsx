import { useNavigation } from '@react-navigation/native';
import type { CalendarTask, Plot } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { DeletedRecordScreen, WriteStatusTag } from '../../../components/sync';
import {
  ActionButton,
  Column,
  CropIllustration,
  ErrorBanner,
  Icon,
  Panel,
  Row,
  ScreenFrame,
  ScrollContent,
  Separator,
  StatusBanner,
  ThemedText,
} from '../../../components/ui';
import { usePlotLabels, useRecord } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { FallbackLanguageTag } from '../../content';
import { DeleteEntryButton } from '../components/DeleteEntryButton';
import { DosePanel } from '../components/DosePanel';
import { TaskGuidance } from '../components/TaskGuidance';
import { TaskStatusText } from '../components/TaskStatusText';
import { useDoseDelayText } from '../hooks/useDoseDelayText';
import { useTaskDetails } from '../hooks/useTaskDetails';
import { useTaskToggle } from '../hooks/useTaskToggle';
import { getTaskStyle } from '../taskStyles';

interface PlotTaskProps {
  task: CalendarTask;
  plot: Plot;
}

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>) {
  const { t } = useTranslation();
  const task = useRecord('tasks', route.params.taskId);
  const plot = useRecord('plots', task?.plotId);
  if (!task || task.isSuperseded || !plot) return <DeletedRecordScreen title={t('task.title')} />;

  return (
    <ScreenFrame title={t('task.title')} footer={<CompletionActions task={task} plot={plot} />}>
      <ScrollContent>
        <TaskOverview task={task} plot={plot} />
        <SecondaryActions task={task} />
      </ScrollContent>
    </ScreenFrame>
  );
}

function TaskOverview({ task, plot }: PlotTaskProps) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useDateFormats();
  const { getPlotLabel } = usePlotLabels();
  const { title, isTitleFallback, template, dose } = useTaskDetails(task, plot);
  const delayText = useDoseDelayText(task);
  const { icon, tone } = getTaskStyle(template);
  const { guidanceId } = template ?? task;
  const uncategorizedLabel = task.source === 'user' ? t('task.own') : t('task.title');

  return (
    <>
      <Panel tone={tone}>
        <Row>
          <Icon name={icon} color={tone} size={24} />
          <ThemedText bold color={tone}>
            {template ? t(`taskCategories.${template.category}`) : uncategorizedLabel}
          </ThemedText>
        </Row>
        <ThemedText size="heading" bold role="heading" aria-level={2}>
          {title}
        </ThemedText>
        {isTitleFallback && <FallbackLanguageTag />}
        <Separator tone={tone} />
        <Row gap="md">
          <CropIllustration cropId={plot.cropId} size={40} />
          <Column fill>
            <ThemedText bold>{getPlotLabel(plot)}</ThemedText>
            <TaskStatusText task={task} plot={plot} detail={formatWeekdayDate(task.dueDate)} />
            <WriteStatusTag recordId={task.id} />
          </Column>
          {task.done && <Icon name="check-circle" color="primary" size={32} />}
        </Row>
      </Panel>
      {delayText !== null && <StatusBanner icon="weather-pouring" message={delayText} />}
      {dose && <DosePanel dose={dose} />}
      {guidanceId && <TaskGuidance cropId={plot.cropId} guidanceId={guidanceId} />}
    </>
  );
}

function SecondaryActions({ task }: { task: CalendarTask }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: taskId, plotId } = task;

  if (task.source === 'template') {
    return (
      <ActionButton
        label={t('terms.askExpert')}
        icon="account-question"
        variant="text"
        onPress={() => navigation.navigate('QuestionForm', { plotId })}
      />
    );
  }
  return (
    <>
      <ActionButton
        label={t('task.edit')}
        icon="pencil"
        variant="outlined"
        onPress={() => navigation.navigate('TaskForm', { plotId, taskId })}
      />
      <DeleteEntryButton
        entity="tasks"
        recordId={taskId}
        label={t('task.delete')}
        dialogTitle={t('task.deleteTitle')}
        dialogMessage={task.title}
      />
    </>
  );
}

function CompletionActions({ task, plot }: PlotTaskProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toggle = useTaskToggle(task, plot);

  return (
    <>
      <ErrorBanner error={toggle.error} />
      <Row wrap>
        <ActionButton
          fill
          label={task.done ? t('task.markNotDone') : t('common.done')}
          icon={task.done ? 'undo' : 'check-bold'}
          variant="outlined"
          onPress={toggle.run}
        />
        <ActionButton
          fill
          label={t('task.logActivity')}
          icon="notebook-plus"
          variant={task.done ? 'outlined' : 'filled'}
          onPress={() => navigation.navigate('ActivityForm', { taskId: task.id })}
        />
      </Row>
    </>
  );
}
