import { SENSOR_FIELDS, type SensorReading } from '../schemas/station';
import { READING_MAX_AGE_MS } from './stationStatus';

/**
 * Returns `reading` with each null replaced by that sensor's newest value of the 2 hours before it.
 * `earlierReadings` are descending.
 */
export function fillMissingValues(
  reading: SensorReading,
  earlierReadings: SensorReading[],
): SensorReading {
  const cutoffMs = Date.parse(reading.ts) - READING_MAX_AGE_MS;
  const freshReadings = earlierReadings.filter(({ ts }) => Date.parse(ts) > cutoffMs);
  const filledReading = { ...reading };
  for (const field of SENSOR_FIELDS) {
    filledReading[field] ??=
      freshReadings.find((earlier) => earlier[field] !== null)?.[field] ?? null;
  }
  return filledReading;
}
