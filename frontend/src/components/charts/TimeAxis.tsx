import { useWindowDimensions } from 'react-native';
import { Row, ThemedText } from '../ui';
import { type ChartPoint, getTickIndexes } from './chartLayout';

const MIN_LABEL_WIDTH = 56;

interface TimeAxisProps {
  points: ChartPoint[];
  width: number;
  firstPointX: number;
  pointSpacing: number;
  /** The index of a point that is always labelled. */
  anchorIndex: number;
  tickMultiple?: number;
}

/** Labels as many evenly spaced `points` as fit. */
export function TimeAxis({
  points,
  width,
  firstPointX,
  pointSpacing,
  anchorIndex,
  tickMultiple = 1,
}: TimeAxisProps) {
  const { fontScale } = useWindowDimensions();
  const minStep = (MIN_LABEL_WIDTH * fontScale) / pointSpacing;
  const step = Math.ceil(minStep / tickMultiple) * tickMultiple;
  const ticks = getTickIndexes(points.length, step, anchorIndex).map((index) => ({
    index,
    left: Math.max(0, firstPointX + (index - step / 2) * pointSpacing),
    right: Math.min(width, firstPointX + (index + step / 2) * pointSpacing),
  }));

  return (
    <Row gap="none" align="flex-start" style={{ paddingLeft: ticks[0]?.left }}>
      {ticks.map(({ index, left, right }) => (
        <ThemedText
          key={index}
          size="caption"
          color="secondary"
          align="center"
          style={{ width: right - left }}
        >
          {points[index]?.label}
        </ThemedText>
      ))}
    </Row>
  );
}
