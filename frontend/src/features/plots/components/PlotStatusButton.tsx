import type { Plot } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ActionDialog, ErrorBanner } from '../../../components/ui';
import { useAction, useAppDispatch } from '../../../hooks';
import { saveRecord } from '../../../store';

/** Marks an active plot as harvested, after confirmation, or reopens a harvested one. */
export function PlotStatusButton({ plot }: { plot: Plot }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const statusChange = useAction((status: Plot['status']) => {
    setIsConfirming(false);
    return dispatch(saveRecord('plots', { ...plot, status }));
  });

  return (
    <>
      <ErrorBanner error={statusChange.error} />
      {plot.status === 'active' ? (
        <ActionButton
          variant="outlined"
          icon="sickle"
          label={t('plots.markHarvested')}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <ActionButton
          variant="outlined"
          icon="restore"
          label={t('plots.reopen')}
          onPress={() => statusChange.run('active')}
        />
      )}
      {isConfirming && (
        <ActionDialog
          title={t('plots.harvestQuestion')}
          message={t('plots.harvestEffect')}
          confirmLabel={t('plots.harvestAnswer')}
          onConfirm={() => statusChange.run('harvested')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
