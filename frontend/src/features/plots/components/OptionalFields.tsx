import { type Farm, SOIL_RATINGS, soilRatingsSchema } from '@ritumitra/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InputField, NumberField, OptionField, SwitchField } from '../../../components/forms';
import { Separator, ThemedText } from '../../../components/ui';
import type { PlotFormControl } from '../plotForm';

const RATED_NUTRIENTS = soilRatingsSchema.keyof().options;

export function OptionalFields({ control, farm }: { control: PlotFormControl; farm: Farm }) {
  const { t } = useTranslation();
  const hasSoilCard = useWatch({ control, name: 'hasSoilCard' });

  return (
    <>
      <Separator />
      <ThemedText size="title" bold role="heading" aria-level={2}>
        {t('plots.optionalDetails')}
      </ThemedText>
      <InputField control={control} name="name" icon="tag" label={t('plots.name')} />
      <NumberField
        control={control}
        name="pumpFlowLpm"
        icon="water-pump"
        label={t('pumpFlow.title')}
        hint={t('plots.pumpFlowHint')}
      />
      {farm.stationId !== null && (
        <SwitchField
          control={control}
          name="usesSoilMoistureSensor"
          label={t('plots.hasProbe')}
          hint={t('plots.hasProbeHint')}
        />
      )}
      <SwitchField
        control={control}
        name="hasSoilCard"
        label={t('plots.hasSoilCard')}
        hint={t('plots.hasSoilCardHint')}
      />
      {hasSoilCard &&
        RATED_NUTRIENTS.map((nutrient) => (
          <OptionField
            key={nutrient}
            control={control}
            name={`soilRatings.${nutrient}`}
            label={t(`plots.nutrients.${nutrient}`)}
            options={SOIL_RATINGS.map((value) => ({ value, label: t(`plots.ratings.${value}`) }))}
          />
        ))}
    </>
  );
}
