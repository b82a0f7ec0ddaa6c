import { useTranslation } from 'react-i18next';
import { ConfirmedAction, useToast } from '../../../components/ui';
import { useRuntime } from '../../../hooks';
import { stationApi } from '../store/stationApi';

export function UnlinkButton({ farmId }: { farmId: string }) {
  const { t } = useTranslation();
  const { requestSync } = useRuntime();
  const showToast = useToast();
  const [unlinkStation] = stationApi.useUnlinkFarmStationMutation();

  return (
    <ConfirmedAction
      icon="link-variant-off"
      label={t('station.unlink.action')}
      title={t('station.unlink.title')}
      message={t('station.unlink.message')}
      confirmLabel={t('station.unlink.confirm')}
      action={async () => {
        await unlinkStation(farmId).unwrap();
        await requestSync();
      }}
      onDone={() => showToast(t('station.unlink.done'))}
    />
  );
}
