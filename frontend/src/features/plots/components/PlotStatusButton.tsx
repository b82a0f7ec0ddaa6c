import type { Plot } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton, ConfirmedAction, ErrorBanner } from '../../../components/ui';
import { useAction, useAppDispatch } from '../../../hooks';
import { saveRecord } from '../../../store';

/** Marks an active plot as harvested, after confirmation, or reopens a harvested one. */
export function PlotStatusButton({ plot }: { plot: Plot }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const saveStatus = (status: Plot['status']) => dispatch(saveRecord('plots', { ...plot, status }));
  const reopening = useAction(() => saveStatus('active'));

  if (plot.status === 'active') {
    return (
      <ConfirmedAction
        variant="outlined"
        tone="primary"
        icon="sickle"
        label={t('plots.markHarvested')}
        title={t('plots.harvestQuestion')}
        message={t('plots.harvestEffect')}
        confirmLabel={t('plots.harvestAnswer')}
        action={() => saveStatus('harvested')}
      />
    );
  }

  return (
    <>
      <ErrorBanner error={reopening.error} />
      <ActionButton
        variant="outlined"
        icon="restore"
        label={t('plots.reopen')}
        onPress={reopening.run}
      />
    </>
  );
}
