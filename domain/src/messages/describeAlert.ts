import { localizeText } from '../localization';
import type { Alert } from '../schemas/alert';
import type { CalculationInputs } from '../schemas/calculationInputs';
import type { Language } from '../schemas/common';
import type { AlertWording } from './alertWording';
import { describeProbeCheck, describeWatering } from './irrigationWording';
import { describeNutrition } from './nutritionWording';
import { describePests } from './pestWording';
import { describeHazards } from './weatherWording';

export interface AlertDescription extends Required<AlertWording> {
  /** Null for a weather alert, which concerns the whole farm. */
  cropName: string | null;
  /** `reasons` as one paragraph. */
  reason: string;
  /** `actions` as one paragraph. */
  action: string;
}

/** Formats the alert's text from `calculationInputs` alone, so it needs no network and no catalogue. */
export function describeAlert(
  { calculationInputs: inputs }: Pick<Alert, 'calculationInputs'>,
  language: Language,
): AlertDescription {
  const wording = describeInputs(inputs, language);
  return {
    heading: wording.title,
    steps: [],
    threats: [],
    ...wording,
    cropName: inputs.kind === 'weather' ? null : localizeText(inputs.cropNames, language),
    reason: wording.reasons.map(({ text }) => text).join(' '),
    action: wording.actions.join(' '),
  };
}

function describeInputs(inputs: CalculationInputs, language: Language): AlertWording {
  switch (inputs.kind) {
    case 'soil_sensor':
    case 'water_balance':
      return describeWatering(inputs, language);
    case 'probe_check':
      return describeProbeCheck(inputs, language);
    case 'pest':
      return describePests(inputs, language);
    case 'nutrition':
      return describeNutrition(inputs, language);
    case 'weather':
      return describeHazards(inputs, language);
  }
}
