import type { Plot } from '@ritumitra/domain';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { Column, CropIllustration, Row, ThemedText } from '../../../components/ui';
import { usePlotLabels, useRecord } from '../../../hooks';

/** A plot with its farm and season, which tell two plots of one crop apart. */
export function PlotDescription({ plot }: { plot: Plot }) {
  const { t } = useTranslation();
  const { getPlotLabel, getSeasonLabel } = usePlotLabels();
  const farm = useRecord('farms', plot.farmId);
  const details = compact([
    farm?.name,
    getSeasonLabel(plot),
    plot.status === 'harvested' && t('terms.harvested'),
  ]);

  return (
    <Row fill gap="md">
      <CropIllustration cropId={plot.cropId} size={40} />
      <Column fill>
        <ThemedText bold>{getPlotLabel(plot)}</ThemedText>
        <ThemedText size="label" color="secondary">
          {details.join(' · ')}
        </ThemedText>
      </Column>
    </Row>
  );
}
