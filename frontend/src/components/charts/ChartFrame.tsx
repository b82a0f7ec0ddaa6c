import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Column, Icon, ThemedText } from '../ui';
import type { ChartPoint } from './chartLayout';
import { useLayoutWidth } from './useLayoutWidth';

export interface TimeChartProps {
  /** Describes the chart for screen readers. */
  label: string;
  /** Evenly spaced in time, ascending. */
  points: ChartPoint[];
  /** The index of the present. Its label is always shown. */
  currentIndex?: number;
  /** Time labels are a multiple of this many points apart. */
  tickMultiple?: number;
}

interface ChartFrameProps extends Pick<TimeChartProps, 'label' | 'points'> {
  renderPlot: (width: number) => ReactNode;
}

/** Gives a plot its container's width and one accessible name, or says that it has no values. */
export function ChartFrame({ label, points, renderPlot }: ChartFrameProps) {
  const { t } = useTranslation();
  const { width, onLayout } = useLayoutWidth();
  const hasValues = points.some((point) => point.value !== null);

  return (
    <View onLayout={onLayout} style={styles.frame}>
      {hasValues ? (
        <View accessible role="img" aria-label={label}>
          <View aria-hidden>{renderPlot(width)}</View>
        </View>
      ) : (
        <Column gap="sm" align="center" justify="center" style={styles.emptyPlot}>
          <Icon name="chart-line" size={32} />
          <ThemedText color="secondary" align="center">
            {t('charts.noValues')}
          </ThemedText>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the plot's own insets.
  frame: { marginHorizontal: -spacing.sm, overflow: 'hidden' },
  emptyPlot: { minHeight: 160, padding: spacing.lg },
});
