import { type Alert, isAlertActive, type Plot } from '@ritumitra/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletedRecordScreen } from '../../../components/sync';
import { IconNote, ScreenFrame, ScrollContent } from '../../../components/ui';
import { useAppDispatch, useNow, usePlotLabels, useRecord, useRuntime } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { MissingFieldPrompt, PumpFlowRow } from '../../irrigation';
import { AlertAnswerButtons } from '../components/AlertAnswerButtons';
import { AlertCalculation } from '../components/AlertCalculation';
import { AlertFollowUp } from '../components/AlertFollowUp';
import { AlertGuidance } from '../components/AlertGuidance';
import { AlertHero } from '../components/AlertHero';
import { AlertSharing } from '../components/AlertSharing';
import { AlertTags } from '../components/AlertTags';
import { IrrigationCaveat } from '../components/IrrigationCaveat';
import { changeAlertState } from '../store/alertThunks';

export function AlertDetailScreen({ route }: ScreenProps<'AlertDetail'>) {
  const { t } = useTranslation();
  const alert = useRecord('alerts', route.params.alertId);
  const plot = useRecord('plots', alert?.plotId);
  if (!alert || !plot) return <DeletedRecordScreen title={t('alerts.title')} />;
  return <AlertDetail key={alert.id} alert={alert} plot={plot} />;
}

function AlertDetail({ alert, plot }: { alert: Alert; plot: Plot }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestSync } = useRuntime();
  const { getPlotLabel } = usePlotLabels();
  const { formatDateTime } = useDateFormats();
  const now = useNow();
  const farm = useRecord('farms', alert.farmId);

  useEffect(() => {
    if (alert.state === 'new') dispatch(changeAlertState(alert.id, 'read')).catch(console.warn);
  }, [alert.id, alert.state, dispatch]);

  const inputs = alert.calculationInputs;
  // The crop and area that the alert was calculated for, which the plot may no longer have.
  const plotLabel = inputs.kind !== 'weather' && getPlotLabel({ ...inputs, name: plot.name });
  const subject = [plotLabel, farm?.name].filter(Boolean).join(' · ');
  const isActive = isAlertActive(alert);
  const isActiveIrrigation = isActive && alert.type === 'irrigation';

  return (
    <ScreenFrame
      title={t(`alerts.titles.${alert.type}`)}
      footer={isActive && <AlertAnswerButtons alert={alert} />}
    >
      <ScrollContent onRefresh={requestSync}>
        {isActiveIrrigation && <IrrigationCaveat alert={alert} plot={plot} />}
        <AlertHero inputs={inputs} subtitle={subject} isActive={isActive}>
          <AlertTags alert={alert} />
          {!isActive && (
            <IconNote
              icon="clock-outline"
              text={t('alerts.raisedAt', { time: formatDateTime(alert.createdAt, now) })}
            />
          )}
        </AlertHero>
        <AlertSharing alert={alert} subject={subject} />
        {isActive && 'pumpFlowLpm' in inputs && plot.pumpFlowLpm === null && (
          <PumpFlowRow plot={plot} />
        )}
        <AlertGuidance alert={alert} />
        {isActiveIrrigation && <MissingFieldPrompt plot={plot} />}
        <AlertCalculation alert={alert} />
        <AlertFollowUp alert={alert} plot={plot} />
      </ScrollContent>
    </ScreenFrame>
  );
}
