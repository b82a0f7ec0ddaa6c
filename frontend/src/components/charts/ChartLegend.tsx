import { StyleSheet } from 'react-native';
import Svg, { Line, type StrokeProps } from 'react-native-svg';
import { spacing, type Tone, tones } from '../../theme';
import { Row, ThemedText } from '../ui';

interface LegendItem {
  /** An item without a label is omitted. */
  label: string | undefined;
  stroke: StrokeProps;
  tone: Tone;
}

export function ChartLegend({ items }: { items: LegendItem[] }) {
  return (
    <Row wrap gap="none" justify="flex-end" style={styles.legend}>
      {items
        .filter((item) => item.label)
        .map(({ label, stroke, tone }) => (
          <Row key={label} gap="xs" style={styles.item}>
            <Svg width={24} height={12}>
              <Line x1={2} x2={22} y1={6} y2={6} stroke={tones[tone].foreground} {...stroke} />
            </Svg>
            <ThemedText size="label" bold color={tone}>
              {label}
            </ThemedText>
          </Row>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.lg, paddingHorizontal: spacing.lg },
  item: { flexShrink: 1 },
});
