import { type AdviceKind, calculatePumpMinutes } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import {
  Column,
  CropIllustration,
  Icon,
  Panel,
  PictureTile,
  Row,
  ThemedText,
} from '../../../components/ui';
import { usePlotLabels } from '../../../hooks';
import { getFailureCode } from '../../../services/httpClient';
import { formatPumpTime } from '../formatPumpTime';
import { useAdviceDescription } from '../hooks/useAdviceDescription';
import type { PlotAdvice } from '../store/adviceSelectors';
import { AdviceEvidence } from './AdviceEvidence';
import { LitresFigure } from './LitresFigure';

/** The status's soil moisture does not describe the plot in these states. */
const KINDS_WITHOUT_EVIDENCE: AdviceKind[] = ['watered', 'awaiting_reading', 'not_sown'];

interface AdviceCardProps {
  advice: PlotAdvice;
  /** The status query, which tells why a plot has no advice. */
  query: { isFetching: boolean; error?: unknown };
  onPress?: () => void;
}

/** One plot's irrigation advice, with its dose and soil moisture. */
export function AdviceCard({ advice, query, onPress }: AdviceCardProps) {
  const { t } = useTranslation();
  const { getPlotLabel } = usePlotLabels();
  const { title, message, icon, tone } = useAdviceDescription(advice);
  const { kind, plot, status } = advice;
  const dueDose = kind === 'water_now' ? advice.dose : null;
  // From the plot, so that a flow that was entered offline counts at once.
  const pumpMinutes = dueDose && calculatePumpMinutes(dueDose.litres, plot);
  const pumpTime = pumpMinutes === null ? null : formatPumpTime(pumpMinutes, t);

  function getMessage(): string {
    if (pumpTime) return t('irrigation.pumpFor', { duration: pumpTime });
    if (kind !== 'unavailable') return message;
    if (query.isFetching) return t('common.loading');
    const failureCode = query.error ? getFailureCode(query.error) : 'network_unavailable';
    return failureCode === 'network_unavailable' ? message : t(`errors.${failureCode}`);
  }

  return (
    <Panel tone={tone} onPress={onPress} testID="advice-card">
      <Row gap="md">
        <PictureTile>
          <CropIllustration cropId={plot.cropId} size={44} />
        </PictureTile>
        <Column fill>
          <ThemedText size="title" bold color={tone}>
            {title}
          </ThemedText>
          <ThemedText size="label">{getPlotLabel(plot)}</ThemedText>
        </Column>
        {onPress && <Icon name="chevron-right" color={tone} size={26} />}
      </Row>
      {dueDose && <LitresFigure litres={dueDose.litres} tone={tone} />}
      <Row>
        <Icon name={pumpTime ? 'timer-outline' : icon} color={tone} size={22} />
        <ThemedText emphasis={pumpTime ? [pumpTime] : []}>{getMessage()}</ThemedText>
      </Row>
      {status && !KINDS_WITHOUT_EVIDENCE.includes(kind) && (
        <AdviceEvidence plot={plot} status={status} />
      )}
    </Panel>
  );
}
