import type { CanopyReading } from '../disease';
import type { IrrigationConditions } from '../irrigation';
import type { Alert } from '../schemas/alert';
import type { PestThreat, PlotSnapshot } from '../schemas/calculationInputs';
import type { IsoDate } from '../schemas/common';

/** Everything that the advice rules read about one plot. */
export interface PlotConditions extends IrrigationConditions {
  /** The station's last 24 hours, ascending. */
  canopyReadings: CanopyReading[];
}

/** One reason for an alert. `key` identifies it across days. */
export interface AlertCause {
  key: string;
  evidence?: PestThreat['evidence'];
}

/** The keys of the causes that the notification policy reads. */
export const PROBE_CHECK_CAUSE = 'probe_check';
export const RAIN_DELAY_CAUSE = 'rain_delay';

export function hasCause({ causes }: { causes: AlertCause[] }, key: string): boolean {
  return causes.some((cause) => cause.key === key);
}

/** The alert that a rule asks for. */
export interface AlertCandidate extends Pick<
  Alert,
  'date' | 'severity' | 'dataSource' | 'calculationInputs' | 'quantity' | 'unit'
> {
  causes: AlertCause[];
  /** The inputs whose change rewrites a stored alert even when severity and quantity stay. */
  fingerprint: string;
}

/** What the rules read of a stored alert; small, since every reading loads it. */
export interface TrackedAlert
  extends
    Pick<Alert, 'id' | 'plotId' | 'type' | 'state'>,
    Omit<AlertCandidate, 'calculationInputs' | 'unit'> {
  isResolved: boolean;
  /** The last day on which this alert, or one that it continues, was notified. */
  lastNotifiedDate: IsoDate | null;
}

/** The input of a rule, for a plot that is sown and not harvested. */
export interface RuleContext {
  conditions: PlotConditions;
  /** The plot's alerts of the rule's type; see `ALERT_HISTORY_DAYS`. */
  history: TrackedAlert[];
  snapshot: PlotSnapshot;
  /** Days since the start of the stage. */
  stageDay: number;
  /** True from the start of the stage until 7 days after it. */
  isStageStart: boolean;
  today: IsoDate;
  now: Date;
}

export interface RuleResult {
  candidate: AlertCandidate | null;
  /** Causes that still hold but ask for no new alert. Their stored alerts stay active. */
  ongoingCauseKeys: string[];
}

export const NO_ALERT: RuleResult = { candidate: null, ongoingCauseKeys: [] };
