import { useNavigation } from '@react-navigation/native';
import { MISSING_VALUE_TEXT } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { MetricTile } from '../../../components/ui';
import { useIrrigationStatus } from '../../irrigation';
import { useLinkedStation } from '../hooks/useLinkedStation';
import { useLiveRefetch } from '../hooks/useLiveRefetch';
import { STATION_STATUS_STYLES } from '../stationStyles';

/** A longer status does not fit half of a narrow screen in large type. */
const MAX_LARGE_VALUE_LENGTH = 8;

/** The status of the farm's station, for a row of tiles. It opens the Station screen. */
export function StationTile({ farmId }: { farmId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { station, isLinked } = useLinkedStation(farmId);
  // The watering advice beside this tile quotes the station's latest reading.
  useLiveRefetch(farmId, useIrrigationStatus(farmId, { skip: !isLinked }));
  const statusText = station ? t(`station.status.${station.status}`) : MISSING_VALUE_TEXT;
  const value = isLinked ? statusText : t('station.notLinked');

  return (
    <MetricTile
      icon="access-point"
      label={t('station.shortName')}
      value={value}
      valueSize={value.length > MAX_LARGE_VALUE_LENGTH ? 'body' : 'title'}
      tone={station && STATION_STATUS_STYLES[station.status].tone}
      onPress={() => navigation.navigate('Station', { farmId })}
    />
  );
}
