import {
  addDays,
  countDaysBetween,
  IRRIGATION_METHODS,
  SOIL_TYPES,
  WETTED_AREA_PERCENTAGES,
} from '@ritumitra/domain';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, LabeledField, OptionField } from '../../../components/forms';
import { Illustration, OptionGrid, ThemedText } from '../../../components/ui';
import { useToday } from '../../../hooks';
import type { PlotFormControl } from '../plotForm';
import { SoilPicture } from './SoilPicture';

/** A crop up to this age still has the moisture that it was sown in. */
const MAX_FRESHLY_SOWN_DAYS = 3;

/** The fields that the irrigation advice is calculated from. */
export function WateringFields({ control }: { control: PlotFormControl }) {
  const { t } = useTranslation();
  const today = useToday();
  const [irrigation, sowingDate] = useWatch({ control, name: ['irrigation', 'sowingDate'] });
  const { field: wettedAreaField } = useController({ control, name: 'wettedAreaPct' });

  return (
    <>
      <OptionField
        control={control}
        name="irrigation"
        icon="water"
        label={t('plots.irrigationMethod')}
        columnCount={4}
        options={IRRIGATION_METHODS.map((value) => ({
          value,
          label: t(`irrigationMethods.${value}`),
          picture: <Illustration name={`irrigation-${value}`} size={40} />,
        }))}
      />
      {irrigation === 'drip' && (
        <LabeledField icon="water-percent" label={t('irrigation.dripQuestion')}>
          <OptionGrid
            label={t('irrigation.dripQuestion')}
            options={WETTED_AREA_PERCENTAGES.map((value) => ({
              value,
              label: t(`irrigation.wettedAreas.${value}`),
              picture: <ThemedText size="title" bold color="water">{`${value}%`}</ThemedText>,
            }))}
            value={wettedAreaField.value ?? 100}
            onChange={wettedAreaField.onChange}
          />
        </LabeledField>
      )}
      <OptionField
        control={control}
        name="soilType"
        icon="layers"
        label={t('terms.soil')}
        options={[...SOIL_TYPES, null].map((value) => ({
          value,
          label: t(`soilTypes.${value ?? 'unknown'}`),
          picture: <SoilPicture soilType={value} />,
        }))}
      />
      {countDaysBetween(sowingDate, today) > MAX_FRESHLY_SOWN_DAYS && (
        <>
          <OptionField
            control={control}
            name="lastIrrigationDate"
            icon="water-check"
            label={t('plots.lastWatering')}
            options={[
              { value: null, label: t('plots.atSowing') },
              { value: addDays(today, -1), label: t('time.yesterday') },
              { value: today, label: t('time.today') },
            ]}
          />
          <DateField
            control={control}
            name="lastIrrigationDate"
            label={t('plots.anotherDay')}
            minDate={sowingDate}
            maxDate={today}
          />
        </>
      )}
    </>
  );
}
