import type { StationStatus } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '../../../components/ui';
import { STATUS_APPEARANCES } from '../appearance';

export function StationStatusTag({ status }: { status: StationStatus }) {
  const { t } = useTranslation();
  return <StatusTag {...STATUS_APPEARANCES[status]} label={t(`station.status.${status}`)} />;
}
