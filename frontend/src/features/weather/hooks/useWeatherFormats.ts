import {
  type DailyWeather,
  formatNumber,
  MISSING_VALUE_TEXT,
  type SkyCondition,
  type SprayWindow,
} from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { useDateFormats } from '../../../i18n';

/** Rain below this amount is shown to a tenth of a millimetre. */
const PRECISE_RAIN_LIMIT_MM = 10;

export function formatRainAmount(rainMm: number | null): string {
  return formatNumber(rainMm, rainMm !== null && rainMm < PRECISE_RAIN_LIMIT_MM ? 1 : 0);
}

function createNullableFormat(format: (value: number) => string) {
  return (value: number | null) => (value === null ? MISSING_VALUE_TEXT : format(value));
}

/** Returns formats that write a missing value as a dash with no unit. */
export function useWeatherFormats() {
  const { t } = useTranslation();
  const { formatHour } = useDateFormats();
  const formatPercent = createNullableFormat((value) => `${formatNumber(value)}%`);
  const formatWind = createNullableFormat((value) =>
    t('units.kilometresPerHour', { value: formatNumber(value) }),
  );
  const describeWind = (windKmh: number | null) =>
    t('weather.windValue', { speed: formatWind(windKmh) });
  const describeRainChance = (chancePct: number | null) =>
    t('weather.rainChanceValue', { chance: formatPercent(chancePct) });

  return {
    formatPercent,
    formatTemperature: createNullableFormat((value) => `${formatNumber(value)}°`),
    formatRain: createNullableFormat((value) =>
      t('units.millimetres', { value: formatRainAmount(value) }),
    ),
    describeWind,
    describeRainChance,
    describeSky: (condition: SkyCondition | null) =>
      condition ? t(`skyConditions.${condition}`) : t('weather.temperature'),
    describeSprayReason: (
      day: DailyWeather,
      reason: DailyWeather['sprayAdvisoryReasons'][number],
    ) => (reason === 'rain' ? describeRainChance(day.precipProbPct) : describeWind(day.windKmh)),
    describeSprayWindows: (windows: SprayWindow[]) =>
      windows
        .map(({ start, end }) =>
          t('spraying.window', { start: formatHour(start), end: formatHour(end) }),
        )
        .join(', '),
  };
}
