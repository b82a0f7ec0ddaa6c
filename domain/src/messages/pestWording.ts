import { localizeText } from '../localization';
import { formatNumber } from '../numbers';
import type { PestInputs, PestThreat } from '../schemas/calculationInputs';
import type { Language } from '../schemas/common';
import type { AlertWording } from './alertWording';
import { formatCount, formatMessage } from './formatMessage';

const DISEASE_KEYS = {
  sensor: { summary: 'wetLeavesSummary', reason: 'wetLeavesReason' },
  forecast: { summary: 'dampWeatherSummary', reason: 'dampWeatherReason' },
} as const;

export function describePests(inputs: PestInputs, language: Language): AlertWording {
  const stage = localizeText(inputs.stageNames, language);
  const threats = inputs.threats.map((threat) => ({
    name: localizeText(threat.names, language),
    ...describeEvidence(threat, stage, language),
    symptoms: localizeText(threat.symptoms, language),
    action: localizeText(threat.actionText, language),
  }));
  return {
    title: formatMessage(language, 'pestTitle', {
      pests: threats.map(({ name }) => name).join(', '),
    }),
    summary: threats[0]?.summary ?? stage,
    reasons: threats.map(({ reason }) => ({ topic: 'pest', text: reason })),
    actions: threats.flatMap(({ symptoms, action }) => [symptoms, action]),
    threats,
  };
}

function describeEvidence({ names, evidence }: PestThreat, stage: string, language: Language) {
  const pest = localizeText(names, language);
  if (evidence.source === 'calendar') {
    return { summary: stage, reason: formatMessage(language, 'insectReason', { pest, stage }) };
  }
  const keys = DISEASE_KEYS[evidence.source];
  const duration = formatCount(language, 'hours', Math.floor(evidence.wetHours));
  return {
    summary: formatMessage(language, keys.summary, { duration }),
    reason: formatMessage(language, keys.reason, {
      pest,
      duration,
      temp: formatNumber(evidence.meanTempC),
    }),
  };
}
