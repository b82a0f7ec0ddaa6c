import { useNavigation } from '@react-navigation/native';
import type { Plot } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorBanner,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeading,
  useToast,
} from '../../../components/ui';
import { useAction, useAppDispatch, useRecord } from '../../../hooks';
import { saveRecord } from '../../../store';
import { usePlotAdvice } from '../hooks/useFarmAdvice';
import { RainDaySheet } from './RainDaySheet';
import { WateringDaySheet } from './WateringDaySheet';

interface BalanceCorrectionsProps {
  plot: Plot;
  /** Called after a correction that ends the current advice to water. */
  onCorrected?: () => void;
}

/** Lets the farmer correct what the advice assumed about watering, rain and the sensor. */
export function BalanceCorrections({ plot, onCorrected }: BalanceCorrectionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const farm = useRecord('farms', plot.farmId);
  const { advice } = usePlotAdvice(plot);
  const [openSheet, setOpenSheet] = useState<'watering' | 'rain' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const sensorRemoval = useAction(async () => {
    await dispatch(saveRecord('plots', { ...plot, usesSoilMoistureSensor: false }));
    showToast(t('common.saved'));
    onCorrected?.();
  });
  if (!farm || !advice || advice.kind === 'not_sown') return null;

  return (
    <>
      <SectionHeading icon="pencil" title={t('irrigation.corrections')} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="water-check" tone="water" />}
          title={t('irrigation.alreadyWatered')}
          onPress={() => setOpenSheet('watering')}
        />
        {advice.status?.dataSource === 'forecast' && (
          <ListRow
            leading={<IconTile icon="weather-sunny" tone="caution" />}
            title={t('irrigation.didNotRain')}
            onPress={() => setOpenSheet('rain')}
          />
        )}
        {advice.status?.dataSource === 'sensor' && plot.usesSoilMoistureSensor && (
          <ListRow
            leading={<IconTile icon="access-point-off" tone="caution" />}
            title={t('irrigation.sensorElsewhere')}
            onPress={() => sensorRemoval.run()}
          />
        )}
      </RowGroup>
      <ErrorBanner error={sensorRemoval.error} />
      {openSheet === 'watering' && (
        <WateringDaySheet
          plot={plot}
          onClose={closeSheet}
          onSaved={() => {
            closeSheet();
            onCorrected?.();
          }}
          onSelectOtherDay={() => {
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
