import { type FarmWeather, type IsoDate, toIndiaDate } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeBarChart } from '../../../components/charts';
import { Panel, SectionHeading } from '../../../components/ui';
import { useDateFormats } from '../../../i18n';
import { DayStepper } from './DayStepper';
import { DaySummaryPanel } from './DaySummaryPanel';
import { HourlyTable } from './HourlyTable';
import { SprayPanel } from './SprayPanel';

interface DayForecastProps {
  weather: FarmWeather;
  initialDate: IsoDate;
  now: Date;
}

export function DayForecast({ weather, initialDate, now }: DayForecastProps) {
  const { t } = useTranslation();
  const { formatHour } = useDateFormats();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  // The selected day leaves the forecast at midnight.
  const day = weather.daily.find(({ date }) => date === selectedDate) ?? weather.daily[0];
  if (!day) return null;

  const hours = weather.hourly.filter(({ time }) => toIndiaDate(new Date(time)) === day.date);
  const currentTime = weather.current?.time ?? now.toISOString();

  return (
    <>
      <DayStepper
        date={day.date}
        today={toIndiaDate(now)}
        availableDates={weather.daily.map(({ date }) => date)}
        onChange={setSelectedDate}
      />
      <DaySummaryPanel day={day} />
      <SprayPanel day={day} now={now} />
      {Boolean(day.precipMm) && (
        <>
          <SectionHeading icon="weather-pouring" tone="water" title={t('weather.hourlyRain')} />
          <Panel>
            <TimeBarChart
              label={t('weather.hourlyRain')}
              valueLabel={t('units.millimetre')}
              points={hours.map(({ time, precipMm }) => ({
                label: formatHour(time),
                value: precipMm,
              }))}
              tickMultiple={3}
            />
          </Panel>
        </>
      )}
      <SectionHeading icon="clock-outline" title={t('weather.hourByHour')} />
      <HourlyTable hours={hours.filter(({ time }) => time >= currentTime)} />
    </>
  );
}
