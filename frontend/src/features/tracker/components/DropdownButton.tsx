import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fieldStyles } from '../../../components/forms';
import { Icon, ThemedText, Touchable } from '../../../components/ui';
import { spacing } from '../../../theme';

interface DropdownButtonProps {
  /** What the button chooses, for screen readers. */
  label: string;
  value: string;
  /** Replaces the text of `value`. */
  children?: ReactNode;
  onPress: () => void;
}

/** Shows the current choice, and opens the sheet that changes it. */
export function DropdownButton({ label, value, children, onPress }: DropdownButtonProps) {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[fieldStyles.inputBox, styles.button]}
    >
      {children ?? (
        <ThemedText size="label" bold>
          {value}
        </ThemedText>
      )}
      <Icon name="chevron-down" size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
});
