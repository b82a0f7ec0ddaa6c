import type { DatedIrrigationStatus, Plot } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { IconNote } from '../../../components/ui';
import { useAppSelector, useToday } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { selectHasUnsentInputs } from '../store/adviceSelectors';
import { SoilGauge } from './SoilGauge';

/** The data behind the advice. Of an earlier day's status, only the date is shown. */
export function AdviceEvidence({ plot, status }: { plot: Plot; status: DatedIrrigationStatus }) {
  const { t } = useTranslation();
  const { formatDayMonth } = useDateFormats();
  const today = useToday();
  const hasUnsentInputs = useAppSelector((state) => selectHasUnsentInputs(state, plot));

  if (status.date < today) {
    const text = t('irrigation.outdated', { date: formatDayMonth(status.date) });
    return <IconNote isWarning icon="history" text={text} />;
  }
  return (
    <>
      <SoilGauge status={status} />
      {status.dataSource === 'forecast' && status.vwcPct !== null && (
        <IconNote icon="weather-cloudy-clock" text={t('irrigation.forecastBased')} />
      )}
      {status.hasProbeFault && (
        <IconNote isWarning icon="alert" text={t('irrigation.probeFault')} />
      )}
      {hasUnsentInputs && (
        <IconNote isWarning icon="cloud-upload-outline" text={t('irrigation.unsentInputs')} />
      )}
    </>
  );
}
