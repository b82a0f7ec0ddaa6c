import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ActionDialog, ErrorBanner, useToast } from '../../../components/ui';
import { useAction, useRuntime } from '../../../hooks';
import { stationApi } from '../store/stationApi';

export function UnlinkButton({ farmId }: { farmId: string }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionButton
        variant="text"
        tone="danger"
        icon="link-variant-off"
        label={t('station.unlink.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <UnlinkDialog farmId={farmId} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function UnlinkDialog({ farmId, onClose }: { farmId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { requestSync } = useRuntime();
  const showToast = useToast();
  const [unlinkStation] = stationApi.useUnlinkFarmStationMutation();

  const unlinking = useAction(async () => {
    await unlinkStation(farmId).unwrap();
    await requestSync();
    showToast(t('station.unlink.done'));
    onClose();
  });

  return (
    <ActionDialog
      tone="danger"
      title={t('station.unlink.title')}
      message={t('station.unlink.message')}
      confirmLabel={t('station.unlink.confirm')}
      isLoading={unlinking.isRunning}
      onConfirm={unlinking.run}
      onCancel={onClose}
    >
      <ErrorBanner error={unlinking.error} />
    </ActionDialog>
  );
}
