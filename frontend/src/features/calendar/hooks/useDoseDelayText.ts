import { type CalendarTask, describeAlert } from '@ritumitra/domain';
import { useAppSelector } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import { selectActiveDoseAlert } from '../store/taskSelectors';

/** Returns the title of the alert that delays the dose of `task` until after heavy rain, or null. */
export function useDoseDelayText(task: CalendarTask): string | null {
  const language = useLanguage();
  const alert = useAppSelector((state) => selectActiveDoseAlert(state, task));
  if (alert?.calculationInputs.kind !== 'nutrition') return null;
  return alert.calculationInputs.isHeavyRainAhead ? describeAlert(alert, language).title : null;
}
