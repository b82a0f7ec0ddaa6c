import findLast from 'lodash/findLast.js';
import round from 'lodash/round.js';
import { DAY_MS, HOUR_MS } from '../dates';
import type { PestThreat } from '../schemas/calculationInputs';
import type { DiseaseCondition } from '../schemas/rule';
import type { HourlyWeather } from '../schemas/weather';
import { READING_MAX_AGE_MS } from '../stations';

export const DISEASE_WINDOW_MS = DAY_MS;
const MAX_SAMPLE_GAP_MS = HOUR_MS;
const WET_HUMIDITY_PCT = 90;

/** The part of a station's reading that the disease rule uses. */
export interface CanopyReading {
  timeMs: number;
  leafWetness: number | null;
  airTempC: number | null;
}

type DiseaseEvidence = Exclude<PestThreat['evidence'], { source: 'calendar' }>;

/**
 * Returns the evidence that the last 24 hours meet `condition`, or null when they do not.
 * `readings` are ascending; `forecastHours` are the fallback when they are not fresh.
 */
export function findInfectionRisk(
  condition: DiseaseCondition,
  readings: CanopyReading[],
  forecastHours: HourlyWeather[],
  now: Date,
): DiseaseEvidence | null {
  const evidence = measureReadings(condition, readings, now) ?? measureForecast(forecastHours);
  const isMet =
    evidence !== null &&
    evidence.wetHours >= condition.minWetHours &&
    evidence.meanTempC >= condition.minTempC &&
    evidence.meanTempC <= condition.maxTempC;
  return isMet ? evidence : null;
}

/** Returns whether a wet run of the length that `condition` needs lasted until `time` or later. */
export function hasWetRunSince(
  condition: DiseaseCondition,
  readings: CanopyReading[],
  time: Date,
): boolean {
  const minRunMs = condition.minWetHours * HOUR_MS;
  const laterReadings = readings.filter(({ timeMs }) => timeMs >= time.getTime() - minRunMs);
  return measureLeafWetRun(condition, laterReadings) >= minRunMs;
}

function measureLeafWetRun(
  { leafWetnessThreshold }: DiseaseCondition,
  readings: CanopyReading[],
): number {
  const isWet = ({ leafWetness }: CanopyReading) =>
    leafWetness === null ? null : leafWetness > leafWetnessThreshold;
  return measureLongestWetRun(readings, isWet, 0);
}

function measureReadings(
  condition: DiseaseCondition,
  readings: CanopyReading[],
  now: Date,
): DiseaseEvidence | null {
  const recentReadings = readings.filter(
    ({ timeMs }) => now.getTime() - timeMs <= DISEASE_WINDOW_MS,
  );
  const newestSample = findLast(recentReadings, ({ leafWetness }) => leafWetness !== null);
  const isFresh = newestSample && now.getTime() - newestSample.timeMs < READING_MAX_AGE_MS;
  const meanTempC = calculateMean(recentReadings.map(({ airTempC }) => airTempC));
  if (!isFresh || meanTempC === null) return null;
  const wetHours = measureLeafWetRun(condition, recentReadings) / HOUR_MS;
  return { source: 'sensor', wetHours, meanTempC };
}

function measureForecast(hours: HourlyWeather[]): DiseaseEvidence | null {
  const meanTempC = calculateMean(hours.map(({ tempC }) => tempC));
  if (meanTempC === null) return null;
  const samples = hours.map((hour) => ({
    timeMs: Date.parse(hour.time),
    isWet: (hour.rhPct ?? 0) >= WET_HUMIDITY_PCT || (hour.precipMm ?? 0) > 0,
  }));
  const wetHours = measureLongestWetRun(samples, ({ isWet }) => isWet, HOUR_MS) / HOUR_MS;
  return { source: 'forecast', wetHours, meanTempC };
}

/** Returns the mean of the known `values` to 0.01, or null when there is none. */
function calculateMean(values: (number | null)[]): number | null {
  let sum = 0;
  let valueCount = 0;
  for (const value of values) {
    if (value === null) continue;
    sum += value;
    valueCount += 1;
  }
  return valueCount === 0 ? null : round(sum / valueCount, 2);
}

/**
 * Returns milliseconds. `isWet` returns null for a sample without a value, which is skipped.
 * `sampleDurationMs` is 0 for a reading and one hour for a forecast value.
 */
function measureLongestWetRun<Sample extends { timeMs: number }>(
  samples: Sample[],
  isWet: (sample: Sample) => boolean | null,
  sampleDurationMs: number,
): number {
  let longestMs = 0;
  let runStartMs = 0;
  let previousWetMs = -Infinity;
  for (const sample of samples) {
    const { timeMs } = sample;
    const isSampleWet = isWet(sample);
    if (isSampleWet === null) continue;
    if (isSampleWet) {
      if (timeMs - previousWetMs > MAX_SAMPLE_GAP_MS) runStartMs = timeMs;
      longestMs = Math.max(longestMs, timeMs - runStartMs + sampleDurationMs);
    }
    previousWetMs = isSampleWet ? timeMs : -Infinity;
  }
  return longestMs;
}
