import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, cornerRadius, spacing } from '../../theme';

/** A white square that sets an illustration off from a tinted panel. */
export function PictureTile({ children }: { children: ReactNode }) {
  return <View style={styles.tile}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: { padding: spacing.xs, borderRadius: cornerRadius.card, backgroundColor: colors.surface },
});
