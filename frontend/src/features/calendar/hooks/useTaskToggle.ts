import { useNavigation } from '@react-navigation/native';
import type { CalendarTask, Plot } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/ui';
import { useAction, useAppDispatch, useAppSelector } from '../../../hooks';
import { saveRecord } from '../../../store';
import { completeAlert } from '../../alerts';
import { selectActiveDoseAlert } from '../store/taskSelectors';
import { useTaskDetails } from './useTaskDetails';

/**
 * Returns the action that marks `task` done, or undoes that. A dose is logged as its alert logs
 * it. A harvest can close the plot, so it opens the activity form, which completes the task.
 */
export function useTaskToggle(task: CalendarTask, plot: Plot) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { template } = useTaskDetails(task, plot);
  const doseAlert = useAppSelector((state) => selectActiveDoseAlert(state, task));

  return useAction(async () => {
    if (task.done) {
      await dispatch(saveRecord('tasks', { ...task, done: false }));
    } else if (doseAlert) {
      await dispatch(completeAlert(doseAlert));
      showToast(t('alerts.activityLogged'));
    } else if (template?.activityType === 'harvesting' && plot.status === 'active') {
      navigation.navigate('ActivityForm', { taskId: task.id });
    } else {
      await dispatch(saveRecord('tasks', { ...task, done: true }));
    }
  });
}
