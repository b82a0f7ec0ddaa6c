import { type IrrigationStatus, MISSING_VALUE_TEXT } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup } from '../../../components/ui';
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
    <RowGroup>
      <ListRow
        leading={<IconTile icon="cup-water" tone="water" />}
        title={t('units.litres', { count: Math.round(seasonLitres) })}
        subtitle={t('irrigation.seasonWater')}
      />
      <ListRow
        leading={<IconTile icon="calendar-check" tone="water" />}
        title={wasWatered ? formatDayMonth(lastWatering.date) : MISSING_VALUE_TEXT}
        subtitle={
          lastWatering?.source === 'probe'
            ? t('irrigation.lastFullLevel')
            : t('irrigation.lastWatering')
        }
      />
    </RowGroup>
  );
}
