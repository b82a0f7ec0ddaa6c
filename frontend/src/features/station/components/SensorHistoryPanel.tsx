import {
  type ChartRange,
  MINUTE_MS,
  type ReadingSeries,
  type SensorField,
  type SensorReading,
} from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel, QueryPlaceholder, SegmentedTabs, ThemedText } from '../../../components/ui';
import { useFallbackPolling, useNow } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { useLiveRefetch } from '../hooks/useLiveRefetch';
import { stationApi, type StationLink } from '../store/stationApi';
import { SensorChart } from './SensorChart';

interface SensorHistoryPanelProps {
  link: StationLink;
  field: SensorField;
  latestReading: SensorReading | null;
  refillPointPct?: number;
}

export function SensorHistoryPanel({
  link,
  field,
  latestReading,
  refillPointPct,
}: SensorHistoryPanelProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormats();
  const now = useNow();
  const [range, setRange] = useState<ChartRange>('24h');
  const query = stationApi.useGetReadingSeriesQuery({ ...link, range }, useFallbackPolling());
  useLiveRefetch(link.farmId, query);
  const { currentData: series, fulfilledTimeStamp, error } = query;

  return (
    <Panel>
      <SegmentedTabs<ChartRange>
        label={t('station.chart.period')}
        options={[
          { value: '24h', label: t('station.chart.24h'), icon: 'clock-outline' },
          { value: '7d', label: t('station.chart.7d'), icon: 'calendar-week' },
        ]}
        value={range}
        onChange={setRange}
      />
      {series ? (
        <SensorChart
          series={applyLatestValue(series, field, latestReading)}
          field={field}
          refillPointPct={refillPointPct}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
      {error && fulfilledTimeStamp ? (
        <ThemedText size="label" color="caution">
          {t('station.chart.endsAt', { time: formatDateTime(fulfilledTimeStamp, now) })}
        </ThemedText>
      ) : null}
    </Panel>
  );
}

/** Replaces the average of the interval that holds `reading`, so the line ends at the tile's value. */
function applyLatestValue(
  series: ReadingSeries,
  field: SensorField,
  reading: SensorReading | null,
): ReadingSeries {
  if (field === 'rainMm' || reading === null || reading[field] === null) return series;
  const items = series.items.map((item) => {
    const offsetMinutes = (Date.parse(reading.ts) - Date.parse(item.ts)) / MINUTE_MS;
    const holdsReading = offsetMinutes >= 0 && offsetMinutes < series.intervalMinutes;
    return holdsReading ? { ...item, [field]: reading[field] } : item;
  });
  return { ...series, items };
}
