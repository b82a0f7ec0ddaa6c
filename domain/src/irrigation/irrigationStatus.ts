import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { getCropEndDay } from '../crops';
import { addDays, countDaysBetween, toIndiaDate } from '../dates';
import {
  IRRIGATION_CAUSES,
  IRRIGATION_STATUSES,
  type IrrigationStatus,
} from '../schemas/irrigationStatus';
import { assessIrrigation, calculateDose, type IrrigationAssessment } from './assessIrrigation';
import type { IrrigationConditions } from './conditions';
import { calculateBalanceDose, calculateSensorDose, getIrrigationLitres } from './doses';
import { buildOutlook, type DailyProbeMeans } from './outlook';
import { findIrrigationPause } from './parameters';
import { PROBE_CHECK_DAYS } from './probeCheck';
import { getUsedFraction } from './rootZone';
import { toVwcPct } from './soils';
import { findLastWatering, projectWaterBalance, type BalanceDay } from './waterBalance';

type Recommendation = Pick<IrrigationStatus, 'status' | 'cause'> &
  Partial<Pick<IrrigationStatus, 'nextWateringDate' | 'dose'>>;

/** `conditions.irrigations` must hold the whole season, for `seasonLitres`. */
export function buildIrrigationStatus(
  conditions: IrrigationConditions,
  probeMeans: DailyProbeMeans,
  now: Date,
): IrrigationStatus {
  const { plot, crop, irrigations } = conditions;
  const today = toIndiaDate(now);
  const assessment = assessIrrigation(conditions, today, now);
  const { moisture } = assessment;
  const { soil } = assessment.parameters;
  const projectedDays = moisture ? projectWaterBalance(assessment, moisture.usedFraction) : [];
  const outlook = buildOutlook(assessment, projectedDays, probeMeans);
  const seasonIrrigations = irrigations.filter(
    ({ date }) => date >= plot.sowingDate && date <= today,
  );
  return {
    plotId: plot.id,
    nextWateringDate: null,
    dose: null,
    ...getRecommendation(assessment, projectedDays),
    dataSource: moisture?.dataSource ?? 'forecast',
    hasProbeFault: assessment.hasProbeFault,
    isPastCalendar: countDaysBetween(plot.sowingDate, today) > getCropEndDay(crop),
    vwcPct: outlook.find(({ date }) => date === today)?.vwcPct ?? null,
    readingTs:
      moisture?.dataSource === 'sensor' ? new Date(moisture.probe.timeMs).toISOString() : null,
    wiltingPointPct: soil.wiltingPointPct,
    refillPointPct: soil.refillPointPct,
    fieldCapacityPct: soil.fieldCapacityPct,
    rainNext48hMm: conditions.forecast?.rainNext48hMm ?? null,
    lastWatering: assessment.decision === 'not_sown' ? null : findLastWatering(conditions, today),
    seasonLitres: Math.round(
      sumBy(seasonIrrigations, (entry) => getIrrigationLitres(entry, plot, assessment.parameters)),
    ),
    outlook,
  };
}

export function sortStatusesByUrgency(statuses: IrrigationStatus[]): IrrigationStatus[] {
  return sortBy(
    statuses,
    ({ status }) => IRRIGATION_STATUSES.indexOf(status),
    ({ nextWateringDate }) => nextWateringDate,
    ({ cause }) => IRRIGATION_CAUSES.indexOf(cause),
    ({ vwcPct, refillPointPct }) => (vwcPct ?? Infinity) - refillPointPct,
  );
}

function getRecommendation(
  assessment: IrrigationAssessment,
  projectedDays: BalanceDay[],
): Recommendation {
  switch (assessment.decision) {
    case 'water_now':
    case 'wait_for_rain':
      return {
        status: assessment.decision,
        cause: 'soil_dry',
        dose: calculateDose(assessment, assessment.moisture),
      };
    case 'check_probe': {
      const { date } = findLastWatering(assessment.conditions, assessment.today);
      return {
        status: 'next_watering',
        cause: 'watered_probe_dry',
        nextWateringDate: addDays(date, PROBE_CHECK_DAYS),
      };
    }
    case 'moist':
      return predictNextWatering(assessment, projectedDays);
    default:
      return { status: 'none_needed', cause: assessment.decision };
  }
}

function predictNextWatering(
  { conditions: { plot, crop }, parameters, moisture }: IrrigationAssessment,
  projectedDays: BalanceDay[],
): Recommendation {
  if (projectedDays.length === 0) return { status: 'none_needed', cause: 'no_forecast' };
  const dryDay = projectedDays.find(
    (day) => getUsedFraction(day) >= parameters.soil.depletionFraction,
  );
  if (dryDay === undefined || findIrrigationPause(plot, crop, dryDay.date)) {
    return { status: 'none_needed', cause: 'soil_moist' };
  }
  const dose =
    moisture?.dataSource === 'sensor'
      ? calculateSensorDose(plot, parameters, toVwcPct(parameters.soil, getUsedFraction(dryDay)))
      : calculateBalanceDose(plot, parameters, dryDay.depletionMm);
  return { status: 'next_watering', cause: 'soil_moist', nextWateringDate: dryDay.date, dose };
}
