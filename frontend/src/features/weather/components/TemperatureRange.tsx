import type { DailyWeather } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row, ThemedText } from '../../../components/ui';
import { colors, cornerRadius, tones } from '../../../theme';
import { useWeatherFormats } from '../hooks/useWeatherFormats';

const BAR_HEIGHT = 8;
const LABEL_WIDTH = 28;
const MIN_WIDTH = 88;

interface TemperatureRangeProps {
  day: DailyWeather;
  /** The days that share the bar's scale. */
  week: DailyWeather[];
}

export function TemperatureRange({ day: { minTempC, maxTempC }, week }: TemperatureRangeProps) {
  const { t } = useTranslation();
  const { formatTemperature } = useWeatherFormats();
  const { fontScale } = useWindowDimensions();
  const weekTemperatures = week
    .flatMap((day) => [day.minTempC, day.maxTempC])
    .filter((value) => value !== null);
  const labels = { min: formatTemperature(minTempC), max: formatTemperature(maxTempC) };
  const labelStyle = { minWidth: LABEL_WIDTH * fontScale };

  return (
    <Row
      fill
      gap="xs"
      role="img"
      aria-label={t('weather.temperatureRange', labels)}
      style={{ minWidth: MIN_WIDTH * fontScale }}
    >
      <ThemedText color="secondary" align="right" style={labelStyle}>
        {labels.min}
      </ThemedText>
      <View style={styles.track}>
        {minTempC !== null && maxTempC !== null && (
          <>
            <View style={{ flexGrow: minTempC - Math.min(...weekTemperatures) }} />
            <View style={[styles.bar, { flexGrow: maxTempC - minTempC }]} />
            <View style={{ flexGrow: Math.max(...weekTemperatures) - maxTempC }} />
          </>
        )}
      </View>
      <ThemedText bold style={labelStyle}>
        {labels.max}
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    flexDirection: 'row',
    height: BAR_HEIGHT,
    borderRadius: cornerRadius.pill,
    backgroundColor: tones.neutral.fill,
  },
  bar: {
    minWidth: BAR_HEIGHT,
    borderRadius: cornerRadius.pill,
    backgroundColor: colors.temperature,
  },
});
