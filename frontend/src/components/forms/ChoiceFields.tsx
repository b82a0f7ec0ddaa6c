import { Picker } from '@react-native-picker/picker';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, fontSizes, getFontFamily, spacing, touchTarget } from '../../theme';
import { type ChoiceOption, OptionGrid } from '../ui';
import { type FieldLabelProps, fieldStyles, LabeledField } from './LabeledField';

interface ChoiceFieldProps<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
> extends FieldLabelProps {
  control: Control<Values, unknown, Output>;
  name: Name;
  options: ChoiceOption<FieldPathValue<Values, Name>>[];
}

/** A few options, all visible as cards. */
export function OptionField<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  control,
  name,
  options,
  columnCount,
  onSelect,
  ...labelProps
}: ChoiceFieldProps<Values, Output, Name> & {
  columnCount?: number;
  onSelect?: (value: FieldPathValue<Values, Name>) => void;
}) {
  const { field, fieldState } = useController({ control, name });
  return (
    <LabeledField {...labelProps} errorMessage={fieldState.error?.message}>
      <OptionGrid
        label={labelProps.label}
        options={options}
        columnCount={columnCount}
        value={field.value}
        onChange={(value) => {
          field.onChange(value);
          onSelect?.(value);
        }}
      />
    </LabeledField>
  );
}

/** A long list of options, in the system's picker. */
export function PickerField<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  control,
  name,
  options,
  ...labelProps
}: ChoiceFieldProps<Values, Output, Name>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const selectedIndex = options.findIndex((option) => option.value === field.value);
  return (
    <LabeledField {...labelProps} errorMessage={fieldState.error?.message}>
      <View style={fieldStyles.inputBox}>
        <Picker
          accessibilityLabel={labelProps.label}
          selectedValue={String(selectedIndex)}
          onValueChange={(index) => field.onChange(options[Number(index)]?.value)}
          style={[styles.picker, { fontFamily: getFontFamily(labelProps.label, false) }]}
        >
          {selectedIndex === -1 && <Picker.Item label={t('common.select')} value="-1" />}
          {options.map((option, index) => (
            <Picker.Item key={index} label={option.label} value={String(index)} />
          ))}
        </Picker>
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: touchTarget,
    marginHorizontal: spacing.sm,
    borderWidth: 0,
    backgroundColor: 'transparent',
    color: colors.text,
    fontSize: fontSizes.body,
  },
});
