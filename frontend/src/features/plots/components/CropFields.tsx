import { type Farm, parseNumberInput, SEASONS, suggestSeason } from '@ritumitra/domain';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  DateField,
  LabeledField,
  NumberField,
  OptionField,
  useCropOptions,
} from '../../../components/forms';
import { OptionGrid, Row, StatusBanner } from '../../../components/ui';
import { useAppSelector } from '../../../hooks';
import { selectCrops } from '../../../store';
import type { PlotFormControl } from '../plotForm';
import { SEASON_ICONS } from '../seasonIcons';

/** The crop, its date, its area and its season. */
export function CropFields({ control, farm }: { control: PlotFormControl; farm: Farm }) {
  const { t } = useTranslation();
  const crops = useAppSelector(selectCrops);
  const cropOptions = useCropOptions(46);
  const [cropId, sowingDate, areaText] = useWatch({
    control,
    name: ['cropId', 'sowingDate', 'areaAcres'],
  });
  const { field: seasonField } = useController({ control, name: 'season' });
  const isTransplanted = crops.some((crop) => crop.id === cropId && crop.isTransplanted);
  const isLargerThanFarm = (parseNumberInput(areaText) ?? 0) > farm.areaAcres;

  return (
    <>
      <OptionField
        control={control}
        name="cropId"
        icon="sprout"
        label={t('terms.crop')}
        columnCount={4}
        options={cropOptions}
      />
      <Row wrap align="flex-start">
        <View style={styles.date}>
          <DateField
            control={control}
            name="sowingDate"
            icon="calendar"
            label={isTransplanted ? t('plots.transplantingDate') : t('plots.sowingDate')}
          />
        </View>
        <View style={styles.area}>
          <NumberField
            control={control}
            name="areaAcres"
            icon="ruler-square"
            label={t('terms.area')}
            unit={t('units.acre')}
          />
        </View>
      </Row>
      {isLargerThanFarm && (
        <StatusBanner
          message={t('plots.largerThanFarm', { area: t('units.acres', { count: farm.areaAcres }) })}
        />
      )}
      <LabeledField icon="weather-partly-cloudy" label={t('terms.season')}>
        <OptionGrid
          label={t('terms.season')}
          options={SEASONS.map((value) => ({
            value,
            label: t(`seasons.${value}`),
            icon: SEASON_ICONS[value],
          }))}
          value={seasonField.value ?? suggestSeason(sowingDate)}
          onChange={seasonField.onChange}
        />
      </LabeledField>
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, minWidth: 160, maxWidth: '100%' },
  area: { flexGrow: 3, flexBasis: 128 },
});
