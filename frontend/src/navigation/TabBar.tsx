import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, ThemedText, Touchable } from '../components/ui';
import { colors, cornerRadius, spacing } from '../theme';

export interface TabItem {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

/** Tabs are as wide as their labels need, so that no language's label is cut short. */
export function TabBar({
  state,
  navigation,
  insets,
  items,
}: BottomTabBarProps & { items: Record<string, TabItem> }) {
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {Object.entries(items).map(([routeName, { label, icon, selectedIcon }]) => {
          const isSelected = state.routeNames[state.index] === routeName;
          const color = isSelected ? 'primary' : 'secondary';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={isSelected ? selectedIcon : icon} color={color} size={24} />
              </View>
              <ThemedText
                size="caption"
                bold={isSelected}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </ThemedText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primarySoft },
});
