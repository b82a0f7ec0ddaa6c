import { DAY_MS, MINUTE_MS, type ReadingSeries, type SensorField } from '@ritumitra/domain';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { TimeBarChart, TimeLineChart } from '../../../components/charts';
import { useNow } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { useSensorFormats } from '../hooks/useSensorFormats';
import { SENSOR_STYLES } from '../stationStyles';

interface SensorChartProps {
  series: ReadingSeries;
  field: SensorField;
  refillPointPct?: number;
}

export function SensorChart({ series, field, refillPointPct }: SensorChartProps) {
  const { t } = useTranslation();
  const { formatHour, formatWeekday } = useDateFormats();
  const { formatSensorValue } = useSensorFormats();
  const now = useNow();
  const intervalMs = series.intervalMinutes * MINUTE_MS;
  const formatInstant = series.range === '24h' ? formatHour : formatWeekday;

  const chartProps = {
    label: t('station.chart.label', {
      sensor: t(`sensors.${field}`),
      period: t(`station.chart.${series.range}`),
    }),
    points: series.items.map((item) => ({
      label:
        now.getTime() - Date.parse(item.ts) < intervalMs ? t('time.now') : formatInstant(item.ts),
      value: item[field],
    })),
    currentIndex: series.items.length - 1,
    tickMultiple: series.range === '24h' ? 2 : DAY_MS / intervalMs,
  };

  if (field === 'rainMm') {
    const totalMm = sumBy(series.items, (item) => item.rainMm ?? 0);
    return (
      <TimeBarChart
        {...chartProps}
        valueLabel={t('station.chart.rainDepth', { depth: formatSensorValue(field, totalMm) })}
      />
    );
  }

  const { tone, chartSymbol } = SENSOR_STYLES[field];
  const referenceLine =
    refillPointPct === undefined
      ? undefined
      : {
          value: refillPointPct,
          label: t('station.chart.refillPoint', {
            value: formatSensorValue(field, refillPointPct),
          }),
        };
  return (
    <TimeLineChart {...chartProps} tone={tone} symbol={chartSymbol} referenceLine={referenceLine} />
  );
}
