import { useNavigation } from '@react-navigation/native';
import { type CalendarTask, describeNutrientDose, type Plot } from '@ritumitra/domain';
import { StyleSheet } from 'react-native';
import { WriteStatusTag } from '../../../components/sync';
import {
  ErrorBanner,
  Icon,
  IconTile,
  ListRow,
  ThemedText,
  Touchable,
} from '../../../components/ui';
import { useLanguage } from '../../../i18n';
import { useDoseDelayText } from '../hooks/useDoseDelayText';
import { useTaskDetails } from '../hooks/useTaskDetails';
import { useTaskToggle } from '../hooks/useTaskToggle';
import { getTaskStyle } from '../taskStyles';
import { TaskStatusText } from './TaskStatusText';

interface TaskRowProps {
  task: CalendarTask;
  plot: Plot;
  detail: string;
}

export function TaskRow({ task, plot, detail }: TaskRowProps) {
  const navigation = useNavigation();
  const language = useLanguage();
  const { title, template, dose } = useTaskDetails(task, plot);
  const toggle = useTaskToggle(task, plot);
  const delayText = useDoseDelayText(task);
  const productTitles = dose ? describeNutrientDose(dose, language).productTitles : [];
  const doseTexts = delayText ? [delayText] : productTitles;

  return (
    <>
      <ListRow
        title={title}
        titleColor={task.done ? 'secondary' : 'text'}
        leading={<IconTile {...getTaskStyle(template)} />}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        trailing={
          <Touchable
            role="checkbox"
            aria-label={title}
            aria-checked={task.done}
            onPress={() => toggle.run()}
            style={styles.checkbox}
          >
            <Icon
              name={task.done ? 'check-circle' : 'circle-outline'}
              color={task.done ? 'primary' : 'secondary'}
              size={28}
            />
          </Touchable>
        }
      >
        <TaskStatusText task={task} plot={plot} detail={detail} />
        {!task.done &&
          doseTexts.map((doseText) => (
            <ThemedText key={doseText} size="label" color={delayText ? 'caution' : 'nutrition'}>
              {doseText}
            </ThemedText>
          ))}
        <WriteStatusTag recordId={task.id} />
      </ListRow>
      <ErrorBanner error={toggle.error} />
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: { alignItems: 'flex-end', justifyContent: 'center' },
});
