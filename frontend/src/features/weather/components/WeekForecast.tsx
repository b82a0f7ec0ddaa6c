import { useNavigation } from '@react-navigation/native';
import { type FarmWeather, FORECAST_DAY_COUNT } from '@ritumitra/domain';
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
  const { formatDayMonth } = useDateFormats();
  const { current, hourly, daily } = weather;
  const lastDay = daily.at(-1);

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
        title={t('weather.days', { count: daily.length })}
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
      {lastDay && daily.length < FORECAST_DAY_COUNT && (
        <StatusBanner
          tone="neutral"
          icon="calendar-question"
          message={t('weather.short', { date: formatDayMonth(lastDay.date) })}
        />
      )}
    </>
  );
}
