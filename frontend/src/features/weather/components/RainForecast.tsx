import type { DailyWeather, HourlyWeather } from '@ritumitra/domain';
import type { StyleProp, ViewStyle } from 'react-native';
import { Column, ThemedText } from '../../../components/ui';
import { useWeatherFormats } from '../hooks/useWeatherFormats';
import { RainChance } from './RainChance';

interface RainForecastProps {
  period: HourlyWeather | DailyWeather;
  style: StyleProp<ViewStyle>;
}

/** The amount of rain in an hour or day, above its probability. */
export function RainForecast({ period, style }: RainForecastProps) {
  const { formatRain } = useWeatherFormats();
  return (
    <Column align="flex-end" style={style}>
      <ThemedText size="label" bold align="right" color={period.precipMm ? 'water' : 'text'}>
        {formatRain(period.precipMm)}
      </ThemedText>
      <RainChance period={period} />
    </Column>
  );
}
