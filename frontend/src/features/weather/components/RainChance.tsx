import type { DailyWeather, HourlyWeather } from '@ritumitra/domain';
import { Icon, Row, ThemedText } from '../../../components/ui';
import { useWeatherFormats } from '../hooks/useWeatherFormats';

/** An umbrella and a percentage, in blue when rain is forecast for the hour or day. */
export function RainChance({ period }: { period: HourlyWeather | DailyWeather }) {
  const { describeRainChance, formatPercent } = useWeatherFormats();
  const color = period.precipMm ? 'water' : 'secondary';
  return (
    <Row gap="xs" role="img" aria-label={describeRainChance(period.precipProbPct)}>
      <Icon name="umbrella" color={color} size={13} />
      <ThemedText size="caption" color={color}>
        {formatPercent(period.precipProbPct)}
      </ThemedText>
    </Row>
  );
}
