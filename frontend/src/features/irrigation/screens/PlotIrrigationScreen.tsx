import { useNavigation } from '@react-navigation/native';
import type { Plot } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { DeletedRecordScreen, SyncStatusLine } from '../../../components/sync';
import {
  ActionButton,
  CropIllustration,
  EmptyView,
  ScreenFrame,
  ScrollContent,
} from '../../../components/ui';
import { useRecord } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { AdviceCard } from '../components/AdviceCard';
import { BalanceCorrections } from '../components/BalanceCorrections';
import { MissingFieldPrompt } from '../components/MissingFieldPrompt';
import { OutlookCharts } from '../components/OutlookCharts';
import { PumpFlowRow } from '../components/PumpFlowRow';
import { SeasonTotals } from '../components/SeasonTotals';
import { usePlotAdvice } from '../hooks/useFarmAdvice';

export function PlotIrrigationScreen({ route }: ScreenProps<'PlotIrrigation'>) {
  const { t } = useTranslation();
  const plot = useRecord('plots', route.params.plotId);
  if (!plot) return <DeletedRecordScreen title={t('activityTypes.irrigation')} />;
  return <PlotIrrigation plot={plot} />;
}

function PlotIrrigation({ plot }: { plot: Plot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { advice, query, refreshAdvice } = usePlotAdvice(plot);

  if (!advice) {
    return (
      <ScreenFrame title={t('activityTypes.irrigation')}>
        <EmptyView
          picture={<CropIllustration cropId={plot.cropId} size={72} />}
          title={t('irrigation.harvestedTitle')}
          message={t('irrigation.harvestedMessage')}
        />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      title={t('activityTypes.irrigation')}
      footer={
        <ActionButton
          icon="water-plus"
          label={t('irrigation.logWatering')}
          onPress={() =>
            navigation.navigate('ActivityForm', { plotId: plot.id, type: 'irrigation' })
          }
        />
      }
    >
      <ScrollContent onRefresh={refreshAdvice}>
        <SyncStatusLine updatedAt={query.currentData?.calculatedAt} />
        <AdviceCard advice={advice} query={query} />
        {advice.status && advice.kind !== 'not_sown' && (
          <>
            <OutlookCharts status={advice.status} />
            <SeasonTotals status={advice.status} />
          </>
        )}
        <PumpFlowRow plot={plot} />
        <MissingFieldPrompt plot={plot} />
        <BalanceCorrections plot={plot} />
      </ScrollContent>
    </ScreenFrame>
  );
}
