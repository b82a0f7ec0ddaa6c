import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, cornerRadius, spacing } from '../../theme';
import { ActionSheet } from './ActionSheet';
import { Icon, type IconName } from './Icon';
import { type ChoiceProps, OptionGrid } from './OptionGrid';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** Shows the chosen option, and opens a sheet of all the options. */
export function FilterMenu<Value>({
  icon,
  ...choiceProps
}: ChoiceProps<Value> & { icon: IconName }) {
  const { label, options, value, onChange } = choiceProps;
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? label;

  return (
    <>
      <Touchable
        aria-label={`${label}: ${valueLabel}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name={icon} color="primary" />
        <ThemedText size="label" bold style={styles.value}>
          {valueLabel}
        </ThemedText>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && (
        <ActionSheet title={label} onClose={() => setIsOpen(false)}>
          <OptionGrid
            {...choiceProps}
            onChange={(nextValue) => {
              setIsOpen(false);
              onChange(nextValue);
            }}
          />
        </ActionSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: cornerRadius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: { flexGrow: 1 },
});
