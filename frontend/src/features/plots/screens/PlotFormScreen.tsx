import { MAX_PLOTS_PER_FARM } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletedRecordScreen } from '../../../components/sync';
import { EmptyView, ScreenFrame, useToast } from '../../../components/ui';
import { useAppSelector, useRecord } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { selectFarmPlots } from '../../../store';
import { PlotForm } from '../components/PlotForm';

export function PlotFormScreen({ navigation, route }: ScreenProps<'PlotForm'>) {
  const { farmId, plotId } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const farm = useRecord('farms', farmId);
  const plot = useRecord('plots', plotId);
  const plotCount = useAppSelector((state) => selectFarmPlots(state, farmId).length);
  // Read once, so that saving the last permitted plot does not replace its form.
  const [isAtLimit] = useState(plotCount >= MAX_PLOTS_PER_FARM);

  function openNewPlot(newPlotId: string): void {
    showToast(t('plots.added'));
    navigation.replace('PlotDetail', { plotId: newPlotId });
  }

  if (!farm || (plotId && !plot)) return <DeletedRecordScreen title={t('terms.plot')} />;
  if (plot)
    return <PlotForm key={plot.id} farm={farm} plot={plot} onSaved={() => navigation.goBack()} />;
  if (!isAtLimit) return <PlotForm farm={farm} onSaved={openNewPlot} />;
  return (
    <ScreenFrame title={t('plots.add')}>
      <EmptyView
        tone="caution"
        picture="sprout"
        title={t('errors.plot_limit_reached')}
        action={{
          label: t('farms.allPlots'),
          onPress: () => navigation.popTo('FarmDetail', { farmId }),
        }}
      />
    </ScreenFrame>
  );
}
