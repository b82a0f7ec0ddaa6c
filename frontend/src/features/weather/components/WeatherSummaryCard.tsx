import { useNavigation } from '@react-navigation/native';
import { isForecastOutdated } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  Icon,
  IconTile,
  ListRow,
  Panel,
  Row,
  RowGroup,
  StatusTag,
} from '../../../components/ui';
import { useNow } from '../../../hooks';
import { spacing } from '../../../theme';
import type { FarmWeatherResult } from '../hooks/useFarmWeather';
import { useWeatherFormats } from '../hooks/useWeatherFormats';
import { SkySummary } from './SkySummary';
import { SprayAdvisoryFlag } from './SprayAdvisoryFlag';

const NO_WEATHER_MESSAGE_KEYS = {
  loading: 'common.loading',
  unsynced: 'weather.unsyncedTitle',
  missing: 'weather.missingTitle',
  failed: 'common.loadFailed',
  ready: 'weather.noCurrentHour',
} as const;

/** Today's weather in one card, which opens the Weather tab. */
export function WeatherSummaryCard({ result }: { result: FarmWeatherResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeRainChance } = useWeatherFormats();
  const now = useNow();
  const weather = result.status === 'ready' ? result.weather : undefined;
  const today = weather?.daily[0];
  const openWeather = () => navigation.navigate('FarmerTabs', { screen: 'Weather' });

  if (!weather?.current || !today) {
    return (
      <RowGroup>
        <ListRow
          title={t('tabs.weather')}
          subtitle={t(NO_WEATHER_MESSAGE_KEYS[result.status])}
          leading={<IconTile icon="weather-partly-cloudy" tone="water" />}
          onPress={openWeather}
        />
      </RowGroup>
    );
  }

  return (
    <Panel onPress={openWeather} hasPadding={false}>
      <Row gap="none" style={styles.summary}>
        <Column fill gap="xs">
          <SkySummary current={weather.current} detail={describeRainChance(today.precipProbPct)} />
          {isForecastOutdated(weather.fetchedAt, now) && (
            <StatusTag label={t('weather.outdatedTag')} icon="history" tone="caution" />
          )}
        </Column>
        <Icon name="chevron-right" size={24} />
      </Row>
      <SprayAdvisoryFlag day={today} now={now} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.md },
});
