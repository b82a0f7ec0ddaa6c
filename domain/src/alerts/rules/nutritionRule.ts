import round from 'lodash/round.js';
import sum from 'lodash/sum.js';
import { calculateNutrientDose } from '../../nutrition';
import type { NutritionRule } from '../../schemas/rule';
import { NO_ALERT, type RuleContext, type RuleResult } from '../types';

export function applyNutritionRule(context: RuleContext): RuleResult {
  const { plot, crop, forecast } = context.conditions;
  const rule = crop.rules.find(
    (candidate): candidate is NutritionRule =>
      candidate.type === 'nutrition' && candidate.stageKey === context.snapshot.stageKey,
  );
  if (rule === undefined) return NO_ALERT;

  const causeKey = `${rule.cropId}:${rule.stageKey}`;
  const stageAlert = context.history.find(({ causes }) =>
    causes.some(({ key }) => key === causeKey),
  );
  if (stageAlert === undefined && !context.isStageStart) return NO_ALERT;

  const dose = calculateNutrientDose(rule, plot);
  if (dose.products.length === 0) return NO_ALERT;

  const nutrientsKg = Object.values(dose.nutrientsKg);
  const hasSoilRatings = plot.soilRatings !== null;
  const isHeavyRainAhead = forecast?.hazards.some(({ kind }) => kind === 'heavy_rain') ?? false;
  return {
    candidate: {
      // The stage has one alert. It is kept up to date, so "wait" ends with the heavy rain.
      date: stageAlert?.date ?? context.today,
      severity: 'info',
      dataSource: 'calendar',
      calculationInputs: {
        kind: 'nutrition',
        ...context.snapshot,
        actionText: rule.actionText,
        dose,
        hasSoilRatings,
        isHeavyRainAhead,
      },
      quantity: round(sum(nutrientsKg), 1),
      unit: 'kg',
      causes: [{ key: causeKey }],
      fingerprint: [causeKey, ...nutrientsKg, hasSoilRatings, isHeavyRainAhead].join(),
    },
    ongoingCauseKeys: [],
  };
}
