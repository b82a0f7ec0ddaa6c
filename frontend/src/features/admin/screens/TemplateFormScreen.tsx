import {
  type ActivityType,
  activityTypeSchema,
  type CropStage,
  localizedNameSchema,
  TASK_CATEGORIES,
  type TaskCategory,
  taskTemplateSchema,
} from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createNumberInputSchema,
  NumberField,
  OptionField,
  PickerField,
  SwitchField,
  useSchemaForm,
} from '../../../components/forms';
import { ConfirmedAction, ThemedText } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { createUuid } from '../../../services/createUuid';
import { TASK_CATEGORY_STYLES } from '../../calendar';
import { AdminForm } from '../components/AdminForm';
import { LocalizedTextField } from '../components/LocalizedTextField';
import { StageHero } from '../components/StageHero';
import { createLocalizedInputSchema, toLocalizedInput } from '../forms/localizedInput';
import { useGuidanceOptions } from '../hooks/useGuidanceOptions';
import { catalogAdminApi } from '../store/catalogAdminApi';

const DEFAULT_ACTIVITY_TYPES: Record<TaskCategory, ActivityType> = {
  sowing: 'sowing',
  intercultural: 'other',
  nutrient: 'fertilising',
  irrigation: 'irrigation',
  disease: 'other',
  pest: 'other',
  harvest: 'harvesting',
};

/** The form asks for the day since sowing, which is what the calendar shows. */
function createTemplateFormSchema({ startDay, endDay }: CropStage) {
  return taskTemplateSchema
    .omit({ stageDayOffset: true })
    .extend({
      titles: createLocalizedInputSchema(localizedNameSchema),
      cropDay: createNumberInputSchema(z.int().min(startDay).max(endDay)),
    })
    .transform(({ cropDay, ...fields }) => ({ ...fields, stageDayOffset: cropDay - startDay }));
}

export function TemplateFormScreen({ navigation, route }: ScreenProps<'TemplateForm'>) {
  const { crop, stage, template } = route.params;
  const { t } = useTranslation();
  const [saveTemplate] = catalogAdminApi.useSaveTemplateMutation();
  const [deleteTemplate, deletion] = catalogAdminApi.useDeleteTemplateMutation();
  const guidanceOptions = useGuidanceOptions(crop.id);
  const form = useSchemaForm(createTemplateFormSchema(stage), {
    id: createUuid(),
    cropId: crop.id,
    stageKey: stage.key,
    category: 'intercultural',
    activityType: 'other',
    guidanceId: null,
    appliesStageDose: false,
    ...template,
    titles: toLocalizedInput(template?.titles),
    cropDay: String(stage.startDay + (template?.stageDayOffset ?? 0)),
  });
  const { control } = form;
  const hasStageDose = crop.rules.some(
    ({ type, stageKey }) => type === 'nutrition' && stageKey === stage.key,
  );

  return (
    <AdminForm
      title={template ? t('admin.template.edit') : t('admin.template.add')}
      form={form}
      isDeleting={deletion.isLoading || deletion.isSuccess}
      submitLabel={t('admin.content.publish')}
      onSubmit={(values) => saveTemplate(values).unwrap()}
    >
      <StageHero crop={crop} stageKey={stage.key}>
        <ThemedText size="label">{t('admin.template.reach')}</ThemedText>
      </StageHero>
      <LocalizedTextField
        control={control}
        name="titles"
        icon="format-title"
        label={t('admin.content.title')}
      />
      <NumberField
        control={control}
        name="cropDay"
        inputMode="numeric"
        icon="calendar"
        label={t('admin.template.cropDay')}
      />
      <OptionField
        control={control}
        name="category"
        icon="shape-outline"
        label={t('admin.template.category')}
        onSelect={(category) => form.setValue('activityType', DEFAULT_ACTIVITY_TYPES[category])}
        options={TASK_CATEGORIES.map((value) => ({
          value,
          label: t(`taskCategories.${value}`),
          icon: TASK_CATEGORY_STYLES[value].icon,
        }))}
      />
      <PickerField
        control={control}
        name="activityType"
        icon="notebook-outline"
        label={t('admin.template.activityType')}
        options={activityTypeSchema.options.map((value) => ({
          value,
          label: t(`activityTypes.${value}`),
        }))}
      />
      <PickerField
        control={control}
        name="guidanceId"
        icon="book-open-variant"
        label={t('admin.content.kinds.guidance')}
        options={guidanceOptions}
      />
      {hasStageDose && (
        <SwitchField
          control={control}
          name="appliesStageDose"
          icon="sack"
          label={t('admin.template.appliesStageDose')}
        />
      )}
      {template && (
        <ConfirmedAction
          label={t('task.delete')}
          message={t('admin.template.reach')}
          action={() => deleteTemplate(template.id).unwrap()}
          onDone={() => navigation.goBack()}
        />
      )}
    </AdminForm>
  );
}
