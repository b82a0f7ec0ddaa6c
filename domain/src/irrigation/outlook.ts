import range from 'lodash/range.js';
import round from 'lodash/round.js';
import { addDays } from '../dates';
import type { IsoDate } from '../schemas/common';
import type { OutlookDay } from '../schemas/irrigationStatus';
import type { IrrigationAssessment } from './assessIrrigation';
import { isPlausibleVwc } from './probe';
import { getUsedFraction } from './rootZone';
import { toVwcPct } from './soils';
import {
  PROJECTION_DAYS,
  replayWaterBalance,
  sumIrrigationMm,
  type BalanceDay,
} from './waterBalance';

export const OUTLOOK_PAST_DAYS = 14;

/** The probe's mean VWC on each day that has readings. */
export type DailyProbeMeans = ReadonlyMap<IsoDate, number>;

export function buildOutlook(
  assessment: IrrigationAssessment,
  projectedDays: BalanceDay[],
  probeMeans: DailyProbeMeans,
): OutlookDay[] {
  const { weatherDays, rainExclusionDates } = assessment.conditions;
  const vwcByDate = new Map([
    ...listPastVwc(assessment, probeMeans),
    ...listEstimatedVwc(assessment, projectedDays),
  ]);
  return range(-OUTLOOK_PAST_DAYS, PROJECTION_DAYS + 1).map((dayOffset) => {
    const date = addDays(assessment.today, dayOffset);
    return {
      date,
      vwcPct: vwcByDate.get(date) ?? null,
      rainMm: rainExclusionDates.includes(date) ? 0 : (weatherDays.get(date)?.precipMm ?? null),
      irrigationMm: round(sumIrrigationMm(assessment, date), 1),
    };
  });
}

/** Returns the days up to today, from the source that today's advice uses. */
function listPastVwc(
  assessment: IrrigationAssessment,
  probeMeans: DailyProbeMeans,
): [IsoDate, number][] {
  if (assessment.decision === 'not_sown') return [];
  if (assessment.moisture?.dataSource !== 'sensor') {
    return listEstimatedVwc(assessment, replayWaterBalance(assessment));
  }
  const measuredDays = [...probeMeans]
    .filter(([, vwcPct]) => isPlausibleVwc(vwcPct))
    .map(([date, vwcPct]): [IsoDate, number] => [date, round(vwcPct, 1)]);
  return [...measuredDays, [assessment.today, assessment.moisture.probe.vwcPct]];
}

function listEstimatedVwc(
  { parameters }: IrrigationAssessment,
  days: BalanceDay[],
): [IsoDate, number][] {
  return days.map((day) => [day.date, toVwcPct(parameters.soil, getUsedFraction(day))]);
}
