import { useTranslation } from 'react-i18next';
import { DeletedRecordScreen } from '../../../components/sync';
import { ScreenFrame } from '../../../components/ui';
import { useRecord } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { DayForecast } from '../components/DayForecast';
import { WeatherContent } from '../components/WeatherContent';

export function WeatherDayScreen({ route }: ScreenProps<'WeatherDay'>) {
  const { t } = useTranslation();
  const { farmId, date } = route.params;
  const farm = useRecord('farms', farmId);
  if (!farm) return <DeletedRecordScreen title={t('tabs.weather')} />;

  return (
    <ScreenFrame title={t('weather.dayTitle')}>
      <WeatherContent
        farmId={farmId}
        renderWeather={(weather, now) => (
          <DayForecast weather={weather} initialDate={date} now={now} />
        )}
      />
    </ScreenFrame>
  );
}
