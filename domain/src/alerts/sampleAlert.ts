import range from 'lodash/range.js';
import { HOUR_MS, addDays, toIndiaDate } from '../dates';
import type { CanopyReading } from '../disease';
import type { Crop } from '../schemas/crop';
import type { Rule } from '../schemas/rule';
import { validateRule } from '../formulas';
import { SENSOR_RANGES } from '../stations';
import { applyRules } from './applyRules';
import type { AlertCandidate, PlotConditions } from './types';

const SAMPLE_DEFICIT_PCT = 4;

/**
 * Returns the alert that `rule` raises on one flood-irrigated acre, for the admin's preview.
 * Returns null when the rule is invalid or asks for nothing on such a plot.
 */
export function buildSampleAlert(rule: Rule, crop: Crop, now: Date): AlertCandidate | null {
  const stage = crop.stages.find(({ key }) => key === rule.stageKey);
  if (stage === undefined || validateRule(rule).length > 0) return null;

  const today = toIndiaDate(now);
  const conditions: PlotConditions = {
    plot: {
      id: 'sample',
      farmId: 'sample',
      cropId: crop.id,
      sowingDate: addDays(today, -stage.startDay),
      areaAcres: 1,
      irrigation: 'flood',
      status: 'active',
      soilType: null,
      wettedAreaPct: null,
      lastIrrigationDate: null,
      lastFieldCapacityDate: null,
      pumpFlowLpm: null,
      usesSoilMoistureSensor: true,
      soilRatings: null,
    },
    crop: { ...crop, waterUse: { ...crop.waterUse, dryOffDays: 0 }, rules: [rule] },
    latestProbeValue:
      rule.type === 'irrigation'
        ? { vwcPct: rule.condition.refillPointPct - SAMPLE_DEFICIT_PCT, timeMs: now.getTime() }
        : null,
    canopyReadings: buildWetReadings(rule, now),
    irrigations: [],
    rainExclusionDates: [],
    forecast: { rainNext48hMm: 0, rainTodayMm: 0, hazards: [], last24Hours: [] },
    weatherDays: new Map(),
  };
  return applyRules({ type: rule.type, conditions, history: [], today, now }).candidate;
}

function buildWetReadings(rule: Rule, now: Date): CanopyReading[] {
  if (rule.type !== 'pest' || rule.condition.trigger !== 'leaf_wetness') return [];
  const { minWetHours, minTempC, maxTempC } = rule.condition;
  return range(-Math.ceil(minWetHours), 1).map((hourOffset) => ({
    timeMs: now.getTime() + hourOffset * HOUR_MS,
    leafWetness: SENSOR_RANGES.leafWetness.max,
    airTempC: (minTempC + maxTempC) / 2,
  }));
}
