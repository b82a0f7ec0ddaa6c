import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Illustration, ListRow, RowGroup } from '../../../components/ui';
import { StationStatusTag, useLinkedStation } from '../../station';

export function StationRow({ farmId }: { farmId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { station, isLinked } = useLinkedStation(farmId);
  return (
    <RowGroup>
      <ListRow
        leading={<Illustration name="station" size={40} />}
        title={t('terms.station')}
        subtitle={isLinked ? t('farms.stationLinked') : t('farms.stationNotLinked')}
        onPress={() => navigation.navigate('Station', { farmId })}
      >
        {station && <StationStatusTag status={station.status} />}
      </ListRow>
    </RowGroup>
  );
}
