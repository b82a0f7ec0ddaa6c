import mean from 'lodash/mean.js';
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
  return measureLongestWetRun(toWetnessSamples(condition, laterReadings), 0) >= minRunMs;
}

function toWetnessSamples({ leafWetnessThreshold }: DiseaseCondition, readings: CanopyReading[]) {
  return readings
    .filter(({ leafWetness }) => leafWetness !== null)
    .map(({ timeMs, leafWetness }) => ({
      timeMs,
      isWet: (leafWetness ?? 0) > leafWetnessThreshold,
    }));
}

function measureReadings(
  condition: DiseaseCondition,
  readings: CanopyReading[],
  now: Date,
): DiseaseEvidence | null {
  const recentReadings = readings.filter(
    ({ timeMs }) => now.getTime() - timeMs <= DISEASE_WINDOW_MS,
  );
  const temperatures = recentReadings
    .map(({ airTempC }) => airTempC)
    .filter((value) => value !== null);
  const samples = toWetnessSamples(condition, recentReadings);
  const isFresh = samples.some(({ timeMs }) => now.getTime() - timeMs < READING_MAX_AGE_MS);
  if (!isFresh || temperatures.length === 0) return null;
  return {
    source: 'sensor',
    wetHours: measureLongestWetRun(samples, 0) / HOUR_MS,
    meanTempC: round(mean(temperatures), 2),
  };
}

function measureForecast(hours: HourlyWeather[]): DiseaseEvidence | null {
  const temperatures = hours.map(({ tempC }) => tempC).filter((value) => value !== null);
  if (temperatures.length === 0) return null;
  const samples = hours.map((hour) => ({
    timeMs: Date.parse(hour.time),
    isWet: (hour.rhPct ?? 0) >= WET_HUMIDITY_PCT || (hour.precipMm ?? 0) > 0,
  }));
  return {
    source: 'forecast',
    wetHours: measureLongestWetRun(samples, HOUR_MS) / HOUR_MS,
    meanTempC: round(mean(temperatures), 2),
  };
}

/** Returns milliseconds. `sampleDurationMs` is 0 for a reading and one hour for a forecast value. */
function measureLongestWetRun(
  samples: { timeMs: number; isWet: boolean }[],
  sampleDurationMs: number,
): number {
  let longestMs = 0;
  let runStartMs = 0;
  let previousWetMs = -Infinity;
  for (const { timeMs, isWet } of samples) {
    if (isWet) {
      if (timeMs - previousWetMs > MAX_SAMPLE_GAP_MS) runStartMs = timeMs;
      longestMs = Math.max(longestMs, timeMs - runStartMs + sampleDurationMs);
    }
    previousWetMs = isWet ? timeMs : -Infinity;
  }
  return longestMs;
}
