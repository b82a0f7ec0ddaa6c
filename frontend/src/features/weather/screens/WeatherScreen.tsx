import { useTranslation } from 'react-i18next';
import { ScreenFrame, ScrollContent } from '../../../components/ui';
import { useAppSelector } from '../../../hooks';
import { selectCurrentFarm } from '../../../store';
import { FarmChip, FirstFarmCard } from '../../farms';
import { WeatherContent } from '../components/WeatherContent';
import { WeekForecast } from '../components/WeekForecast';

export function WeatherScreen() {
  const { t } = useTranslation();
  const farm = useAppSelector(selectCurrentFarm);
  return (
    <ScreenFrame title={t('tabs.weather')} hasBackButton={false} headerActions={<FarmChip />}>
      {farm ? (
        <WeatherContent
          key={farm.id}
          farmId={farm.id}
          renderWeather={(weather, now) => (
            <WeekForecast farmId={farm.id} weather={weather} now={now} />
          )}
        />
      ) : (
        <ScrollContent>
          <FirstFarmCard />
        </ScrollContent>
      )}
    </ScreenFrame>
  );
}
