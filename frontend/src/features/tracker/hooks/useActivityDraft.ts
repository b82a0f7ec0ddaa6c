import { getTaskActivityDefaults, getTaskDetails } from '@ritumitra/domain';
import { useAppSelector, useRecord, useToday } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import type { FarmerRoutes } from '../../../navigation/routes';
import { selectCrop } from '../../../store';
import type { ActivityDraft } from '../activityForm';
import { selectDoseActivity, selectSuggestedPlot } from '../store/activitySelectors';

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
  const doseActivity = useAppSelector((state) => task && selectDoseActivity(state, task));
  const suggestedPlot = useAppSelector((state) => selectSuggestedPlot(state, today));
  // A refused activity outlives its deleted plot, and is offered on another.
  const plot = useRecord('plots', activity?.plotId ?? task?.plotId ?? plotId) ?? suggestedPlot;
  const crop = useAppSelector((state) => selectCrop(state, plot?.cropId));

  if (!plot) return undefined;
  if (activityId) return activity && { ...activity, plotId: plot.id };
  if (doseActivity) return doseActivity;
  if (!task) return { plotId: plot.id, date: today, type };
  return getTaskActivityDefaults(task, getTaskDetails(task, plot, crop, language), plot, today);
}
