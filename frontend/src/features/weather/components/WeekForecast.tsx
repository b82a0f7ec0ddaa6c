import { useNavigation } from '@react-navigation/native';
import { type FarmWeather, isForecastShort } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { SectionHeading, StatusBanner } from '../../../components/ui';
import { useDateFormats } from '../../../i18n';
import { CurrentWeatherPanel } from './CurrentWeatherPanel';
import { DayCard } from './DayCard';
import { HourlyStrip } from './HourlyStrip';
import { StationWeatherPanel } from './StationWeatherPanel';

interface WeekForecastProps {
  farmId: string;
  weather: FarmWeather;
  now: Date;
}

export function WeekForecast({ farmId, weather, now }: WeekForecastProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormats();
  const { current, hourly, daily } = weather;
  const lastHour = hourly.at(-1);

  return (
    <>
      {current ? (
        <CurrentWeatherPanel current={current} />
      ) : (
        <StatusBanner message={t('weather.noCurrentHour')} />
      )}
      <StationWeatherPanel farmId={farmId} />
      {current && <HourlyStrip hourly={hourly} currentTime={current.time} />}

      <SectionHeading
        icon="calendar-week"
        title={t('units.days', { count: daily.length })}
        detail={t('weather.tapDay')}
      />
      {daily.map((day) => (
        <DayCard
          key={day.date}
          day={day}
          week={daily}
          now={now}
          onPress={() => navigation.navigate('WeatherDay', { farmId, date: day.date })}
        />
      ))}
      {lastHour && isForecastShort(weather) && (
        <StatusBanner
          tone="neutral"
          icon="calendar-question"
          message={t('weather.short', { time: formatDateTime(lastHour.time, now) })}
        />
      )}
    </>
  );
}
