import { useTranslation } from 'react-i18next';
import { DeletedRecordScreen, SyncStatusLine } from '../../../components/sync';
import { IconAction, ScreenFrame, ScrollContent } from '../../../components/ui';
import { usePlotLabels, useRecord, useRuntime } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { PumpFlowRow } from '../../irrigation';
import { CascadeDeleteButton } from '../components/CascadeDeleteButton';
import { PlotFacts } from '../components/PlotFacts';
import { PlotLinks } from '../components/PlotLinks';
import { PlotStagePanel } from '../components/PlotStagePanel';
import { PlotStatusButton } from '../components/PlotStatusButton';

export function PlotDetailScreen({ navigation, route }: ScreenProps<'PlotDetail'>) {
  const { t } = useTranslation();
  const { requestSync } = useRuntime();
  const { getPlotLabel } = usePlotLabels();
  const plot = useRecord('plots', route.params.plotId);
  if (!plot) return <DeletedRecordScreen title={t('terms.plot')} />;

  return (
    <ScreenFrame
      title={getPlotLabel(plot)}
      headerActions={
        <IconAction
          icon="pencil"
          color="inverse"
          label={t('plots.edit')}
          onPress={() => navigation.navigate('PlotForm', { farmId: plot.farmId, plotId: plot.id })}
        />
      }
    >
      <ScrollContent onRefresh={requestSync}>
        <SyncStatusLine />
        <PlotStagePanel plot={plot} />
        <PlotLinks plot={plot} />
        <PlotFacts plot={plot} />
        {plot.status === 'active' && <PumpFlowRow plot={plot} />}
        <PlotStatusButton plot={plot} />
        <CascadeDeleteButton
          entity="plots"
          recordId={plot.id}
          recordName={getPlotLabel(plot)}
          label={t('plots.delete')}
          onDeleted={() => navigation.goBack()}
        />
      </ScrollContent>
    </ScreenFrame>
  );
}
