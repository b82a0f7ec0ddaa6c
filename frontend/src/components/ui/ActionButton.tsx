import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, cornerRadius, getForegroundColor, spacing, type Tone, tones } from '../../theme';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export interface ActionButtonProps extends ButtonAction {
  variant?: 'filled' | 'outlined' | 'text';
  tone?: Tone;
  isLoading?: boolean;
  disabled?: boolean;
  /** Takes a share of the spare width in a `Row`. */
  fill?: boolean;
}

export function ActionButton({
  label,
  icon,
  onPress,
  variant = 'filled',
  tone = 'primary',
  isLoading = false,
  disabled = false,
  fill = false,
}: ActionButtonProps) {
  const { foreground } = tones[tone];
  const contentColor = variant === 'filled' ? 'inverse' : tone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && styles.fill,
        variant === 'filled' && { backgroundColor: foreground },
        variant === 'outlined' && { backgroundColor: colors.surface, borderColor: foreground },
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={getForegroundColor(contentColor)} />}
      {icon && !isLoading && <Icon name={icon} color={contentColor} size={22} />}
      <ThemedText bold color={contentColor} align="center">
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: cornerRadius.card,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  fill: { flexGrow: 1, flexShrink: 1 },
});
