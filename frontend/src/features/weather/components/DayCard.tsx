import { type DailyWeather, toIndiaDate } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Panel, Row, ThemedText } from '../../../components/ui';
import { useDateFormats } from '../../../i18n';
import { spacing, tones } from '../../../theme';
import { useWeatherFormats } from '../hooks/useWeatherFormats';
import { RainForecast } from './RainForecast';
import { SkyIllustration } from './SkyIllustration';
import { SprayAdvisoryFlag } from './SprayAdvisoryFlag';
import { TemperatureRange } from './TemperatureRange';

// Equal in every card, so that the temperature bars line up.
const DAY_NAME_WIDTH = 52;
const RAIN_WIDTH = 66;

interface DayCardProps {
  day: DailyWeather;
  week: DailyWeather[];
  now: Date;
  onPress: () => void;
}

export function DayCard({ day, week, now, onPress }: DayCardProps) {
  const { t } = useTranslation();
  const { formatWeekday } = useDateFormats();
  const { describeSky } = useWeatherFormats();
  const { fontScale } = useWindowDimensions();

  return (
    <Panel
      testID="weather-day"
      onPress={onPress}
      hasPadding={false}
      style={day.hasSprayAdvisory && styles.flaggedCard}
    >
      <Row wrap gap="xs" style={styles.values}>
        <ThemedText bold style={{ minWidth: DAY_NAME_WIDTH * fontScale }}>
          {day.date === toIndiaDate(now) ? t('time.today') : formatWeekday(day.date)}
        </ThemedText>
        <View role="img" aria-label={describeSky(day.condition)}>
          <SkyIllustration condition={day.condition} size={36} />
        </View>
        <TemperatureRange day={day} week={week} />
        <RainForecast
          period={day}
          style={{ minWidth: RAIN_WIDTH * fontScale, marginLeft: 'auto' }}
        />
      </Row>
      <SprayAdvisoryFlag day={day} now={now} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  flaggedCard: { borderColor: tones.caution.border },
  values: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
