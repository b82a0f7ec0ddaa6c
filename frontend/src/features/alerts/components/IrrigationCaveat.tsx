import type { Alert, Plot } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../../components/ui';
import { useAppSelector, useToday } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { selectHasUnsentInputs, usePlotAdvice } from '../../irrigation';

/** Warns when the phone knows more than the server did when it raised the alert. */
export function IrrigationCaveat({ alert, plot }: { alert: Alert; plot: Plot }) {
  const { t } = useTranslation();
  const { formatDayMonth } = useDateFormats();
  const today = useToday();
  const { advice } = usePlotAdvice(plot);
  const hasUnsentInputs = useAppSelector((state) => selectHasUnsentInputs(state, plot));

  if (advice?.kind === 'watered') {
    return (
      <StatusBanner
        icon="water-check"
        message={t('alerts.wateringNotCounted', { date: formatDayMonth(advice.date) })}
      />
    );
  }
  if (alert.date < today) {
    return (
      <StatusBanner
        icon="history"
        message={t('alerts.outdated', { date: formatDayMonth(alert.date) })}
      />
    );
  }
  return (
    hasUnsentInputs && (
      <StatusBanner icon="cloud-upload-outline" message={t('irrigation.unsentInputs')} />
    )
  );
}
