import { getHourlyCondition, type HourlyWeather, type Timestamp } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Column, Panel, ThemedText } from '../../../components/ui';
import { useDateFormats } from '../../../i18n';
import { spacing } from '../../../theme';
import { useWeatherFormats } from '../hooks/useWeatherFormats';
import { RainChance } from './RainChance';
import { SkyIllustration } from './SkyIllustration';

const HOUR_COUNT = 24;

interface HourlyStripProps {
  hourly: HourlyWeather[];
  currentTime: Timestamp;
}

export function HourlyStrip({ hourly, currentTime }: HourlyStripProps) {
  const { t } = useTranslation();
  const { formatHour } = useDateFormats();
  const { formatTemperature } = useWeatherFormats();
  const hours = hourly.filter(({ time }) => time >= currentTime).slice(0, HOUR_COUNT);

  return (
    <Panel hasPadding={false}>
      <ScrollView
        horizontal
        tabIndex={0}
        role="region"
        aria-label={t('weather.nextHours')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.hours}
      >
        {hours.map((hour, index) => (
          <Column key={hour.time} accessible align="center" style={styles.hour}>
            <ThemedText
              size="label"
              bold={index === 0}
              color={index === 0 ? 'primary' : 'secondary'}
            >
              {index === 0 ? t('time.now') : formatHour(hour.time)}
            </ThemedText>
            <SkyIllustration condition={getHourlyCondition(hour)} size={32} />
            <ThemedText bold>{formatTemperature(hour.tempC)}</ThemedText>
            <RainChance period={hour} />
          </Column>
        ))}
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  hours: { paddingVertical: spacing.sm },
  hour: { minWidth: 58, paddingHorizontal: spacing.sm },
});
