import { StyleSheet } from 'react-native';
import { colors, cornerRadius, spacing, type Tone, tones } from '../../theme';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  role?: 'radio' | 'checkbox';
}

export function FilterChip({
  label,
  isSelected,
  onPress,
  icon,
  tone = 'primary',
  role = 'radio',
}: FilterChipProps) {
  const iconName = isSelected ? 'check-bold' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {iconName && <Icon name={iconName} color={isSelected ? 'inverse' : tone} size={18} />}
      <ThemedText bold={isSelected} color={isSelected ? 'inverse' : 'text'}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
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
  selectedChip: {
    borderColor: tones.primary.foreground,
    backgroundColor: tones.primary.foreground,
  },
});
