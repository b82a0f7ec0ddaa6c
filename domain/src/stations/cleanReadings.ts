import isNil from 'lodash/isNil.js';
import isObject from 'lodash/isObject.js';
import { MINUTE_MS } from '../dates';
import { timestampInputSchema } from '../schemas/common';
import type { DiscardedValue, ReadingInput, SensorField } from '../schemas/station';

const TEMPERATURE_RANGE = { min: -30, max: 70 };

export const SENSOR_RANGES: Record<SensorField, { min: number; max: number }> = {
  soilMoistureVwc: { min: 0, max: 100 },
  soilTempC: TEMPERATURE_RANGE,
  leafWetness: { min: 0, max: 15 },
  leafTempC: TEMPERATURE_RANGE,
  rainMm: { min: 0, max: 500 },
  airTempC: TEMPERATURE_RANGE,
  rhPct: { min: 0, max: 100 },
};

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
/** An earlier time comes from a station whose clock was never set. */
const MIN_READING_TIME_MS = Date.UTC(2001, 0, 1);

const RAIN_STEP_MM = 0.25;
/** Keeps a float such as 0.74999994 from being floored to 0.5. */
const RAIN_TOLERANCE_MM = 1e-5;

const MAX_DISCARDED_TEXT_LENGTH = 40;

export type CleanedReading = Record<SensorField, number | null> & { timeMs: number };

export interface CleanedReadings {
  readings: CleanedReading[];
  discardedValues: DiscardedValue[];
}

/** Replaces each malformed or impossible value with null, and drops each reading with such a time. */
export function cleanReadings(inputs: ReadingInput[], now: Date): CleanedReadings {
  const readings: CleanedReading[] = [];
  const discardedValues: DiscardedValue[] = [];

  for (const input of inputs) {
    const inputTs = isNil(input.ts)
      ? now.toISOString()
      : timestampInputSchema.safeParse(input.ts).data;
    if (inputTs === undefined) {
      discardedValues.push({ ts: now.toISOString(), field: 'ts', value: describeValue(input.ts) });
      continue;
    }
    const timeMs = Date.parse(inputTs);
    if (!isPossibleTime(timeMs, now)) {
      discardedValues.push({ ts: inputTs, field: 'ts', value: inputTs });
      continue;
    }

    const cleanValue = (field: SensorField): number | null => {
      const value = input[field] ?? null;
      const { min, max } = SENSOR_RANGES[field];
      if (value === null) return null;
      if (typeof value === 'number' && value >= min && value <= max) return value;
      const ts = new Date(timeMs).toISOString();
      discardedValues.push({ ts, field, value: describeValue(value) });
      return null;
    };
    readings.push({
      timeMs,
      soilMoistureVwc: cleanValue('soilMoistureVwc'),
      soilTempC: cleanValue('soilTempC'),
      leafWetness: cleanValue('leafWetness'),
      leafTempC: cleanValue('leafTempC'),
      rainMm: floorRain(cleanValue('rainMm')),
      airTempC: cleanValue('airTempC'),
      rhPct: cleanValue('rhPct'),
    });
  }
  return { readings, discardedValues };
}

function describeValue(value: unknown): DiscardedValue['value'] {
  if (typeof value === 'number' && Number.isFinite(value)) return value;
  return isObject(value) ? typeof value : String(value).slice(0, MAX_DISCARDED_TEXT_LENGTH);
}

function isPossibleTime(timeMs: number, now: Date): boolean {
  return timeMs >= MIN_READING_TIME_MS && timeMs <= now.getTime() + MAX_CLOCK_SKEW_MS;
}

function floorRain(rainMm: number | null): number | null {
  if (rainMm === null) return null;
  return Math.floor((rainMm + RAIN_TOLERANCE_MM) / RAIN_STEP_MM) * RAIN_STEP_MM;
}
