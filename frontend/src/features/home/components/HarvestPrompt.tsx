import type { Plot } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import {
  Column,
  ConfirmedAction,
  CropIllustration,
  Panel,
  Row,
  ThemedText,
} from '../../../components/ui';
import { useAppDispatch, usePlotLabels } from '../../../hooks';
import { saveRecord } from '../../../store';

export function HarvestPrompt({ plot }: { plot: Plot }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const plotLabel = usePlotLabels().getPlotLabel(plot);

  return (
    <Panel>
      <Row gap="md">
        <CropIllustration cropId={plot.cropId} />
        <Column fill>
          <ThemedText bold>{t('plots.harvestQuestion')}</ThemedText>
          <ThemedText size="label" color="secondary">
            {plotLabel}
          </ThemedText>
        </Column>
      </Row>
      <ConfirmedAction
        variant="outlined"
        tone="primary"
        icon="check-bold"
        label={t('plots.harvestAnswer')}
        title={plotLabel}
        message={t('plots.harvestEffect')}
        confirmLabel={t('plots.markHarvested')}
        action={() => dispatch(saveRecord('plots', { ...plot, status: 'harvested' }))}
      />
    </Panel>
  );
}
