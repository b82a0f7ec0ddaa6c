import { formatNumber } from '@ritumitra/domain';
import { StyleSheet, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { spacing, tones } from '../../theme';
import { ChartFrame, type TimeChartProps } from './ChartFrame';
import {
  BAR_PLOT_INSETS,
  type ChartPoint,
  getValueDomain,
  VALUE_AXIS_WIDTH,
  VALUE_LABEL_LENGTH,
} from './chartLayout';
import { ChartLegend } from './ChartLegend';
import { CHART_THEME } from './chartTheme';
import { TimeAxis } from './TimeAxis';

const CHART_HEIGHT = 168;
/** Distinguishes a value of 0 from null. */
const MIN_BAR_HEIGHT = 2;
const BAR_SWATCH_STROKE = { strokeWidth: 12 };

interface TimeBarChartProps extends TimeChartProps {
  /** `stackedValue` is drawn in green on top of `value`. */
  points: (ChartPoint & { stackedValue?: number })[];
  /** Names `value` and its unit. */
  valueLabel?: string;
  stackedLabel?: string;
}

/** Depths of water per hour or per day. */
export function TimeBarChart(props: TimeBarChartProps) {
  return (
    <ChartFrame
      label={props.label}
      points={props.points}
      renderPlot={(width) => <BarPlot {...props} width={width} />}
    />
  );
}

function BarPlot({
  points,
  width,
  currentIndex = 0,
  tickMultiple,
  valueLabel,
  stackedLabel,
}: TimeBarChartProps & { width: number }) {
  const totals = points.map(({ value, stackedValue = 0 }) => (value ?? 0) + stackedValue);
  const plotLeft = BAR_PLOT_INSETS.left + VALUE_AXIS_WIDTH;
  const pointSpacing = (width - plotLeft - BAR_PLOT_INSETS.right) / points.length;

  return (
    <>
      <ChartLegend
        items={[
          { label: valueLabel, stroke: BAR_SWATCH_STROKE, tone: 'water' },
          { label: stackedLabel, stroke: BAR_SWATCH_STROKE, tone: 'primary' },
        ]}
      />
      <View style={styles.plot}>
        <BarChart
          data={points.map(({ value, stackedValue }, index) => ({
            index,
            value,
            stackedValue: stackedValue || null,
          }))}
          xKey="index"
          mode="stacked"
          series={[
            { yKey: 'value', color: tones.water.foreground },
            { yKey: 'stackedValue', color: tones.primary.foreground },
          ]}
          width={width}
          height={CHART_HEIGHT}
          theme={CHART_THEME}
          legend={false}
          showXAxisLabels={false}
          yTickCount={4}
          yDomain={getValueDomain([0, ...totals])}
          formatXLabel={() => ''}
          formatYLabel={(value) => formatNumber(value, 1).padStart(VALUE_LABEL_LENGTH)}
          renderBar={renderBar}
        />
      </View>
      <TimeAxis
        points={points}
        width={width}
        firstPointX={plotLeft + pointSpacing / 2}
        pointSpacing={pointSpacing}
        anchorIndex={currentIndex}
        tickMultiple={tickMultiple}
      />
    </>
  );
}

function renderBar({ bar }: BarChartRenderBarProps) {
  const height = Math.max(MIN_BAR_HEIGHT, bar.height);
  return (
    <Rect
      x={bar.x}
      y={bar.y + bar.height - height}
      width={bar.width}
      height={height}
      rx={2}
      fill={bar.color}
    />
  );
}

const styles = StyleSheet.create({ plot: { marginBottom: spacing.sm - BAR_PLOT_INSETS.bottom } });
