import { cropWaterUseSchema, localizeText } from '@ritumitra/domain';
import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import {
  createNumberInputSchema,
  LabeledField,
  NumberField,
  SwitchField,
  useSchemaForm,
} from '../../../components/forms';
import { CropIllustration, HeroPanel } from '../../../components/ui';
import { useLanguage } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { AdminForm } from '../components/AdminForm';
import { FieldRow } from '../components/FieldRow';
import { catalogAdminApi } from '../store/catalogAdminApi';

const waterUseFormSchema = cropWaterUseSchema.extend(
  mapValues(cropWaterUseSchema.omit({ isPonded: true }).shape, createNumberInputSchema),
);

export function WaterUseFormScreen({ route }: ScreenProps<'WaterUseForm'>) {
  const { crop } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const [patchCrop] = catalogAdminApi.usePatchCropMutation();
  const form = useSchemaForm(waterUseFormSchema, {
    ...mapValues(crop.waterUse, String),
    isPonded: crop.waterUse.isPonded,
  });
  const { control } = form;

  return (
    <AdminForm
      title={t('admin.waterUse.title')}
      form={form}
      onSubmit={(waterUse) => patchCrop({ id: crop.id, waterUse }).unwrap()}
    >
      <HeroPanel
        picture={<CropIllustration cropId={crop.id} size={56} />}
        title={localizeText(crop.names, language)}
        subtitle={t('admin.waterUse.hint')}
      />
      <LabeledField icon="chart-bell-curve" label={t('admin.waterUse.coefficients')}>
        <FieldRow>
          <NumberField control={control} name="kcInitial" label={t('admin.waterUse.initial')} />
          <NumberField control={control} name="kcMid" label={t('admin.waterUse.mid')} />
          <NumberField control={control} name="kcEnd" label={t('admin.waterUse.late')} />
        </FieldRow>
      </LabeledField>
      <LabeledField icon="calendar-range" label={t('admin.waterUse.periods')}>
        <FieldRow>
          <NumberField control={control} name="initialDays" label={t('admin.waterUse.initial')} />
          <NumberField
            control={control}
            name="developmentDays"
            label={t('admin.waterUse.development')}
          />
        </FieldRow>
        <FieldRow>
          <NumberField control={control} name="midDays" label={t('admin.waterUse.mid')} />
          <NumberField control={control} name="lateDays" label={t('admin.waterUse.late')} />
        </FieldRow>
      </LabeledField>
      <NumberField
        control={control}
        name="maxRootDepthM"
        icon="arrow-expand-down"
        label={t('admin.waterUse.maxRootDepth')}
        unit={t('admin.units.metre')}
      />
      <NumberField
        control={control}
        name="dryOffDays"
        icon="water-off-outline"
        label={t('admin.waterUse.dryOffDays')}
      />
      <SwitchField
        control={control}
        name="isPonded"
        icon="waves"
        label={t('admin.waterUse.isPonded')}
      />
    </AdminForm>
  );
}
