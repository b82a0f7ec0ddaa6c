import { formatNumber, type IrrigationStatus, MISSING_VALUE_TEXT } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { MetricTile, Row } from '../../../components/ui';
import { useDateFormats } from '../../../i18n';

export function SeasonTotals({
  status: { seasonLitres, lastWatering },
}: {
  status: IrrigationStatus;
}) {
  const { t } = useTranslation();
  const { formatDayMonth } = useDateFormats();
  const wasWatered = lastWatering !== null && lastWatering.source !== 'sowing';
  return (
    <Row>
      <MetricTile
        icon="cup-water"
        label={t('irrigation.seasonWater')}
        value={formatNumber(seasonLitres)}
        unit={t('units.litre')}
        valueSize="title"
      />
      <MetricTile
        icon="calendar-check"
        label={t('irrigation.lastWatering')}
        value={wasWatered ? formatDayMonth(lastWatering.date) : MISSING_VALUE_TEXT}
        valueSize="title"
      />
    </Row>
  );
}
