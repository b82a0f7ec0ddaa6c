import type { CropPhase, Plot } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { ErrorBanner, StatusBanner } from '../../../components/ui';
import { useAction, useAppDispatch } from '../../../hooks';
import { saveRecord } from '../../../store';

/** Offers to close a plot that is past its calendar, and to reopen a harvested one. */
export function PlotStatusBanner({ plot, phase }: { plot: Plot; phase: CropPhase }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const statusChange = useAction((status: Plot['status']) =>
    dispatch(saveRecord('plots', { ...plot, status })),
  );

  return (
    <>
      {phase === 'past_calendar' && (
        <StatusBanner
          icon="sickle"
          message={t('calendar.pastCalendarMessage')}
          action={{
            label: t('plots.harvestAnswer'),
            onPress: () => statusChange.run('harvested'),
          }}
        />
      )}
      {phase === 'harvested' && (
        <StatusBanner
          tone="neutral"
          icon="lock-outline"
          message={t('plots.harvestedMessage')}
          action={{ label: t('plots.reopen'), onPress: () => statusChange.run('active') }}
        />
      )}
      <ErrorBanner error={statusChange.error} />
    </>
  );
}
