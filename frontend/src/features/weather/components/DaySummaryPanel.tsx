import { type DailyWeather, formatNumber } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { Column, Panel, Row, Separator, ThemedText } from '../../../components/ui';
import { formatRainAmount, useWeatherFormats } from '../hooks/useWeatherFormats';
import { SkyIllustration } from './SkyIllustration';
import { WeatherValues } from './WeatherValues';

export function DaySummaryPanel({ day }: { day: DailyWeather }) {
  const { t } = useTranslation();
  const { describeSky, formatPercent, formatTemperature } = useWeatherFormats();
  return (
    <Panel tone="water">
      <Row gap="xs" align="flex-start">
        <Column fill align="center">
          <SkyIllustration condition={day.condition} size={60} />
          <ThemedText size="label" bold align="center">
            {describeSky(day.condition)}
          </ThemedText>
        </Column>
        <Column fill accessible align="center">
          <ThemedText size="hero" bold>
            {formatTemperature(day.maxTempC)}
          </ThemedText>
          <ThemedText size="label" color="secondary">
            {t('weather.highest')}
          </ThemedText>
        </Column>
        <Column fill accessible align="center">
          <ThemedText size="hero" color="secondary">
            {formatTemperature(day.minTempC)}
          </ThemedText>
          <ThemedText size="label" color="secondary">
            {t('weather.lowest')}
          </ThemedText>
        </Column>
      </Row>
      <Separator tone="water" />
      <WeatherValues
        values={[
          {
            label: t('weather.windLabel'),
            icon: 'weather-windy',
            value: formatNumber(day.windKmh),
          },
          {
            label: t('weather.rainChance'),
            icon: 'umbrella',
            value: formatPercent(day.precipProbPct),
          },
          {
            label: t('sensors.rainMm'),
            icon: 'cup-water',
            value: formatRainAmount(day.precipMm),
            unit: t('units.millimetre'),
          },
        ]}
      />
    </Panel>
  );
}
