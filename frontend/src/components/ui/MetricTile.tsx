import { StyleSheet, useWindowDimensions } from 'react-native';
import type { TextSize, Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Panel } from './Panel';
import { ThemedText } from './ThemedText';

const MIN_TILE_WIDTH = 132;

interface MetricTileProps {
  label: string;
  icon: IconName;
  value: string;
  unit?: string;
  valueSize?: TextSize;
  /** White when absent. */
  tone?: Tone;
  onPress?: () => void;
}

/** A labelled value. Tiles in a `Row` that wraps share its width, or stack when text is large. */
export function MetricTile({
  label,
  icon,
  value,
  unit,
  valueSize = 'heading',
  tone,
  onPress,
}: MetricTileProps) {
  const minWidth = MIN_TILE_WIDTH * Math.min(2, useWindowDimensions().fontScale);
  return (
    <Panel tone={tone} onPress={onPress} style={[styles.tile, { minWidth }]}>
      <Row>
        <Icon name={icon} color={tone} />
        <ThemedText size="label" bold color={tone ?? 'secondary'}>
          {label}
        </ThemedText>
      </Row>
      <Row gap="none">
        <Row fill wrap gap="none" align="baseline" style={styles.value}>
          <ThemedText size={valueSize} bold>
            {value}
          </ThemedText>
          {unit ? <ThemedText bold>{unit}</ThemedText> : null}
        </Row>
        {onPress && <Icon name="chevron-right" color={tone} />}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch', gap: 0, justifyContent: 'space-between' },
  value: { columnGap: 4 },
});
