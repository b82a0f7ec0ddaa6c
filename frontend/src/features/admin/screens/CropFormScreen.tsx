import { cropSchema, localizedNameSchema } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { OptionField, SwitchField, useCropOptions, useSchemaForm } from '../../../components/forms';
import { useAppSelector } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { selectCrops } from '../../../store';
import { AdminForm } from '../components/AdminForm';
import { LocalizedTextField } from '../components/LocalizedTextField';
import { createSlug } from '../forms/createSlug';
import { createLocalizedInputSchema, toLocalizedInput } from '../forms/localizedInput';
import { catalogAdminApi } from '../store/catalogAdminApi';

const cropFormSchema = cropSchema.pick({ isTransplanted: true, hasRepeatedHarvests: true }).extend({
  names: createLocalizedInputSchema(localizedNameSchema),
  /** The crop whose stages and water use a new crop starts with. */
  sourceCropId: cropSchema.shape.id,
});

export function CropFormScreen({ navigation, route }: ScreenProps<'CropForm'>) {
  const crop = route.params?.crop;
  const { t } = useTranslation();
  const crops = useAppSelector(selectCrops);
  const cropOptions = useCropOptions(40);
  const [createCrop] = catalogAdminApi.useCreateCropMutation();
  const [patchCrop] = catalogAdminApi.usePatchCropMutation();
  const [savedCropId, setSavedCropId] = useState('');
  const form = useSchemaForm(cropFormSchema, {
    names: toLocalizedInput(crop?.names),
    isTransplanted: crop?.isTransplanted ?? false,
    hasRepeatedHarvests: crop?.hasRepeatedHarvests ?? false,
    sourceCropId: crop?.id,
  });
  const { control } = form;

  function saveCrop({ sourceCropId, ...fields }: z.output<typeof cropFormSchema>) {
    if (crop) return patchCrop({ ...fields, id: crop.id }).unwrap();
    const sourceCrop = crops.find(({ id }) => id === sourceCropId);
    return createCrop(
      cropSchema.parse({ ...sourceCrop, ...fields, id: createSlug(fields.names) }),
    ).unwrap();
  }

  return (
    <AdminForm
      title={crop ? t('admin.crop.edit') : t('admin.crop.add')}
      form={form}
      onSubmit={async (values) => setSavedCropId((await saveCrop(values)).id)}
      onSaved={() => navigation.popTo('CropDetail', { cropId: savedCropId })}
    >
      <LocalizedTextField
        control={control}
        name="names"
        icon="tag-outline"
        label={t('admin.name')}
      />
      {!crop && (
        <OptionField
          control={control}
          name="sourceCropId"
          icon="sprout"
          label={t('admin.crop.source')}
          hint={t('admin.crop.sourceHint')}
          options={cropOptions}
        />
      )}
      <SwitchField
        control={control}
        name="isTransplanted"
        icon="shovel"
        label={t('admin.crop.isTransplanted')}
      />
      <SwitchField
        control={control}
        name="hasRepeatedHarvests"
        icon="basket-outline"
        label={t('admin.crop.hasRepeatedHarvests')}
      />
    </AdminForm>
  );
}
