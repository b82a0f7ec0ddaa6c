import type { StationStatus } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '../../../components/ui';
import { STATION_STATUS_STYLES } from '../stationStyles';

export function StationStatusTag({ status }: { status: StationStatus }) {
  const { t } = useTranslation();
  return <StatusTag {...STATION_STATUS_STYLES[status]} label={t(`station.status.${status}`)} />;
}
