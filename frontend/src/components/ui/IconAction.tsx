import { StyleSheet, View } from 'react-native';
import { colors, cornerRadius, type ForegroundColor, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface IconActionProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ForegroundColor;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconAction({
  icon,
  label,
  onPress,
  color,
  badgeCount = 0,
  disabled,
}: IconActionProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Icon name={icon} color={color} size={26} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <ThemedText size="caption" bold maxFontSizeMultiplier={1.2}>
            {badgeCount}
          </ThemedText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
    backgroundColor: colors.highlight,
  },
});
