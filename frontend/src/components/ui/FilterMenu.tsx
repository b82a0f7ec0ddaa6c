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
  const { label, options, value } = choiceProps;
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? label;
  return (
    <>
      <FilterButton label={label} value={valueLabel} icon={icon} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet {...choiceProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface FilterButtonProps {
  /** What the button filters by, for screen readers. */
  label: string;
  value: string;
  icon: IconName;
  onPress: () => void;
}

export function FilterButton({ label, value, icon, onPress }: FilterButtonProps) {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.button}>
      <Icon name={icon} color="primary" />
      <ThemedText size="label" bold style={styles.value}>
        {value}
      </ThemedText>
      <Icon name="chevron-down" />
    </Touchable>
  );
}

/** A sheet of options that closes when one is chosen. */
export function OptionSheet<Value>({
  onChange,
  onClose,
  ...choiceProps
}: ChoiceProps<Value> & { onClose: () => void }) {
  return (
    <ActionSheet title={choiceProps.label} onClose={onClose}>
      <OptionGrid
        {...choiceProps}
        onChange={(value) => {
          onClose();
          onChange(value);
        }}
      />
    </ActionSheet>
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
  // With `flexGrow` here, Yoga would give the button a whole line.
  value: { marginRight: 'auto' },
});
