import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Panel, Row, ThemedText } from '../../../components/ui';
import { useLinkedStation } from '../../station';
import { formatRainAmount, useWeatherFormats } from '../hooks/useWeatherFormats';
import { WeatherValues } from './WeatherValues';

/** What the farm's station measures. Renders nothing unless the station is online. */
export function StationWeatherPanel({ farmId }: { farmId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent, formatTemperature } = useWeatherFormats();
  const { station } = useLinkedStation(farmId);
  if (station?.status !== 'online' || !station.latestReading) return null;

  const { airTempC, rhPct } = station.latestReading;
  if ([airTempC, rhPct, station.rainTodayMm].every((value) => value === null)) return null;

  return (
    <Panel tone="primary" onPress={() => navigation.navigate('Station', { farmId })}>
      <Row>
        <Icon name="access-point" color="primary" />
        <Column fill>
          <ThemedText size="label" bold color="primary">
            {t('weather.measured')}
          </ThemedText>
        </Column>
        <Icon name="chevron-right" color="primary" />
      </Row>
      <WeatherValues
        values={[
          { label: t('sensors.rhPct'), icon: 'water-percent', value: formatPercent(rhPct) },
          { label: t('sensors.airTempC'), icon: 'thermometer', value: formatTemperature(airTempC) },
          {
            label: t('weather.rainSoFar'),
            icon: 'cup-water',
            value: formatRainAmount(station.rainTodayMm),
            unit: t('units.millimetre'),
          },
        ]}
      />
    </Panel>
  );
}
