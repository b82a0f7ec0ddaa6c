import { StyleSheet, View } from 'react-native';
import { colors, cornerRadius, spacing, tones } from '../../theme';
import { Icon } from './Icon';
import type { ChoiceProps } from './OptionGrid';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** Switches between two or three views of one screen. */
export function SegmentedTabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'inverse' : 'secondary';
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            {option.icon && <Icon name={option.icon} color={color} size={18} />}
            <ThemedText size="label" bold color={color} align="center">
              {option.label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** `SegmentedTabs` that stay above a screen's scrolling content. */
export function FixedTabs<Value>(props: ChoiceProps<Value>) {
  return (
    <View style={styles.fixedTabs}>
      <SegmentedTabs {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  fixedTabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: cornerRadius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    borderRadius: cornerRadius.control,
  },
  selectedTab: { backgroundColor: tones.primary.foreground },
});
