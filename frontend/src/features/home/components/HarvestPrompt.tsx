import type { Plot } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  ActionDialog,
  Column,
  CropIllustration,
  ErrorBanner,
  Panel,
  Row,
  ThemedText,
} from '../../../components/ui';
import { useAction, useAppDispatch, usePlotLabels } from '../../../hooks';
import { saveRecord } from '../../../store';

export function HarvestPrompt({ plot }: { plot: Plot }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const plotLabel = usePlotLabels().getPlotLabel(plot);
  const [isConfirming, setIsConfirming] = useState(false);
  const saving = useAction(() => dispatch(saveRecord('plots', { ...plot, status: 'harvested' })));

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
      <ActionButton
        variant="outlined"
        icon="check-bold"
        label={t('plots.harvestAnswer')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ActionDialog
          title={plotLabel}
          message={t('plots.harvestEffect')}
          confirmLabel={t('plots.markHarvested')}
          onConfirm={saving.run}
          onCancel={() => setIsConfirming(false)}
        >
          <ErrorBanner error={saving.error} />
        </ActionDialog>
      )}
    </Panel>
  );
}
