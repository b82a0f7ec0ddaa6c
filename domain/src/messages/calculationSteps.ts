import { IRRIGATION_EFFICIENCIES } from '../irrigation';
import { SQUARE_METRES_PER_ACRE, formatNumber } from '../numbers';
import type { SoilSensorInputs, WaterBalanceInputs } from '../schemas/calculationInputs';
import type { Language } from '../schemas/common';
import type { CalculationStep } from './alertWording';
import type { MessageKey } from './catalogs/types';
import { formatMessage, formatMinutes } from './formatMessage';

type Step = [labelKey: Extract<MessageKey, `step${string}`>, expression: string, result: string];
type DepthFormatter = (depthMm: number) => string;

/** Returns the arithmetic from the values that the alert used to its litres and pump time. */
export function listCalculationSteps(
  inputs: SoilSensorInputs | WaterBalanceInputs,
  language: Language,
): CalculationStep[] {
  const { dose, pondingMm, pumpFlowLpm } = inputs;
  const formatDepth = (depthMm: number) =>
    formatMessage(language, 'millimetres', { value: formatNumber(depthMm, 2) });
  const areaM2 = inputs.areaAcres * SQUARE_METRES_PER_ACRE;
  const litres = formatMessage(language, 'litres', { value: formatNumber(dose.litres) });

  const { steps, refillMm } =
    inputs.kind === 'soil_sensor'
      ? explainSensorDepth(inputs, areaM2, formatDepth)
      : explainBalanceDepth(inputs, formatDepth);
  const depth = formatDepth(refillMm + pondingMm);
  if (pondingMm > 0) {
    steps.push(['stepPonding', `${formatDepth(refillMm)} + ${formatDepth(pondingMm)}`, depth]);
  }
  steps.push(['stepArea', `${depth} × ${formatNumber(areaM2, 2)}`, litres]);

  const efficiency = IRRIGATION_EFFICIENCIES[inputs.irrigation];
  if (dose.pumpMinutes !== null && efficiency !== null) {
    const flow = formatMessage(language, 'litresPerMinute', {
      value: formatNumber(pumpFlowLpm, 1),
    });
    const expression = `${litres} ÷ ${formatPercent(efficiency * 100)} ÷ ${flow}`;
    steps.push(['stepPump', expression, formatMinutes(language, dose.pumpMinutes)]);
  }
  return steps.map(([labelKey, expression, result]) => ({
    label: formatMessage(language, labelKey, {}),
    expression,
    result,
  }));
}

function explainSensorDepth(inputs: SoilSensorInputs, areaM2: number, formatDepth: DepthFormatter) {
  const deficitPct = inputs.fieldCapacityPct - inputs.vwcPct;
  const rootDepthMm = inputs.rootDepthM * 1000;
  const deficitMm = (deficitPct / 100) * rootDepthMm;
  const wettedAreaPct = inputs.wettedAreaPct ?? 100;
  const refillMm = (deficitMm * wettedAreaPct) / 100;
  const deficit = formatPercent(deficitPct);
  const steps: Step[] = [
    [
      'stepDeficit',
      `${formatPercent(inputs.fieldCapacityPct)} − ${formatPercent(inputs.vwcPct)}`,
      deficit,
    ],
  ];

  const isDefaultFormula =
    Math.abs((refillMm + inputs.pondingMm) * areaM2 - inputs.dose.litres) <= 1;
  if (!isDefaultFormula) {
    const formulaMm = inputs.dose.litres / areaM2 - inputs.pondingMm;
    steps.push(['stepFormula', deficit, formatDepth(formulaMm)]);
    return { steps, refillMm: formulaMm };
  }

  steps.push(['stepRootDepth', `${deficit} × ${formatDepth(rootDepthMm)}`, formatDepth(deficitMm)]);
  if (wettedAreaPct < 100) {
    const expression = `${formatDepth(deficitMm)} × ${formatPercent(wettedAreaPct)}`;
    steps.push(['stepWettedShare', expression, formatDepth(refillMm)]);
  }
  return { steps, refillMm };
}

function explainBalanceDepth(
  { totalAvailableMm, depletionMm, maxDoseMm }: WaterBalanceInputs,
  formatDepth: DepthFormatter,
) {
  const expression = `${formatDepth(totalAvailableMm)} − ${formatDepth(totalAvailableMm - depletionMm)}`;
  const steps: Step[] = [['stepDepletion', expression, formatDepth(depletionMm)]];
  if (depletionMm > maxDoseMm) {
    steps.push([
      'stepMaxDose',
      `${formatDepth(depletionMm)} > ${formatDepth(maxDoseMm)}`,
      formatDepth(maxDoseMm),
    ]);
  }
  return { steps, refillMm: Math.min(depletionMm, maxDoseMm) };
}

function formatPercent(value: number): string {
  return `${formatNumber(value, 2)}%`;
}
