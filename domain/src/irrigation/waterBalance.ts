import maxBy from 'lodash/maxBy.js';
import mean from 'lodash/mean.js';
import sumBy from 'lodash/sumBy.js';
import { addDays, countDaysBetween } from '../dates';
import type { LastWatering } from '../schemas/calculationInputs';
import type { IsoDate } from '../schemas/common';
import { WEATHER_HISTORY_DAYS } from '../weather';
import type { AdvisedPlot, IrrigationConditions } from './conditions';
import { getCropGrowth } from './cropGrowth';
import { getIrrigationLitres, toDepthMm } from './doses';
import type { IrrigationParameters } from './parameters';
import { advanceRootZone, type BalanceStep, type RootZone } from './rootZone';

export const PROJECTION_DAYS = 7;

export type BalanceDay = RootZone & { date: IsoDate };

export interface BalanceInputs {
  conditions: IrrigationConditions;
  parameters: IrrigationParameters;
  today: IsoDate;
}

/** Returns the latest day, up to `today`, on which the plot is known to have been at field capacity. */
function findLastSaturation(plot: AdvisedPlot, today: IsoDate): LastWatering {
  let latest: LastWatering = { date: plot.sowingDate, source: 'sowing' };
  const probeDate = plot.usesSoilMoistureSensor ? plot.lastFieldCapacityDate : null;
  for (const [date, source] of [
    [plot.lastIrrigationDate, 'irrigation'],
    [probeDate, 'probe'],
  ] as const) {
    if (date !== null && date > latest.date && date <= today) latest = { date, source };
  }
  return latest;
}

export function getBalanceStartDate(plot: AdvisedPlot, today: IsoDate): IsoDate {
  const { date } = findLastSaturation(plot, today);
  return countDaysBetween(date, today) > WEATHER_HISTORY_DAYS
    ? addDays(today, -WEATHER_HISTORY_DAYS)
    : date;
}

export function findLastWatering(
  { plot, irrigations }: Pick<IrrigationConditions, 'plot' | 'irrigations'>,
  today: IsoDate,
): LastWatering {
  const saturation = findLastSaturation(plot, today);
  const laterIrrigations = irrigations.filter(
    ({ date }) => date >= saturation.date && date <= today,
  );
  const irrigation = maxBy(laterIrrigations, 'date');
  return irrigation ? { date: irrigation.date, source: 'irrigation' } : saturation;
}

/** Returns the depth logged on `date`. */
export function sumIrrigationMm({ conditions, parameters }: BalanceInputs, date: IsoDate): number {
  const entries = conditions.irrigations.filter((irrigation) => irrigation.date === date);
  const litres = sumBy(entries, (entry) => getIrrigationLitres(entry, conditions.plot, parameters));
  return toDepthMm(litres, conditions.plot);
}

/** Returns each day from the balance's start to today; empty when no day has an ET0. */
export function replayWaterBalance(inputs: BalanceInputs): BalanceDay[] {
  const meanEt0Mm = calculateMeanEt0(inputs);
  if (meanEt0Mm === null) return [];

  const startDate = getBalanceStartDate(inputs.conditions.plot, inputs.today);
  const { totalAvailableMm, irrigationMm, pondingMm } = buildStep(inputs, startDate, meanEt0Mm);
  const firstDay = {
    date: startDate,
    totalAvailableMm,
    depletionMm: 0 - Math.min(irrigationMm, pondingMm),
  };
  return [firstDay, ...advanceDays(inputs, firstDay, inputs.today, meanEt0Mm)];
}

/** Returns the days after today, from today's `usedFraction` and with no further irrigation. */
export function projectWaterBalance(inputs: BalanceInputs, usedFraction: number): BalanceDay[] {
  const meanEt0Mm = calculateMeanEt0(inputs);
  if (meanEt0Mm === null) return [];

  const { totalAvailableMm } = buildStep(inputs, inputs.today, meanEt0Mm);
  const firstDay = {
    date: inputs.today,
    totalAvailableMm,
    depletionMm: usedFraction * totalAvailableMm,
  };
  return advanceDays(inputs, firstDay, addDays(inputs.today, PROJECTION_DAYS), meanEt0Mm);
}

function advanceDays(
  inputs: BalanceInputs,
  firstDay: BalanceDay,
  endDate: IsoDate,
  meanEt0Mm: number,
) {
  const days: BalanceDay[] = [];
  let day = firstDay;
  while (day.date < endDate) {
    const date = addDays(day.date, 1);
    day = { date, ...advanceRootZone(day, buildStep(inputs, date, meanEt0Mm)) };
    days.push(day);
  }
  return days;
}

function buildStep(inputs: BalanceInputs, date: IsoDate, meanEt0Mm: number): BalanceStep {
  const { plot, crop, weatherDays } = inputs.conditions;
  const { soil, wettedFraction, pondingMm } = inputs.parameters;
  const { kc, rootDepthM } = getCropGrowth(crop, countDaysBetween(plot.sowingDate, date));
  return {
    totalAvailableMm: soil.availableMmPerM * rootDepthM * wettedFraction,
    depletionFraction: soil.depletionFraction,
    pondingMm,
    kc,
    et0Mm: weatherDays.get(date)?.et0Mm ?? meanEt0Mm,
    rainMm: getRainMm(inputs, date),
    irrigationMm: date <= inputs.today ? sumIrrigationMm(inputs, date) : 0,
  };
}

/** Today counts only the rain that has fallen; the rest of its forecast counts tomorrow. */
function getRainMm({ conditions, today }: BalanceInputs, date: IsoDate): number {
  const { weatherDays, forecast, rainExclusionDates } = conditions;
  if (rainExclusionDates.includes(date)) return 0;
  const dayRainMm = weatherDays.get(date)?.precipMm ?? 0;
  if (date < today) return dayRainMm;

  const fallenTodayMm = forecast?.rainTodayMm ?? 0;
  if (date === today) return fallenTodayMm;
  const pendingTodayMm = Math.max(0, (weatherDays.get(today)?.precipMm ?? 0) - fallenTodayMm);
  return date === addDays(today, 1) ? dayRainMm + pendingTodayMm : dayRainMm;
}

/** Returns the mean of the known days from the balance's start: the fallback for the others. */
function calculateMeanEt0({ conditions, today }: BalanceInputs): number | null {
  const startDate = getBalanceStartDate(conditions.plot, today);
  const knownValues: number[] = [];
  for (const [date, { et0Mm }] of conditions.weatherDays) {
    if (date >= startDate && et0Mm !== null) knownValues.push(et0Mm);
  }
  return knownValues.length === 0 ? null : mean(knownValues);
}
