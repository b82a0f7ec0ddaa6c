import type { IsoDate } from '../../schemas/common';
import type { ForecastDigest } from '../../weather';
import { NO_ALERT, type RuleResult } from '../types';

export function applyWeatherRule(forecast: ForecastDigest | null, today: IsoDate): RuleResult {
  const hazards = forecast?.hazards ?? [];
  if (hazards.length === 0) return NO_ALERT;
  return {
    candidate: {
      date: today,
      severity: 'warn',
      dataSource: 'forecast',
      calculationInputs: { kind: 'weather', hazards },
      quantity: null,
      unit: null,
      causes: hazards.map(({ kind }) => ({ key: kind })),
      fingerprint: hazards
        .flatMap(({ kind, date, value }) => [kind, date, Math.round(value)])
        .join(),
    },
    ongoingCauseKeys: [],
  };
}
