import { useNavigation } from '@react-navigation/native';
import { areaAcresSchema, type Farm, farmSchema } from '@ritumitra/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  createNumberInputSchema,
  FormScreen,
  InputField,
  NumberField,
  useSchemaForm,
} from '../../../components/forms';
import { ThemedText, Touchable } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks';
import { createUuid } from '../../../services/createUuid';
import { spacing } from '../../../theme';
import { CascadeDeleteButton } from '../../plots';
import { saveFarm } from '../store/farmThunks';
import { LocationField } from './LocationField';

const farmFormSchema = z.object({
  name: farmSchema.shape.name,
  areaAcres: createNumberInputSchema(areaAcresSchema),
  location: farmSchema.pick({ lat: true, lon: true }),
});

interface FarmFormProps {
  /** Absent for a new farm. */
  farm?: Farm;
  /** Shows "Skip for now" in place of the back button. */
  isSkippable?: boolean;
  /** Called after saving or deleting. */
  onDone: () => void;
}

export function FarmForm({ farm, isSkippable = false, onDone }: FarmFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useSchemaForm(farmFormSchema, {
    name: farm?.name ?? '',
    areaAcres: String(farm?.areaAcres ?? ''),
    location: farm && { lat: farm.lat, lon: farm.lon },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'location' });

  return (
    <FormScreen
      title={farm ? t('farms.edit') : t('farms.add')}
      hasBackButton={!isSkippable}
      headerActions={isSkippable && <SkipButton />}
      form={form}
      submitLabel={t('farms.save')}
      onSubmit={({ location, ...fields }) =>
        dispatch(saveFarm(farm?.id ?? createUuid(), { ...fields, ...location }))
      }
      onSaved={onDone}
    >
      <InputField control={form.control} name="name" icon="tag" label={t('farms.name')} />
      <NumberField
        control={form.control}
        name="areaAcres"
        icon="ruler-square"
        label={t('terms.area')}
        unit={t('units.acre')}
      />
      <LocationField
        location={field.value}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
      />
      {farm && (
        <CascadeDeleteButton
          entity="farms"
          recordId={farm.id}
          recordName={farm.name}
          label={t('farms.delete')}
          warning={farm.stationId ? t('farms.stationUnlinked') : undefined}
          onDeleted={onDone}
        />
      )}
    </FormScreen>
  );
}

function SkipButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.goBack()} style={styles.skip}>
      <ThemedText size="label" bold color="inverse" maxFontSizeMultiplier={1.3}>
        {t('farms.skip')}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  skip: { justifyContent: 'center', paddingHorizontal: spacing.md },
});
