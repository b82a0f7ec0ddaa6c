import type { IrrigationDose } from '../schemas/calculationInputs';
import type { IsoDate } from '../schemas/common';
import type { IrrigationConditions, ProbeValue } from './conditions';
import { calculateBalanceDose, calculateSensorDose } from './doses';
import { findIrrigationPause, getIrrigationParameters } from './parameters';
import { readProbe } from './probe';
import { hasProbeMissedIrrigation } from './probeCheck';
import { getUsedFraction, type RootZone } from './rootZone';
import { toUsedFraction } from './soils';
import { replayWaterBalance, type BalanceInputs } from './waterBalance';

/** `usedFraction` is the share of the available water that the crop has used. */
export type SoilMoisture = { usedFraction: number; isDry: boolean } & (
  { dataSource: 'sensor'; probe: ProbeValue } | { dataSource: 'forecast'; zone: RootZone }
);

type IrrigationDecision =
  | { decision: 'not_sown' | 'dry_off' | 'no_data'; moisture: null }
  | { decision: 'water_now' | 'wait_for_rain' | 'check_probe' | 'moist'; moisture: SoilMoisture };

export type IrrigationAssessment = BalanceInputs & { hasProbeFault: boolean } & IrrigationDecision;

/** Decides whether the plot needs water. Both its alert and its status are built from this. */
export function assessIrrigation(
  conditions: IrrigationConditions,
  today: IsoDate,
  now: Date,
): IrrigationAssessment {
  const { plot, crop } = conditions;
  const probe = readProbe(conditions, now);
  const parameters = getIrrigationParameters(plot, crop, today);
  const finding = decideIrrigation({ conditions, parameters, today }, probe.value);
  return { conditions, parameters, today, hasProbeFault: probe.hasFault, ...finding };
}

export function calculateDose(
  { conditions, parameters }: BalanceInputs,
  moisture: SoilMoisture,
): IrrigationDose {
  return moisture.dataSource === 'sensor'
    ? calculateSensorDose(conditions.plot, parameters, moisture.probe.vwcPct)
    : calculateBalanceDose(conditions.plot, parameters, moisture.zone.depletionMm);
}

export function isRainExpected({ conditions, parameters }: BalanceInputs): boolean {
  return (conditions.forecast?.rainNext48hMm ?? 0) >= parameters.rule.condition.rainThresholdMm;
}

function decideIrrigation(inputs: BalanceInputs, probe: ProbeValue | null): IrrigationDecision {
  const { plot, crop } = inputs.conditions;
  const pause = findIrrigationPause(plot, crop, inputs.today);
  if (pause) return { decision: pause, moisture: null };

  const moisture = probe ? measureMoisture(inputs, probe) : estimateMoisture(inputs);
  if (moisture === null) return { decision: 'no_data', moisture };
  if (!moisture.isDry) return { decision: 'moist', moisture };

  if (probe && hasProbeMissedIrrigation(inputs)) return { decision: 'check_probe', moisture };

  return { decision: isRainExpected(inputs) ? 'wait_for_rain' : 'water_now', moisture };
}

function measureMoisture({ parameters: { soil } }: BalanceInputs, probe: ProbeValue): SoilMoisture {
  return {
    dataSource: 'sensor',
    probe,
    usedFraction: toUsedFraction(soil, probe.vwcPct),
    isDry: probe.vwcPct < soil.refillPointPct,
  };
}

function estimateMoisture(inputs: BalanceInputs): SoilMoisture | null {
  const zone = replayWaterBalance(inputs).at(-1);
  if (zone === undefined) return null;
  const usedFraction = getUsedFraction(zone);
  const isDry = usedFraction >= inputs.parameters.soil.depletionFraction;
  return { dataSource: 'forecast', zone, usedFraction, isDry };
}
