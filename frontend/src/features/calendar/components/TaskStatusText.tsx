import { type CalendarTask, countDaysBetween, getTaskStatus, type Plot } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { ThemedText } from '../../../components/ui';
import { useToday } from '../../../hooks';

interface TaskStatusTextProps {
  task: CalendarTask;
  plot: Plot;
  /** Follows the status, such as the due date. */
  detail: string;
}

export function TaskStatusText({ task, plot, detail }: TaskStatusTextProps) {
  const { t } = useTranslation();
  const today = useToday();
  const status = getTaskStatus(task, plot, today);
  const statusLabel = {
    done: t('common.done'),
    overdue: t('task.daysLate', { count: countDaysBetween(task.dueDate, today) }),
    due_today: t('time.today'),
    upcoming: null,
    inactive: null,
  }[status];

  return (
    <ThemedText size="label" color="secondary">
      {statusLabel && (
        <ThemedText size="label" bold color={status === 'overdue' ? 'danger' : 'primary'}>
          {statusLabel}
        </ThemedText>
      )}
      {statusLabel ? ` · ${detail}` : detail}
    </ThemedText>
  );
}
