import { type CalendarTask, getTaskStageKey, taskInputSchema } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { DateField, FormScreen, InputField, useSchemaForm } from '../../../components/forms';
import { DeletedRecordScreen } from '../../../components/sync';
import { Panel, Row, useToast } from '../../../components/ui';
import { useAppDispatch, useAppSelector, useRecord, useToday } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { createUuid } from '../../../services/createUuid';
import { saveRecord, selectCrop } from '../../../store';
import { PlotDescription } from '../components/PlotDescription';

const taskFormSchema = taskInputSchema.pick({ title: true, dueDate: true });

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>) {
  const { plotId, taskId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const today = useToday();
  const task = useRecord('tasks', taskId);
  const plot = useRecord('plots', plotId);
  const crop = useAppSelector((state) => selectCrop(state, plot?.cropId));
  const form = useSchemaForm(taskFormSchema, {
    title: task?.title ?? '',
    dueDate: task?.dueDate ?? today,
  });
  const screenTitle = taskId ? t('task.edit') : t('task.add');
  if (!plot || (taskId && !task)) return <DeletedRecordScreen title={screenTitle} />;

  const saveTask = async ({ title, dueDate }: Pick<CalendarTask, 'title' | 'dueDate'>) => {
    await dispatch(
      saveRecord('tasks', {
        id: createUuid(),
        plotId,
        source: 'user',
        templateId: null,
        guidanceId: null,
        done: false,
        isSuperseded: false,
        updatedAt: new Date().toISOString(),
        revision: 0,
        ...task,
        title,
        dueDate,
        stageKey: crop ? getTaskStageKey(crop, plot.sowingDate, dueDate) : '',
      }),
    );
    showToast(t('common.saved'));
  };

  return (
    <FormScreen title={screenTitle} form={form} submitLabel={t('task.save')} onSubmit={saveTask}>
      <Panel tone="primary">
        <Row>
          <PlotDescription plot={plot} />
        </Row>
      </Panel>
      <InputField
        control={form.control}
        name="title"
        label={t('task.titleLabel')}
        hint={t('task.titleHint')}
        icon="clipboard-text"
      />
      <DateField control={form.control} name="dueDate" label={t('terms.date')} icon="calendar" />
    </FormScreen>
  );
}
