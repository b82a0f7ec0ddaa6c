import type { CurrentWeather } from '@ritumitra/domain';
import { useWindowDimensions } from 'react-native';
import { Column, Row, ThemedText } from '../../../components/ui';
import { useWeatherFormats } from '../hooks/useWeatherFormats';
import { SkyIllustration } from './SkyIllustration';

const MIN_DESCRIPTION_WIDTH = 96;

interface SkySummaryProps {
  current: CurrentWeather;
  detail: string;
  isHero?: boolean;
}

/** The present sky and temperature: a picture, a number and words. */
export function SkySummary({ current, detail, isHero = false }: SkySummaryProps) {
  const { describeSky, formatTemperature } = useWeatherFormats();
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap={isHero ? 'md' : 'sm'}>
      <SkyIllustration condition={current.condition} size={isHero ? 64 : 48} />
      <ThemedText size={isHero ? 'hero' : 'metric'} bold>
        {formatTemperature(current.tempC)}
      </ThemedText>
      <Column fill style={{ minWidth: MIN_DESCRIPTION_WIDTH * fontScale }}>
        <ThemedText bold>{describeSky(current.condition)}</ThemedText>
        <ThemedText size="label" color="secondary">
          {detail}
        </ThemedText>
      </Column>
    </Row>
  );
}
