import { useNavigation } from '@react-navigation/native';
import type { OutboxEntry } from '../../../store';

/** Returns a function that opens the form of `entry`'s record, or undefined when it has no form. */
export function useEntryCorrection({ localChange }: OutboxEntry): (() => void) | undefined {
  const navigation = useNavigation();
  if (localChange.type !== 'put') return undefined;

  const { record } = localChange;
  if ('lat' in record) return () => navigation.navigate('FarmForm', { farmId: record.id });
  if ('sowingDate' in record)
    return () => navigation.navigate('PlotForm', { farmId: record.farmId, plotId: record.id });
  if ('cost' in record) return () => navigation.navigate('ActivityForm', { activityId: record.id });
  if ('photos' in record)
    return () => navigation.navigate('QuestionForm', { questionId: record.id });
  if ('dueDate' in record && record.source === 'user') {
    return () => navigation.navigate('TaskForm', { plotId: record.plotId, taskId: record.id });
  }
  return undefined;
}
