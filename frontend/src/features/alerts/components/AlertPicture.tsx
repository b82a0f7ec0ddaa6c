import type { CalculationInputs, WeatherHazard } from '@ritumitra/domain';
import { CropIllustration, Illustration, type IllustrationName } from '../../../components/ui';

const HAZARD_ILLUSTRATIONS: Record<WeatherHazard['kind'], IllustrationName> = {
  heavy_rain: 'weather-thunderstorm',
  heat: 'weather-sunny',
  cold: 'weather-clear-night',
  wind: 'weather-windy',
};

export function AlertPicture({ inputs }: { inputs: CalculationInputs }) {
  if (inputs.kind !== 'weather') return <CropIllustration cropId={inputs.cropId} />;
  const [hazard] = inputs.hazards;
  return hazard && <Illustration name={HAZARD_ILLUSTRATIONS[hazard.kind]} />;
}
