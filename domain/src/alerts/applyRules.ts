import { findStage } from '../crops';
import { countDaysBetween } from '../dates';
import type { AlertType } from '../schemas/alert';
import type { CleanedReading } from '../stations';
import { applyIrrigationRule } from './rules/irrigationRule';
import { applyNutritionRule } from './rules/nutritionRule';
import { applyPestRules } from './rules/pestRule';
import { applyWeatherRule } from './rules/weatherRule';
import { NO_ALERT, type PlotConditions, type RuleContext, type RuleResult } from './types';

const STAGE_START_DAYS = 7;

/** The rules read a plot's active alerts, and those resolved within this many days. */
export const ALERT_HISTORY_DAYS: Record<AlertType, number> = {
  irrigation: 2,
  pest: STAGE_START_DAYS + 1,
  nutrition: 1000,
  weather: 2,
};

const CROP_RULES = {
  irrigation: applyIrrigationRule,
  pest: applyPestRules,
  nutrition: applyNutritionRule,
};

type RuleEvaluation = Pick<RuleContext, 'conditions' | 'history' | 'today' | 'now'> & {
  type: AlertType;
};

/** Returns what the rules of one type ask for on one plot. */
export function applyRules({ type, conditions, history, today, now }: RuleEvaluation): RuleResult {
  const { plot, crop } = conditions;
  if (plot.status === 'harvested') return NO_ALERT;
  if (type === 'weather') return applyWeatherRule(conditions.forecast, today);

  const cropDay = countDaysBetween(plot.sowingDate, today);
  const stage = findStage(crop, cropDay);
  if (stage === null) return NO_ALERT;
  const snapshot = {
    cropId: crop.id,
    cropNames: crop.names,
    stageKey: stage.key,
    stageNames: stage.names,
    areaAcres: plot.areaAcres,
  };
  const stageDay = cropDay - stage.startDay;
  const isStageStart = stageDay <= STAGE_START_DAYS;
  return CROP_RULES[type]({ conditions, history, snapshot, stageDay, isStageStart, today, now });
}

/** Returns the types of alert that `readings` can raise or change on a plot. */
export function listAffectedAlertTypes(
  { plot, crop }: Pick<PlotConditions, 'plot' | 'crop'>,
  readings: CleanedReading[],
): AlertType[] {
  const hasVwc = readings.some(({ soilMoistureVwc }) => soilMoistureVwc !== null);
  const maxLeafWetness = Math.max(...readings.map(({ leafWetness }) => leafWetness ?? 0));
  const hasWetLeaves = crop.rules.some(
    (rule) =>
      rule.type === 'pest' &&
      rule.condition.trigger === 'leaf_wetness' &&
      maxLeafWetness > rule.condition.leafWetnessThreshold,
  );
  const types: AlertType[] = [];
  if (hasVwc && plot.usesSoilMoistureSensor) types.push('irrigation');
  if (hasWetLeaves) types.push('pest');
  return types;
}
