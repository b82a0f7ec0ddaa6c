import { getTaskActivityDefaults, getTaskDetails } from '@ritumitra/domain';
import { useAppSelector, useRecord, useToday } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import type { FarmerRoutes } from '../../../navigation/routes';
import { selectCrop } from '../../../store';
import type { ActivityDraft } from '../activityForm';
import { selectSuggestedPlot } from '../store/activitySelectors';

/** Returns what the form opens with, or undefined when its activity or every plot was deleted. */
export function useActivityDraft({
  activityId,
  taskId,
  plotId,
  type,
}: FarmerRoutes['ActivityForm'] = {}): ActivityDraft | undefined {
  const language = useLanguage();
  const today = useToday();
  const activity = useRecord('activities', activityId);
  const task = useRecord('tasks', taskId);
  const suggestedPlot = useAppSelector((state) => selectSuggestedPlot(state, today));
  const plot = useRecord('plots', task?.plotId ?? plotId) ?? suggestedPlot;
  const crop = useAppSelector((state) => selectCrop(state, plot?.cropId));

  if (activityId) return activity;
  if (!plot) return undefined;
  if (!task) return { plotId: plot.id, date: today, type };
  return getTaskActivityDefaults(task, getTaskDetails(task, plot, crop, language), plot, today);
}
