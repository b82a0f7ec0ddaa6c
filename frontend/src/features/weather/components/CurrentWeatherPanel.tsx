import type { CurrentWeather } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { Panel, Separator } from '../../../components/ui';
import { formatRainAmount, useWeatherFormats } from '../hooks/useWeatherFormats';
import { SkySummary } from './SkySummary';
import { WeatherValues } from './WeatherValues';

export function CurrentWeatherPanel({ current }: { current: CurrentWeather }) {
  const { t } = useTranslation();
  const { describeWind, formatPercent } = useWeatherFormats();
  return (
    <Panel tone="water" testID="current-weather">
      <SkySummary isHero current={current} detail={describeWind(current.windKmh)} />
      <Separator tone="water" />
      <WeatherValues
        values={[
          { label: t('sensors.rhPct'), icon: 'water-percent', value: formatPercent(current.rhPct) },
          {
            label: t('weather.rainChance'),
            icon: 'umbrella',
            value: formatPercent(current.precipProbPct),
          },
          {
            label: t('weather.rainSoFar'),
            icon: 'cup-water',
            value: formatRainAmount(current.rainTodayMm),
            unit: t('units.millimetre'),
          },
        ]}
      />
    </Panel>
  );
}
