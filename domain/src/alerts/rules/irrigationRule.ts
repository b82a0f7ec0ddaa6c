import round from 'lodash/round.js';
import { countDaysBetween } from '../../dates';
import {
  assessIrrigation,
  calculateDose,
  findLastWatering,
  isRainExpected,
  type IrrigationAssessment,
  type ProbeValue,
  type SoilMoisture,
} from '../../irrigation';
import type { AlertSeverity } from '../../schemas/alert';
import type { SoilSensorInputs, WaterBalanceInputs } from '../../schemas/calculationInputs';
import { getAlertActivityId } from '../alertIds';
import {
  NO_ALERT,
  PROBE_CHECK_CAUSE,
  type AlertCandidate,
  type RuleContext,
  type RuleResult,
} from '../types';

const DRY_SOIL_CAUSE = 'dry_soil';
const CRITICAL_USED_FRACTION = 0.75;
/** Points above the refill point at which moisture resolves a sensor alert. */
const RESOLVE_MARGIN_PCT = 2;

const KEEP_ALERT: RuleResult = { candidate: null, ongoingCauseKeys: [DRY_SOIL_CAUSE] };

export function applyIrrigationRule(context: RuleContext): RuleResult {
  const assessment = assessIrrigation(context.conditions, context.today, context.now);
  if (shouldKeepSensorAlert(context, assessment)) return KEEP_ALERT;

  const { decision, moisture } = assessment;
  if (decision === 'water_now') {
    return {
      candidate: buildWateringCandidate(context, assessment, moisture),
      ongoingCauseKeys: [],
    };
  }
  if (
    decision === 'check_probe' &&
    moisture.dataSource === 'sensor' &&
    !wasLoggedFromAlert(context) &&
    !wasLoggedAfterReading(context, moisture.probe)
  ) {
    return {
      candidate: buildProbeCheckCandidate(context, assessment, moisture.probe),
      ongoingCauseKeys: [],
    };
  }
  return NO_ALERT;
}

/** A sensor alert stays as it is while the probe reads just above the refill point. */
function shouldKeepSensorAlert(context: RuleContext, assessment: IrrigationAssessment): boolean {
  const alert = context.history.find(
    ({ isResolved, dataSource }) => !isResolved && dataSource === 'sensor',
  );
  if (alert === undefined) return false;

  const { decision, moisture, parameters } = assessment;
  return (
    decision === 'moist' &&
    moisture.dataSource === 'sensor' &&
    moisture.probe.vwcPct < parameters.soil.refillPointPct + RESOLVE_MARGIN_PCT &&
    !isRainExpected(assessment) &&
    alert.fingerprint.startsWith(`${buildFingerprint(assessment)},`)
  );
}

/** A `probe` value from before today's irrigation is no evidence of a fault. */
function wasLoggedAfterReading({ conditions, today }: RuleContext, probe: ProbeValue): boolean {
  return conditions.irrigations.some(
    ({ date, loggedAt }) =>
      date === today && loggedAt !== undefined && loggedAt.getTime() > probe.timeMs,
  );
}

/** The app queues Done and its activity separately; the activity must not rewrite the alert. */
function wasLoggedFromAlert({ history, conditions, today }: RuleContext): boolean {
  const alert = history.find(({ date }) => date === today);
  return (
    alert !== undefined &&
    conditions.irrigations.some(({ id }) => id === getAlertActivityId(alert.id))
  );
}

function buildFingerprint({
  conditions: { plot },
  parameters: { soil },
}: IrrigationAssessment): string {
  return [
    plot.cropId,
    plot.areaAcres,
    plot.irrigation,
    plot.soilType,
    plot.wettedAreaPct,
    plot.pumpFlowLpm,
    plot.usesSoilMoistureSensor,
    soil.refillPointPct,
    soil.fieldCapacityPct,
  ].join();
}

function buildWateringCandidate(
  context: RuleContext,
  assessment: IrrigationAssessment,
  moisture: SoilMoisture,
): AlertCandidate {
  const inputs = buildWateringInputs(context, assessment, moisture);
  const balanceValues =
    inputs.kind === 'water_balance'
      ? [inputs.depletionMm, inputs.lastWatering.date, inputs.hasProbeFault]
      : [];
  return {
    date: context.today,
    severity: getSeverity(context, moisture),
    dataSource: moisture.dataSource,
    calculationInputs: inputs,
    quantity: inputs.dose.litres,
    unit: 'L',
    causes: [{ key: DRY_SOIL_CAUSE }],
    fingerprint: [
      buildFingerprint(assessment),
      inputs.rainNext48hMm === null,
      ...balanceValues,
    ].join(),
  };
}

function getSeverity({ history, today }: RuleContext, moisture: SoilMoisture): AlertSeverity {
  if (moisture.usedFraction < CRITICAL_USED_FRACTION) return 'warn';
  const isFirstDay = !history.some(({ date }) => countDaysBetween(date, today) === 1);
  return moisture.dataSource === 'forecast' && isFirstDay ? 'warn' : 'critical';
}

function buildWateringInputs(
  { snapshot, conditions, today }: RuleContext,
  assessment: IrrigationAssessment,
  moisture: SoilMoisture,
): SoilSensorInputs | WaterBalanceInputs {
  const { plot, forecast } = conditions;
  const { rule, soil, pondingMm, maxDoseMm } = assessment.parameters;
  const commonInputs = {
    actionText: rule.actionText,
    irrigation: plot.irrigation,
    soilType: plot.soilType,
    wettedAreaPct: plot.irrigation === 'drip' ? plot.wettedAreaPct : null,
    pumpFlowLpm: plot.pumpFlowLpm,
    rainNext48hMm: forecast?.rainNext48hMm ?? null,
    pondingMm,
    dose: calculateDose(assessment, moisture),
    ...snapshot,
  };
  if (moisture.dataSource === 'sensor') {
    return {
      kind: 'soil_sensor',
      fieldCapacityPct: soil.fieldCapacityPct,
      rootDepthM: rule.condition.rootDepthM,
      ...describeProbe(assessment, moisture.probe),
      ...commonInputs,
    };
  }
  const { depletionMm, totalAvailableMm } = moisture.zone;
  return {
    kind: 'water_balance',
    depletionMm: round(depletionMm, 1),
    refillDepletionMm: round(soil.depletionFraction * totalAvailableMm, 1),
    totalAvailableMm: round(totalAvailableMm, 1),
    maxDoseMm,
    lastWatering: findLastWatering(conditions, today),
    hasProbeFault: assessment.hasProbeFault,
    ...commonInputs,
  };
}

function buildProbeCheckCandidate(
  { snapshot, today }: RuleContext,
  assessment: IrrigationAssessment,
  probe: ProbeValue,
): AlertCandidate {
  return {
    date: today,
    severity: 'info',
    dataSource: 'sensor',
    calculationInputs: { kind: 'probe_check', ...snapshot, ...describeProbe(assessment, probe) },
    quantity: null,
    unit: null,
    causes: [{ key: PROBE_CHECK_CAUSE }],
    fingerprint: buildFingerprint(assessment),
  };
}

function describeProbe({ parameters }: IrrigationAssessment, probe: ProbeValue) {
  return {
    vwcPct: probe.vwcPct,
    readingTs: new Date(probe.timeMs).toISOString(),
    refillPointPct: parameters.soil.refillPointPct,
  };
}
