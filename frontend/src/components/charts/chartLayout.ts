import range from 'lodash/range';

/** The space that react-native-chart-kit leaves around a plot without axis labels. */
export const LINE_PLOT_INSETS = { left: 10, right: 18 };
export const BAR_PLOT_INSETS = { top: 18, right: 14, bottom: 34, left: 10 };

/** The library sizes the value axis by character count, so its labels are padded to one length. */
export const VALUE_LABEL_LENGTH = 4;
export const VALUE_AXIS_WIDTH = 35;

const MIN_DOMAIN_SPAN = 4;
const DOMAIN_MARGIN_RATIO = 0.2;

export interface ChartPoint {
  /** The point's time, for the horizontal axis. */
  label: string;
  /** Null leaves a gap. */
  value: number | null;
}

/**
 * Returns a range around `values` that is wide enough for whole-number ticks. It leaves a margin
 * under the lowest value, but passes 0 only when a value does.
 */
export function getValueDomain(values: number[]) {
  const lowestValue = Math.min(...values);
  const highestValue = Math.max(...values);
  const span = highestValue - lowestValue;
  const margin = Math.max(MIN_DOMAIN_SPAN - span, span * DOMAIN_MARGIN_RATIO);
  const min = Math.floor(Math.max(lowestValue - margin, Math.min(0, lowestValue)));
  return { min, max: Math.max(Math.ceil(highestValue), min + MIN_DOMAIN_SPAN), nice: true };
}

/** Returns every `step`th index below `pointCount`, one of which is `anchorIndex`. */
export function getTickIndexes(pointCount: number, step: number, anchorIndex: number): number[] {
  return range(anchorIndex % step, pointCount, step);
}
