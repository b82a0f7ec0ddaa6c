import { type DatedIrrigationStatus, formatNumber } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { TimeBarChart, TimeLineChart } from '../../../components/charts';
import { Panel, SectionHeading, Separator } from '../../../components/ui';
import { useToday } from '../../../hooks';
import { useDateFormats } from '../../../i18n';

const DAYS_PER_TICK = 7;

/** Soil moisture above rain and irrigation, on the same days. */
export function OutlookCharts({ status }: { status: DatedIrrigationStatus }) {
  const { t } = useTranslation();
  const { formatDayMonth } = useDateFormats();
  const today = useToday();
  const days = status.outlook.map((day) => ({
    ...day,
    label: day.date === today ? t('time.today') : formatDayMonth(day.date),
  }));
  const axisProps = {
    currentIndex: days.findIndex(({ date }) => date === status.date),
    tickMultiple: DAYS_PER_TICK,
  };
  return (
    <Panel>
      <SectionHeading icon="water" tone="water" title={t('sensors.soilMoistureVwc')} />
      <TimeLineChart
        {...axisProps}
        label={t('irrigation.moistureChart')}
        symbol="%"
        points={days.map(({ label, vwcPct }) => ({ label, value: vwcPct }))}
        forecastLabel={t('irrigation.withoutWatering')}
        referenceLine={{
          value: status.refillPointPct,
          label: t('irrigation.gauge.refill', { value: formatNumber(status.refillPointPct, 1) }),
        }}
      />
      <Separator />
      <SectionHeading icon="weather-pouring" tone="water" title={t('irrigation.waterChart')} />
      <TimeBarChart
        {...axisProps}
        label={t('irrigation.waterChart')}
        valueLabel={t('sensors.rainMm')}
        stackedLabel={t('activityTypes.irrigation')}
        points={days.map(({ label, rainMm, irrigationMm }) => ({
          label,
          value: rainMm,
          stackedValue: irrigationMm,
        }))}
      />
    </Panel>
  );
}
