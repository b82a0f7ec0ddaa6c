import { type ReactNode, useContext, useEffect, useRef } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks';
import { colors, cornerRadius, spacing } from '../../theme';
import { Icon, type IconName, Row, ThemedText } from '../ui';
import { ScrollToFieldContext } from './FormContent';

export interface FieldLabelProps {
  label: string;
  icon?: IconName;
  hint?: string;
}

/** The props of a field that edits the form value `name`, whose type is `Value`. */
export interface BoundFieldProps<
  Values extends FieldValues,
  Output,
  Value,
> extends FieldLabelProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

export function LabeledField({
  label,
  icon,
  hint,
  errorMessage,
  children,
}: FieldLabelProps & { errorMessage?: string; children: ReactNode }) {
  const fieldRef = useRef<View>(null);
  const scrollToField = useContext(ScrollToFieldContext);
  useAnnouncement(errorMessage);
  useEffect(() => {
    if (errorMessage && fieldRef.current) scrollToField?.(fieldRef.current);
  }, [errorMessage, scrollToField]);

  return (
    <View ref={fieldRef} style={fieldStyles.field}>
      <Row gap="xs">
        {icon && <Icon name={icon} color="primary" size={18} />}
        <ThemedText bold>{label}</ThemedText>
      </Row>
      {hint ? (
        <ThemedText size="label" color="secondary">
          {hint}
        </ThemedText>
      ) : null}
      {children}
      {errorMessage ? (
        <Row gap="xs" role="alert" aria-live="polite">
          <Icon name="alert-circle" color="danger" size={18} />
          <ThemedText size="label" bold color="danger">
            {errorMessage}
          </ThemedText>
        </Row>
      ) : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  field: { gap: spacing.xs, paddingBottom: spacing.xs },
  // As high as Paper's outlined text input, which may stand beside it.
  inputBox: {
    minHeight: 56,
    justifyContent: 'center',
    borderRadius: cornerRadius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
});
