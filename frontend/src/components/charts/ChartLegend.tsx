import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Icon, type IconName, Row, ThemedText } from '../ui';

interface LegendItem {
  /** An item without a label is omitted. */
  label: string | undefined;
  icon: IconName;
  tone: Tone;
}

export function ChartLegend({ items }: { items: LegendItem[] }) {
  return (
    <Row wrap gap="none" justify="flex-end" style={styles.legend}>
      {items
        .filter((item) => item.label)
        .map(({ label, icon, tone }) => (
          <Row key={label} gap="xs" style={styles.item}>
            <Icon name={icon} color={tone} size={18} />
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
