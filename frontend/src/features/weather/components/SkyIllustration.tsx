import type { SkyCondition } from '@ritumitra/domain';
import { Icon, Illustration, type IllustrationName } from '../../../components/ui';

const ILLUSTRATION_NAMES: Record<SkyCondition, IllustrationName> = {
  sunny: 'weather-sunny',
  clear_night: 'weather-clear-night',
  partly_cloudy: 'weather-partly-cloudy',
  cloudy: 'weather-cloudy',
  light_rain: 'weather-light-rain',
  rain: 'weather-rain',
  heavy_rain: 'weather-thunderstorm',
  windy: 'weather-windy',
};

interface SkyIllustrationProps {
  condition: SkyCondition | null;
  size: number;
}

/** Shows a thermometer icon when `condition` is null. */
export function SkyIllustration({ condition, size }: SkyIllustrationProps) {
  if (condition === null) return <Icon name="thermometer" color="water" size={size} />;
  return <Illustration name={ILLUSTRATION_NAMES[condition]} size={size} />;
}
