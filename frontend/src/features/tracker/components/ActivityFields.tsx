import {
  type ActivityType,
  calculateNetFlowLpm,
  INPUT_UNITS_BY_TYPE,
  type Plot,
} from '@ritumitra/domain';
import union from 'lodash/union';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LabeledField, NumberField, OptionField } from '../../../components/forms';
import { FilterChip, OptionGrid, Row } from '../../../components/ui';
import type { ActivityForm } from '../activityForm';
import { formatUnit } from '../activityFormats';
import { useActivityTypeOptions } from '../hooks/useActivityTypeOptions';

/** Choosing a type also selects its default unit, unless a quantity was typed in one that fits. */
export function TypeField({ form }: { form: ActivityForm }) {
  const { t } = useTranslation();
  const options = useActivityTypeOptions();
  const { field, fieldState } = useController({ control: form.control, name: 'type' });

  function selectType(type: ActivityType): void {
    const { inputQty, inputUnit } = form.getValues();
    const units = INPUT_UNITS_BY_TYPE[type];
    const shouldKeepUnit = inputQty !== '' && units.some((unit) => unit === inputUnit);
    if (!shouldKeepUnit) form.setValue('inputUnit', units[0]);
    field.onChange(type);
  }

  return (
    <LabeledField label={t('activity.type')} icon="shovel" errorMessage={fieldState.error?.message}>
      <OptionGrid
        label={t('activity.type')}
        options={options}
        columnCount={4}
        value={field.value}
        onChange={selectType}
      />
    </LabeledField>
  );
}

/** Renders nothing until a type, which decides the units, is chosen. */
export function QuantityField({ form: { control }, plot }: { form: ActivityForm; plot: Plot }) {
  const { t } = useTranslation();
  const type: ActivityType | undefined = useWatch({ control, name: 'type' });
  const { field: unitField } = useController({ control, name: 'inputUnit' });
  if (!type) return null;

  const units = union<string>(INPUT_UNITS_BY_TYPE[type], unitField.value ? [unitField.value] : []);
  const isPumpFlowMissing =
    type === 'irrigation' && unitField.value === 'hour' && calculateNetFlowLpm(plot) === null;
  return (
    <>
      <NumberField
        control={control}
        name="inputQty"
        label={t('activity.quantity')}
        icon="scale"
        hint={isPumpFlowMissing ? t('activity.hoursWithoutFlow') : undefined}
        placeholder={t('activity.optional')}
        unit={formatUnit(unitField.value, t)}
      />
      {units.length > 1 && (
        <Row wrap role="radiogroup" aria-label={t('activity.unit')}>
          {units.map((unit) => (
            <FilterChip
              key={unit}
              label={formatUnit(unit, t)}
              isSelected={unit === unitField.value}
              onPress={() => unitField.onChange(unit)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

export function LastPickingField({ form }: { form: ActivityForm }) {
  const { t } = useTranslation();
  return (
    <OptionField
      control={form.control}
      name="isFinalHarvest"
      label={t('activity.lastPicking')}
      icon="sickle"
      columnCount={2}
      options={[
        { value: false, label: t('activity.morePickings') },
        { value: true, label: t('activity.noMorePickings') },
      ]}
    />
  );
}
