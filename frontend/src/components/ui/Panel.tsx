import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, cornerRadius, spacing, type Tone, tones } from '../../theme';
import { Touchable } from './Touchable';

interface PanelProps {
  children: ReactNode;
  /** White when absent. */
  tone?: Tone;
  /** False lets the content reach the border. */
  hasPadding?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The bordered card that holds most content. */
export function Panel({ tone, hasPadding = true, onPress, style, ...viewProps }: PanelProps) {
  const panelStyle = [
    styles.panel,
    !hasPadding && styles.unpadded,
    tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].border },
    style,
  ];
  if (onPress) return <Touchable {...viewProps} onPress={onPress} style={panelStyle} />;
  return <View {...viewProps} style={panelStyle} />;
}

export function Separator({ tone = 'neutral' }: { tone?: Tone }) {
  return <View style={{ height: 1, backgroundColor: tones[tone].border }} />;
}

/** A panel of rows with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Panel style={styles.rowGroup}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: cornerRadius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  unpadded: { gap: 0, padding: 0, overflow: 'hidden' },
  rowGroup: { gap: 0, paddingVertical: 0 },
});
