import type { ComponentProps } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { cornerRadius, fontSizes, getFontFamily, lineHeightRatio, spacing } from '../../theme';
import { Column, Row, ThemedText } from '../ui';
import { type BoundFieldProps, LabeledField } from './LabeledField';

type PaperInputProps = Omit<ComponentProps<typeof TextInput>, 'label'>;

/** A text box outside a form, such as a search box. `label` is for screen readers. */
export function TextBox({ label, ...inputProps }: PaperInputProps & { label: string }) {
  const fontFamily = getFontFamily(inputProps.value || inputProps.placeholder || '', false);
  return (
    <TextInput
      mode="outlined"
      accessibilityLabel={label}
      maxFontSizeMultiplier={1.5}
      outlineStyle={styles.outline}
      {...inputProps}
      contentStyle={[
        { fontFamily },
        inputProps.multiline && styles.multiline,
        inputProps.contentStyle,
      ]}
    />
  );
}

type InputFieldProps<Values extends FieldValues, Output> = BoundFieldProps<
  Values,
  Output,
  string | undefined
> &
  Omit<PaperInputProps, 'value' | 'onChangeText'> & { prefix?: string; unit?: string };

export function InputField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
  hint,
  prefix,
  unit,
  ...inputProps
}: InputFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <LabeledField label={label} icon={icon} hint={hint} errorMessage={fieldState.error?.message}>
      <Row>
        {prefix ? <ThemedText bold>{prefix}</ThemedText> : null}
        <Column fill>
          <TextBox
            {...inputProps}
            ref={ref}
            label={label}
            value={value ?? ''}
            error={fieldState.invalid}
            onChangeText={onChange}
            onBlur={onBlur}
          />
        </Column>
        {unit ? <ThemedText color="secondary">{unit}</ThemedText> : null}
      </Row>
    </LabeledField>
  );
}

/** Holds text; give the field `createNumberInputSchema` to parse it. */
export function NumberField<Values extends FieldValues, Output>(
  props: InputFieldProps<Values, Output>,
) {
  return <InputField inputMode="decimal" {...props} />;
}

const styles = StyleSheet.create({
  outline: { borderRadius: cornerRadius.control },
  multiline: {
    minHeight: 112,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: fontSizes.body * lineHeightRatio,
    textAlignVertical: 'top',
  },
});
