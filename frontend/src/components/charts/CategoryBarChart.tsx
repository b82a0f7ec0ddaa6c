import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { colors, fontSizes, getFontMetrics, lineHeightRatio, spacing, tones } from '../../theme';
import { Column, Row, ThemedText } from '../ui';
import { BAR_PLOT_INSETS } from './chartLayout';
import { CHART_THEME } from './chartTheme';
import { useLayoutWidth } from './useLayoutWidth';

const PLOT_HEIGHT = 140;
const BAR_WIDTH = 48;
const MIN_COLUMN_WIDTH = 72;
// Estimates that keep a value, and each word of a label, on one line.
const VALUE_CHARACTER_WIDTH = 8.2;
const LABEL_CHARACTER_WIDTH = 9.2;

export interface CategoryBar {
  key: string;
  label: string;
  /** 0 or more. */
  value: number;
  picture?: ReactNode;
}

interface CategoryBarChartProps {
  /** Names the chart for screen readers, which also read each bar's label and value. */
  label: string;
  bars: CategoryBar[];
  formatValue: (value: number) => string;
}

/** Bars with the exact value above and a picture and label below. Many bars scroll sideways. */
export function CategoryBarChart({ label, bars, formatValue }: CategoryBarChartProps) {
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useLayoutWidth();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const valueWidths = bars.map((bar) => formatValue(bar.value).length * VALUE_CHARACTER_WIDTH);
  const wordWidths = bars
    .flatMap((bar) => bar.label.split(/\s/))
    .map((word) => word.length * LABEL_CHARACTER_WIDTH * getFontMetrics(word).widthRatio);
  const minColumnWidth = Math.max(MIN_COLUMN_WIDTH, ...valueWidths, ...wordWidths) * fontScale;
  const columnWidth = width / getVisibleColumnCount(bars.length, width / minColumnWidth);
  const baselineY = PLOT_HEIGHT + fontSizes.label * lineHeightRatio * fontScale;
  if (bars.length === 0) return null;

  function renderBar({ bar, radius }: BarChartRenderBarProps) {
    return (
      <Rect
        x={bar.x + (bar.width - BAR_WIDTH) / 2}
        y={bar.y}
        width={BAR_WIDTH}
        height={bar.height}
        rx={radius}
        fill={bar.value === maxValue ? tones.primary.foreground : colors.primaryMedium}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={0}
      role="group"
      aria-label={label}
      onLayout={onLayout}
    >
      <View aria-hidden style={[styles.plot, { height: baselineY }]}>
        <View style={styles.surface}>
          <BarChart
            data={bars.map(({ key, value }) => ({ key, value }))}
            xKey="key"
            yKey="value"
            width={columnWidth * bars.length + BAR_PLOT_INSETS.left + BAR_PLOT_INSETS.right}
            height={PLOT_HEIGHT + BAR_PLOT_INSETS.top + BAR_PLOT_INSETS.bottom}
            theme={CHART_THEME}
            yDomain={[0, maxValue]}
            showHorizontalGridLines={false}
            formatXLabel={() => ''}
            formatYLabel={() => ''}
            renderBar={renderBar}
          />
        </View>
      </View>
      <Row gap="none" align="flex-start" style={styles.columns}>
        {bars.map((bar) => (
          <Column
            key={bar.key}
            accessible
            role="img"
            aria-label={`${bar.label}: ${formatValue(bar.value)}`}
            gap="xs"
            align="center"
            style={{ width: columnWidth }}
          >
            <View
              style={{ height: baselineY, paddingTop: PLOT_HEIGHT * (1 - bar.value / maxValue) }}
            >
              <ThemedText size="label" bold>
                {formatValue(bar.value)}
              </ThemedText>
            </View>
            {bar.picture}
            <ThemedText size="label" align="center" style={styles.label}>
              {bar.label}
            </ThemedText>
          </Column>
        ))}
      </Row>
    </ScrollView>
  );
}

/** When not every column fits, half of one shows at the edge as a hint to scroll. */
function getVisibleColumnCount(columnCount: number, fittingCount: number): number {
  return columnCount <= fittingCount ? columnCount : Math.max(1, Math.round(fittingCount) - 0.5);
}

const styles = StyleSheet.create({
  plot: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderBottomColor: colors.inputBorder,
  },
  surface: { position: 'absolute', left: -BAR_PLOT_INSETS.left, bottom: -BAR_PLOT_INSETS.bottom },
  columns: { paddingBottom: spacing.sm },
  label: { maxWidth: '100%' },
});
