import { type CalendarTask, getTaskDetails, type Plot, type TaskDetails } from '@ritumitra/domain';
import { useAppSelector } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import { selectCrop } from '../../../store';

export function useTaskDetails(task: CalendarTask, plot: Plot): TaskDetails {
  const crop = useAppSelector((state) => selectCrop(state, plot.cropId));
  return getTaskDetails(task, plot, crop, useLanguage());
}
