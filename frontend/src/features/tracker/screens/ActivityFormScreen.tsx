import { closesPlot, findDueDoseTask } from '@ritumitra/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  FormScreen,
  InputField,
  NumberField,
  useSchemaForm,
} from '../../../components/forms';
import { DeletedRecordScreen } from '../../../components/sync';
import { StatusBanner, useToast } from '../../../components/ui';
import { useAppDispatch, useAppSelector, useRecord, useToday } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { createUuid } from '../../../services/createUuid';
import { saveRecord, selectCrop } from '../../../store';
import { completeTask, DeleteEntryButton, selectTasksByPlotId } from '../../calendar';
import {
  type ActivityDraft,
  type ActivityFormOutput,
  activityFormSchema,
  toActivityFormInput,
} from '../activityForm';
import { LastPickingField, QuantityField, TypeField } from '../components/ActivityFields';
import { PlotField } from '../components/PlotField';
import { useActivityDraft } from '../hooks/useActivityDraft';
import { revertHarvest } from '../store/activityThunks';

export function ActivityFormScreen({ route: { params } }: ScreenProps<'ActivityForm'>) {
  const { t } = useTranslation();
  const draft = useActivityDraft(params);
  const title = (params?.activityId ?? draft?.id) ? t('activity.edit') : t('activity.add');
  if (!draft) return <DeletedRecordScreen title={title} />;
  return <ActivityEditor title={title} draft={draft} taskId={params?.taskId} />;
}

interface ActivityEditorProps {
  title: string;
  draft: ActivityDraft;
  /** The task that saving completes. */
  taskId: string | undefined;
}

function ActivityEditor({ title, draft, taskId }: ActivityEditorProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const today = useToday();
  // Fixed for the form's lifetime, so that a second attempt after a failure adds no second record.
  const [id] = useState(() => draft.id ?? createUuid());
  const storedActivity = useRecord('activities', draft.id);
  const task = useRecord('tasks', taskId);

  const form = useSchemaForm(activityFormSchema, toActivityFormInput(draft));
  const { control } = form;
  const [plotId, type, date, isLastPicking] = useWatch({
    control,
    name: ['plotId', 'type', 'date', 'isFinalHarvest'],
  });
  const plot = useRecord('plots', plotId);
  const crop = useAppSelector((state) => selectCrop(state, plot?.cropId));
  const plotTasks = useAppSelector(selectTasksByPlotId)[plotId] ?? [];
  const isRepeatedHarvest = type === 'harvesting' && crop?.hasRepeatedHarvests;
  const isFinalHarvest = isRepeatedHarvest ? isLastPicking : true;
  if (!plot) return <DeletedRecordScreen title={title} />;

  const dueDoseTask =
    crop && !task && !storedActivity
      ? findDueDoseTask({ type, date }, plotTasks, plot, crop)
      : undefined;

  async function revertStoredHarvest(): Promise<void> {
    const isReopened = storedActivity && (await dispatch(revertHarvest(storedActivity)));
    if (isReopened) showToast(t('activity.plotReopened'));
  }

  async function saveActivity(values: ActivityFormOutput): Promise<void> {
    const version = { updatedAt: new Date().toISOString(), revision: draft.revision ?? 0 };
    await dispatch(saveRecord('activities', { ...values, ...version, id, isFinalHarvest }));
    if (task?.plotId === values.plotId && !task.done) await dispatch(completeTask(task));
    if (dueDoseTask) await dispatch(completeTask(dueDoseTask));
    showToast(t('common.saved'));
    await revertStoredHarvest();
  }

  return (
    <FormScreen title={title} form={form} submitLabel={t('activity.save')} onSubmit={saveActivity}>
      <PlotField form={form} plot={plot} />
      <TypeField form={form} />
      {isRepeatedHarvest && <LastPickingField form={form} />}
      {plot.status === 'active' && closesPlot({ plotId, type, isFinalHarvest }, storedActivity) && (
        <StatusBanner icon="lock-outline" message={t('activity.closesPlot')} />
      )}
      {dueDoseTask && (
        <StatusBanner
          tone="nutrition"
          icon="calendar-check"
          message={t('activity.completesDoseTask')}
        />
      )}
      <NumberField
        control={control}
        name="cost"
        label={t('activity.cost')}
        icon="wallet"
        placeholder={t('activity.optional')}
      />
      <DateField
        control={control}
        name="date"
        label={t('terms.date')}
        icon="calendar"
        maxDate={today}
      />
      <QuantityField form={form} plot={plot} />
      <InputField
        control={control}
        name="notes"
        label={t('activity.notes')}
        icon="note-text"
        placeholder={t('activity.optional')}
        multiline
      />
      {storedActivity && (
        <DeleteEntryButton
          entity="activities"
          recordId={id}
          label={t('activity.delete')}
          dialogTitle={t('activity.deleteTitle')}
          dialogMessage={t('activity.deleteMessage')}
          onDeleted={revertStoredHarvest}
        />
      )}
    </FormScreen>
  );
}
