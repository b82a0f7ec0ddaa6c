import maxBy from 'lodash/maxBy.js';
import round from 'lodash/round.js';
import sum from 'lodash/sum.js';
import { addDays } from '../../dates';
import { calculateNutrientDose } from '../../nutrition';
import type { NutritionRule } from '../../schemas/rule';
import {
  NO_ALERT,
  RAIN_DELAY_CAUSE,
  hasCause,
  type RuleContext,
  type RuleResult,
  type TrackedAlert,
} from '../types';

/** Moving the sowing date later by up to this many days asks for no second dose. */
const REDATING_TOLERANCE_DAYS = 7;

export function applyNutritionRule(context: RuleContext): RuleResult {
  const { plot, crop, forecast } = context.conditions;
  const rule = crop.rules.find(
    (candidate): candidate is NutritionRule =>
      candidate.type === 'nutrition' && candidate.stageKey === context.snapshot.stageKey,
  );
  if (rule === undefined) return NO_ALERT;

  const causeKey = `${rule.cropId}:${rule.stageKey}`;
  const stageAlert = findStageAlert(context, causeKey);
  if (stageAlert === undefined && !context.isStageStart) return NO_ALERT;

  const dose = calculateNutrientDose(rule, plot);
  if (dose.products.length === 0) return NO_ALERT;

  const nutrientsKg = Object.values(dose.nutrientsKg);
  const hasSoilRatings = plot.soilRatings !== null;
  const isHeavyRainAhead = forecast?.hazards.some(({ kind }) => kind === 'heavy_rain') ?? false;
  const causeKeys = isHeavyRainAhead ? [causeKey, RAIN_DELAY_CAUSE] : [causeKey];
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
      causes: causeKeys.map((key) => ({ key })),
      fingerprint: [causeKey, ...nutrientsKg, hasSoilRatings, isHeavyRainAhead].join(),
    },
    ongoingCauseKeys: [],
  };
}

/** An alert from well before the stage's start belongs to an earlier sowing date. */
function findStageAlert(
  { history, stageDay, today }: RuleContext,
  causeKey: string,
): TrackedAlert | undefined {
  const minDate = addDays(today, -stageDay - REDATING_TOLERANCE_DAYS);
  const stageAlerts = history.filter((alert) => alert.date >= minDate && hasCause(alert, causeKey));
  return maxBy(stageAlerts, 'date');
}
