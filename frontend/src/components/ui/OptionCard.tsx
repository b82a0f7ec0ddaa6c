import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, cornerRadius, spacing, type Tone, tones } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface OptionCardProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** One choice among several. The selected one is tinted and carries a check mark. */
export function OptionCard({
  label,
  isSelected,
  onPress,
  children,
  tone = 'primary',
  style,
}: OptionCardProps) {
  const { foreground, fill } = tones[tone];
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, style, isSelected && { backgroundColor: fill }]}
    >
      {children}
      {isSelected && (
        <View style={[styles.outline, { borderColor: foreground }]}>
          <View style={[styles.checkMark, { backgroundColor: foreground }]}>
            <Icon name="check-bold" color="inverse" size={14} />
          </View>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    paddingVertical: spacing.xs,
    borderRadius: cornerRadius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  outline: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderRadius: cornerRadius.card,
    pointerEvents: 'none',
  },
  checkMark: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
  },
});
