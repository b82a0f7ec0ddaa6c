import type { IsoDate } from '@ritumitra/domain';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useRuntime, useToday } from '../../hooks';
import { useDateFormats } from '../../i18n';
import { spacing } from '../../theme';
import { Icon, ThemedText, Touchable } from '../ui';
import { type BoundFieldProps, fieldStyles, LabeledField } from './LabeledField';

interface DateFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output,
  IsoDate | null
> {
  minDate?: IsoDate;
  maxDate?: IsoDate;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  minDate,
  maxDate,
  ...labelProps
}: DateFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { DatePicker } = useRuntime().services;
  const { formatFullDate } = useDateFormats();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = field.value ? formatFullDate(field.value) : t('common.chooseDate');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function pickDate(date: IsoDate): void {
    setIsPickerOpen(false);
    field.onChange(date);
  }

  return (
    <LabeledField {...labelProps} errorMessage={fieldState.error?.message}>
      <Touchable
        aria-label={`${labelProps.label}: ${dateText}`}
        onPress={openPicker}
        style={[fieldStyles.inputBox, styles.button]}
      >
        <ThemedText>{dateText}</ThemedText>
        <Icon name="chevron-down" size={24} />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          label={labelProps.label}
          value={field.value ?? today}
          minDate={minDate}
          maxDate={maxDate}
          onPick={pickDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
});
