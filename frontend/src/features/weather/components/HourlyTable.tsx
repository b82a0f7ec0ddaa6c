import { formatNumber, getHourlyCondition, type HourlyWeather } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, RowGroup, ThemedText } from '../../../components/ui';
import { useDateFormats } from '../../../i18n';
import { spacing } from '../../../theme';
import { useWeatherFormats } from '../hooks/useWeatherFormats';
import { RainForecast } from './RainForecast';
import { SkyIllustration } from './SkyIllustration';

export function HourlyTable({ hours }: { hours: HourlyWeather[] }) {
  const { t } = useTranslation();
  const { formatHour } = useDateFormats();
  const { describeWind, formatTemperature } = useWeatherFormats();

  return (
    <RowGroup>
      {hours.map((hour) => (
        <Row key={hour.time} accessible gap="none" style={styles.row}>
          <ThemedText size="label" bold style={styles.timeCell}>
            {formatHour(hour.time)}
          </ThemedText>
          <Row fill wrap gap="xs">
            <SkyIllustration condition={getHourlyCondition(hour)} size={26} />
            <ThemedText size="label" bold>
              {formatTemperature(hour.tempC)}
            </ThemedText>
          </Row>
          <Column fill align="center" role="img" aria-label={describeWind(hour.windKmh)}>
            <Row gap="xs">
              <Icon name="weather-windy" size={14} />
              <ThemedText size="label" bold>
                {formatNumber(hour.windKmh)}
              </ThemedText>
            </Row>
            <ThemedText size="caption" color="secondary">
              {t('weather.windUnit')}
            </ThemedText>
          </Column>
          <RainForecast period={hour} style={styles.rainCell} />
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  timeCell: { flex: 1.35 },
  rainCell: { flex: 1.15 },
});
