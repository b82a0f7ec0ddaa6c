import { useTranslation } from 'react-i18next';
import { DeletedRecordScreen } from '../../../components/sync';
import { ScreenFrame } from '../../../components/ui';
import { useRecord } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { StationDashboard } from '../components/StationDashboard';
import { StationLinkScreen } from './StationLinkScreen';

export function StationScreen({ route }: ScreenProps<'Station'>) {
  const { t } = useTranslation();
  const farm = useRecord('farms', route.params.farmId);
  if (!farm) return <DeletedRecordScreen title={t('terms.station')} />;
  if (farm.stationId === null) return <StationLinkScreen farm={farm} />;

  return (
    <ScreenFrame title={t('terms.station')}>
      <StationDashboard
        link={{ farmId: farm.id, stationId: farm.stationId }}
        farmName={farm.name}
      />
    </ScreenFrame>
  );
}
