import { formatNumber } from '@ritumitra/domain';
import findLastIndex from 'lodash/findLastIndex';
import isNil from 'lodash/isNil';
import { LineChart, type LineChartDotRenderProps } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { type Tone, tones } from '../../theme';
import { ChartFrame, type TimeChartProps } from './ChartFrame';
import {
  getValueDomain,
  LINE_PLOT_INSETS,
  VALUE_AXIS_WIDTH,
  VALUE_LABEL_LENGTH,
} from './chartLayout';
import { ChartLegend } from './ChartLegend';
import { CHART_THEME } from './chartTheme';
import { TimeAxis } from './TimeAxis';
import { ValueMarker } from './ValueMarker';

const CHART_HEIGHT = 156;
const FORECAST_STROKE = {
  strokeWidth: 3,
  strokeDasharray: [1, 6],
  strokeLinecap: 'round',
} as const;
const REFERENCE_STROKE = { strokeWidth: 2, strokeDasharray: [8, 4] };

interface TimeLineChartProps extends TimeChartProps {
  /** Follows each number. */
  symbol?: '%' | '°';
  tone?: Tone;
  referenceLine?: { value: number; label: string };
  /** Names the dashed part of the line, which follows `currentIndex`. */
  forecastLabel?: string;
}

/** An area chart that marks its latest value up to `currentIndex`, by default the last point. */
export function TimeLineChart(props: TimeLineChartProps) {
  return (
    <ChartFrame
      label={props.label}
      points={props.points}
      renderPlot={(width) => <LinePlot {...props} width={width} />}
    />
  );
}

function LinePlot({
  points,
  width,
  currentIndex = points.length - 1,
  tickMultiple,
  symbol,
  tone = 'water',
  referenceLine,
  forecastLabel,
}: TimeLineChartProps & { width: number }) {
  const color = tones[tone].foreground;
  const rows = points.map(({ value }, index) => ({
    index,
    pastValue: index <= currentIndex ? value : null,
    forecastValue: index >= currentIndex ? value : null,
  }));
  const referenceValues = referenceLine ? [referenceLine.value] : [];
  const values = points.flatMap((point) => point.value ?? []);
  const markedIndex = findLastIndex(rows, (row) => row.pastValue !== null);
  const plotLeft = LINE_PLOT_INSETS.left + VALUE_AXIS_WIDTH;
  const plotWidth = width - plotLeft - LINE_PLOT_INSETS.right;
  const formatValue = (value: number) => `${formatNumber(value, 1)}${symbol ?? ''}`;

  function renderDot({ dataIndex, seriesKey, x, y, value }: LineChartDotRenderProps) {
    const previousValue = points[dataIndex - 1]?.value;
    if (dataIndex === markedIndex && seriesKey === 'pastValue' && !isNil(value)) {
      return (
        <ValueMarker
          x={x}
          y={y}
          color={color}
          text={formatValue(value)}
          isFalling={value < (previousValue ?? value)}
          chartSize={{ width, height: CHART_HEIGHT }}
        />
      );
    }
    // A value between two gaps has no line to show it.
    const isIsolated = isNil(previousValue) && isNil(points[dataIndex + 1]?.value);
    return isIsolated ? <Circle cx={x} cy={y} r={3} fill={color} /> : null;
  }

  return (
    <>
      <ChartLegend
        items={[
          { label: forecastLabel, stroke: FORECAST_STROKE, tone },
          { label: referenceLine?.label, stroke: REFERENCE_STROKE, tone: 'caution' },
        ]}
      />
      <LineChart
        data={rows}
        xKey="index"
        series={[
          {
            yKey: 'pastValue',
            color,
            area: true,
            areaFill: { fromOpacity: 0.12, toOpacity: 0.12 },
          },
          { yKey: 'forecastValue', color, ...FORECAST_STROKE },
        ]}
        referenceLines={referenceValues.map((y) => ({
          y,
          color: tones.caution.foreground,
          ...REFERENCE_STROKE,
        }))}
        width={width}
        height={CHART_HEIGHT}
        theme={CHART_THEME}
        legend={false}
        labelStrategy="hide"
        showHorizontalGridLines
        yDomain={getValueDomain([...values, ...referenceValues])}
        formatXLabel={() => ''}
        formatYLabel={(value) => formatValue(value).padStart(VALUE_LABEL_LENGTH)}
        renderDot={renderDot}
      />
      <TimeAxis
        points={points}
        width={width}
        firstPointX={points.length === 1 ? plotLeft + plotWidth / 2 : plotLeft}
        pointSpacing={plotWidth / Math.max(1, points.length - 1)}
        anchorIndex={currentIndex}
        tickMultiple={tickMultiple}
      />
    </>
  );
}
