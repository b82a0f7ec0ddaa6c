import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenFrameProps extends ScreenHeaderProps {
  /** A `ScrollContent`, a `ListContent` or a state view. */
  children: ReactNode;
  /** Stays fixed above the keyboard and the home bar. */
  footer?: ReactNode;
}

export function ScreenFrame({ children, footer, ...headerProps }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <ScreenHeader {...headerProps} />
      <View role="main" style={styles.screen}>
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      <View
        style={{ height: bottomInset, backgroundColor: footer ? colors.surface : colors.page }}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
