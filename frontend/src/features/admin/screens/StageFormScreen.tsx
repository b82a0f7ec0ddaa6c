import {
  getStageDayCount,
  localizedNameSchema,
  localizeText,
  STAGE_ILLUSTRATIONS,
  stageInputSchema,
} from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createNumberInputSchema,
  NumberField,
  OptionField,
  PickerField,
  useSchemaForm,
} from '../../../components/forms';
import { Illustration } from '../../../components/ui';
import { useLanguage } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { createUuid } from '../../../services/createUuid';
import { AdminForm } from '../components/AdminForm';
import { LocalizedTextField } from '../components/LocalizedTextField';
import { createLocalizedInputSchema, toLocalizedInput } from '../forms/localizedInput';
import { catalogAdminApi } from '../store/catalogAdminApi';

const stageFormSchema = stageInputSchema.extend({
  names: createLocalizedInputSchema(localizedNameSchema),
  dayCount: createNumberInputSchema(stageInputSchema.shape.dayCount),
});

export function StageFormScreen({ route }: ScreenProps<'StageForm'>) {
  const { crop, stage } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const [saveStage] = catalogAdminApi.useSaveStageMutation();
  const [key] = useState(() => stage?.key ?? createUuid());
  const otherStages = crop.stages.filter((other) => other.key !== key);
  const form = useSchemaForm(stageFormSchema, {
    names: toLocalizedInput(stage?.names),
    illustration: stage?.illustration ?? 'growth',
    dayCount: stage ? String(getStageDayCount(stage)) : '',
    index: stage ? crop.stages.findIndex((other) => other.key === key) : otherStages.length,
  });
  const { control } = form;

  return (
    <AdminForm
      title={stage ? t('admin.stage.edit') : t('admin.stage.add')}
      form={form}
      onSubmit={(fields) => saveStage({ ...fields, cropId: crop.id, key }).unwrap()}
    >
      <LocalizedTextField
        control={control}
        name="names"
        icon="tag-outline"
        label={t('admin.name')}
      />
      <NumberField
        control={control}
        name="dayCount"
        inputMode="numeric"
        icon="calendar-range"
        label={t('admin.stage.length')}
        hint={t('admin.stage.lengthHint')}
      />
      <PickerField
        control={control}
        name="index"
        icon="sort-numeric-ascending"
        label={t('admin.stage.previous')}
        options={[
          { value: 0, label: t('admin.none') },
          ...otherStages.map(({ names }, index) => ({
            value: index + 1,
            label: localizeText(names, language),
          })),
        ]}
      />
      <OptionField
        control={control}
        name="illustration"
        icon="image-outline"
        label={t('admin.stage.picture')}
        options={STAGE_ILLUSTRATIONS.map((value) => ({
          value,
          label: t(`admin.stage.pictures.${value}`),
          picture: <Illustration name={`stage-${value}`} />,
        }))}
      />
    </AdminForm>
  );
}
