import type { Database } from '@ritumitra/backend';
import {
  DAY_MS,
  HOUR_MS,
  type HourlyWeather,
  MINUTE_MS,
  OUTLOOK_PAST_DAYS,
  type SensorReading,
  type StationCredentials,
} from '@ritumitra/domain';
import range from 'lodash/range.js';
import { z } from 'zod';
import {
  advanceSoilMoisture,
  buildSensorValues,
  FIELD_CAPACITY_PCT,
  findWeather,
  rewindSoilMoisture,
} from './sensorModel';
import { countLoggedIrrigations, deleteReadings } from './stationQueries';

const HISTORY_MS = OUTLOOK_PAST_DAYS * DAY_MS;
const HISTORY_INTERVAL_MS = 20 * MINUTE_MS;
const WET_LEAF_PERIOD_MS = 8 * HOUR_MS;

export const scenarioNameSchema = z.enum(['normal', 'dry', 'wet-leaves', 'stale']);
export type ScenarioName = z.infer<typeof scenarioNameSchema>;

const SCENARIOS = {
  normal: { vwcPct: 28, silenceMs: 0, hasWetLeaves: false },
  dry: { vwcPct: 18, silenceMs: 0, hasWetLeaves: false },
  'wet-leaves': { vwcPct: 28, silenceMs: 0, hasWetLeaves: true },
  stale: { vwcPct: 28, silenceMs: 3 * HOUR_MS, hasWetLeaves: false },
};

interface StationOptions extends StationCredentials {
  apiUrl: string;
  database: Database;
  getHourlyWeather: () => Promise<HourlyWeather[]>;
}

/** A station that posts over HTTP. Its soil dries with heat and fills with rain and irrigation. */
export class SimulatedStation {
  private scenario = SCENARIOS.normal;
  private vwcPct = SCENARIOS.normal.vwcPct;
  private lastReadingMs = 0;
  private irrigationCount = 0;

  constructor(private readonly options: StationOptions) {}

  /** Replaces the station's readings with two weeks that end in the scenario's state. */
  async startScenario(name: ScenarioName): Promise<void> {
    const { database, serial, getHourlyWeather } = this.options;
    this.scenario = SCENARIOS[name];
    this.vwcPct = this.scenario.vwcPct;
    this.lastReadingMs = Date.now() - this.scenario.silenceMs;
    this.irrigationCount = await countLoggedIrrigations(database, serial);

    const hourly = await getHourlyWeather();
    const readings: SensorReading[] = [];
    const startMs = this.lastReadingMs - HISTORY_MS;
    let vwcPct = this.vwcPct;
    for (const timeMs of range(this.lastReadingMs, startMs, -HISTORY_INTERVAL_MS)) {
      readings.push(this.buildReading(hourly, timeMs, vwcPct, HISTORY_INTERVAL_MS));
      vwcPct = rewindSoilMoisture(vwcPct, findWeather(hourly, timeMs), HISTORY_INTERVAL_MS);
    }
    await deleteReadings(database, serial);
    await this.postReadings(readings.reverse());
  }

  async postCurrentReading(): Promise<void> {
    if (this.scenario.silenceMs > 0) return;
    const { database, serial, getHourlyWeather } = this.options;
    const hourly = await getHourlyWeather();
    const irrigationCount = await countLoggedIrrigations(database, serial);
    const timeMs = Date.now();
    const durationMs = timeMs - this.lastReadingMs;

    this.vwcPct =
      irrigationCount > this.irrigationCount
        ? FIELD_CAPACITY_PCT
        : advanceSoilMoisture(this.vwcPct, findWeather(hourly, timeMs), durationMs);
    this.irrigationCount = irrigationCount;
    this.lastReadingMs = timeMs;
    await this.postReadings([this.buildReading(hourly, timeMs, this.vwcPct, durationMs)]);
  }

  private buildReading(
    hourly: HourlyWeather[],
    timeMs: number,
    vwcPct: number,
    durationMs: number,
  ): SensorReading {
    const isWet = this.scenario.hasWetLeaves && this.lastReadingMs - timeMs <= WET_LEAF_PERIOD_MS;
    return {
      ts: new Date(timeMs).toISOString(),
      ...buildSensorValues(vwcPct, findWeather(hourly, timeMs), durationMs),
      ...(isWet && { leafWetness: 12, rhPct: 95, airTempC: 25, leafTempC: 24 }),
    };
  }

  private async postReadings(readings: SensorReading[]): Promise<void> {
    const { apiUrl, serial, stationKey } = this.options;
    const response = await fetch(`${apiUrl}/stations/${serial}/readings`, {
      method: 'POST',
      headers: { authorization: `Bearer ${stationKey}`, 'content-type': 'application/json' },
      body: JSON.stringify(readings),
    });
    const body = await response.text();
    if (!response.ok) {
      throw new Error(`station ${serial} received status ${response.status}: ${body}`);
    }
  }
}
