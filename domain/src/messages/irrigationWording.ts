import { localizeText } from '../localization';
import { formatNumber } from '../numbers';
import type {
  ProbeCheckInputs,
  SoilSensorInputs,
  WaterBalanceInputs,
} from '../schemas/calculationInputs';
import type { Language } from '../schemas/common';
import type { AlertReason, AlertWording } from './alertWording';
import { listCalculationSteps } from './calculationSteps';
import { formatDayAndMonth, formatMessage, formatMinutes } from './formatMessage';

type WateringInputs = SoilSensorInputs | WaterBalanceInputs;
type SoilWording = Pick<AlertWording, 'summary' | 'reasons'>;

const LAST_WATERING_KEYS = {
  sowing: 'noIrrigationSinceSowing',
  irrigation: 'lastIrrigation',
  probe: 'lastFullProbe',
} as const;

export function describeWatering(inputs: WateringInputs, language: Language): AlertWording {
  const soil =
    inputs.kind === 'soil_sensor'
      ? describeProbeValue(inputs, language)
      : describeBalance(inputs, language);
  const rainText = describeRainForecast(inputs.rainNext48hMm, language);
  const isRainfed = inputs.irrigation === 'rainfed';
  const litres = formatNumber(inputs.dose.litres);
  return {
    title: formatMessage(language, isRainfed ? 'rainfedTitle' : 'waterTitle', { litres }),
    heading: formatMessage(language, isRainfed ? 'rainfedTitle' : 'waterToday', {}),
    summary: soil.summary,
    reasons: [...soil.reasons, { topic: 'rain', text: rainText }],
    actions: listWateringActions(inputs, language),
    steps: listCalculationSteps(inputs, language),
  };
}

export function describeProbeCheck(inputs: ProbeCheckInputs, language: Language): AlertWording {
  const soil = describeProbeValue(inputs, language);
  return {
    title: formatMessage(language, 'probeCheckTitle', {}),
    summary: soil.summary,
    reasons: [
      { topic: 'probe', text: formatMessage(language, 'probeCheckReason', {}) },
      ...soil.reasons,
    ],
    actions: [formatMessage(language, 'probeCheckAction', {})],
  };
}

function describeRainForecast(rainMm: number | null, language: Language): string {
  if (rainMm === null) return formatMessage(language, 'rainUnknown', {});
  if (rainMm === 0) return formatMessage(language, 'noRainAhead', {});
  return formatMessage(language, 'rainAhead', { rain: formatNumber(rainMm, 1) });
}

function describeProbeValue(
  inputs: SoilSensorInputs | ProbeCheckInputs,
  language: Language,
): SoilWording {
  const { vwcPct, refillPointPct } = inputs;
  // One decimal matches the gauge. A second avoids "22% is below 22%".
  const decimalCount = formatNumber(vwcPct, 1) === formatNumber(refillPointPct, 1) ? 2 : 1;
  const values = {
    vwc: formatNumber(vwcPct, decimalCount),
    refill: formatNumber(refillPointPct, decimalCount),
  };
  return {
    summary: formatMessage(language, 'probeSummary', values),
    reasons: [{ topic: 'soil', text: formatMessage(language, 'probeReason', values) }],
  };
}

function describeBalance(inputs: WaterBalanceInputs, language: Language): SoilWording {
  const depletion = formatNumber(inputs.depletionMm, 1);
  const date = formatDayAndMonth(language, inputs.lastWatering.date);
  const reasons: AlertReason[] = [
    { topic: 'soil', text: formatMessage(language, 'balanceReason', { depletion }) },
    {
      topic: 'watering',
      text: formatMessage(language, LAST_WATERING_KEYS[inputs.lastWatering.source], { date }),
    },
  ];
  if (inputs.hasProbeFault) {
    reasons.push({ topic: 'probe', text: formatMessage(language, 'probeFault', {}) });
  }
  return { summary: formatMessage(language, 'balanceSummary', {}), reasons };
}

function listWateringActions(
  { dose, irrigation, actionText }: WateringInputs,
  language: Language,
): string[] {
  const amount = { litres: formatNumber(dose.litres), depth: formatNumber(dose.depthMm, 1) };
  const actions = [
    formatMessage(language, irrigation === 'rainfed' ? 'rainfedAction' : 'waterAction', amount),
  ];
  if (dose.pumpMinutes !== null) {
    actions.push(
      formatMessage(language, 'pumpAction', {
        duration: formatMinutes(language, dose.pumpMinutes),
      }),
    );
  }
  // `actionText` assumes an irrigated plot.
  if (actionText !== null && irrigation !== 'rainfed') {
    actions.push(localizeText(actionText, language));
  }
  return actions;
}
