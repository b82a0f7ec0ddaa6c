import { useNavigation } from '@react-navigation/native';
import type { Plot } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup, SectionHeading } from '../../../components/ui';
import { useRecord } from '../../../hooks';
import { usePlotAdvice } from '../hooks/useFarmAdvice';
import { RainDaySheet } from './RainDaySheet';
import { WateringDaySheet } from './WateringDaySheet';

/** Lets the farmer correct what the advice assumed about watering and rain. */
export function BalanceCorrections({ plot, onWatered }: { plot: Plot; onWatered?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const farm = useRecord('farms', plot.farmId);
  const { advice } = usePlotAdvice(plot);
  const [openSheet, setOpenSheet] = useState<'watering' | 'rain' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  if (!farm || !advice || advice.kind === 'not_sown') return null;

  return (
    <>
      <SectionHeading icon="pencil" title={t('irrigation.corrections')} />
      <RowGroup>
        <ListRow
          leading={<IconTile name="water-check" tone="water" />}
          title={t('irrigation.alreadyWatered')}
          onPress={() => setOpenSheet('watering')}
        />
        {advice.status?.dataSource === 'forecast' && (
          <ListRow
            leading={<IconTile name="weather-sunny" tone="caution" />}
            title={t('irrigation.didNotRain')}
            onPress={() => setOpenSheet('rain')}
          />
        )}
      </RowGroup>
      {openSheet === 'watering' && (
        <WateringDaySheet
          plot={plot}
          onClose={closeSheet}
          onSaved={() => {
            closeSheet();
            onWatered?.();
          }}
          onChooseOtherDay={() => {
            closeSheet();
            navigation.navigate('ActivityForm', { plotId: plot.id, type: 'irrigation' });
          }}
        />
      )}
      {openSheet === 'rain' && advice.status && (
        <RainDaySheet farm={farm} outlook={advice.status.outlook} onClose={closeSheet} />
      )}
    </>
  );
}
