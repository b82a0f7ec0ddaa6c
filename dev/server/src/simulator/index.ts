import type { BuiltServer } from '@ritumitra/backend';
import { parseForecast, type StationCredentials } from '@ritumitra/domain';
import { createApiClient } from '../apiClient';
import { DEMO_ACCOUNTS, DEMO_SERIALS } from '../demo/demoIdentities';
import { FixedForecastFeed } from '../fakes/fixedForecastFeed';
import { type ScenarioName, SimulatedStation } from './simulatedStation';

export { scenarioNameSchema } from './simulatedStation';

export interface StationSimulator {
  startScenario(name: ScenarioName): Promise<void>;
  postCurrentReadings(): Promise<void>;
}

/** Renews the keys of the demo stations and returns their simulator. The server must be listening. */
export async function createStationSimulator(api: BuiltServer): Promise<StationSimulator> {
  const { database, clock } = api.context;
  const apiUrl = `http://127.0.0.1:${new URL(api.server.listeningOrigin).port}`;
  const admin = await createApiClient(api, DEMO_ACCOUNTS.admin);

  async function getHourlyWeather() {
    const json = await new FixedForecastFeed(clock).fetchForecasts([{ lat: 20, lon: 74 }]);
    return parseForecast(json).flatMap((forecast) => forecast.hourly);
  }

  const stations: SimulatedStation[] = [];
  for (const serial of Object.values(DEMO_SERIALS)) {
    const credentials = await admin.request<StationCredentials>(
      'POST',
      `/admin/stations/${serial}/key`,
    );
    stations.push(new SimulatedStation({ ...credentials, apiUrl, database, getHourlyWeather }));
  }

  return {
    async startScenario(name) {
      for (const station of stations) await station.startScenario(name);
    },
    async postCurrentReadings() {
      for (const station of stations) await station.postCurrentReading();
    },
  };
}
