import { randomUUID } from 'node:crypto';
import { type ApiClient, createApiClient } from '@ritumitra/dev-server';
import {
  type Farm,
  type Page,
  type Plot,
  type PlotInput,
  type Role,
  type SensorReading,
  type StationCredentials,
  suggestSeason,
} from '@ritumitra/domain';
import type { TestApi } from './servers';

// The tests of one worker share a database, so each takes its own phone numbers and serials.
let nextPhoneNumber = 9_100_000_001;
let nextSerialNumber = 30_001;

export function createUser(api: TestApi, role: Role): Promise<ApiClient> {
  return createApiClient(api, { phone: `+91${nextPhoneNumber++}`, role });
}

export async function createUserWithProfile(api: TestApi, role: Role): Promise<ApiClient> {
  const client = await createUser(api, role);
  client.user = await client.request('PATCH', '/me', { name: 'Lakshmi', district: 'Nashik' });
  return client;
}

export function createFarm(
  farmer: ApiClient,
  location = { lat: 19.87, lon: 74.02 },
): Promise<Farm> {
  const farm = { name: 'River farm', areaAcres: 3, ...location };
  return farmer.request('PUT', `/farms/${randomUUID()}`, farm);
}

/** Creates one acre of flood-irrigated cotton, unless `fields` says otherwise. */
export function createPlot(
  farmer: ApiClient,
  fields: Partial<PlotInput> & Pick<Plot, 'farmId' | 'sowingDate'>,
): Promise<Plot> {
  return farmer.request('PUT', `/plots/${randomUUID()}`, {
    cropId: 'cotton',
    areaAcres: 1,
    irrigation: 'flood',
    season: suggestSeason(fields.sowingDate),
    ...fields,
  });
}

/** Registers a station and links it to `farm`. */
export async function createStation(api: TestApi, farmer: ApiClient, farm: Farm) {
  const admin = await createUser(api, 'admin');
  const { serial, stationKey } = await admin.request<StationCredentials>(
    'POST',
    '/admin/stations',
    { serial: `RM-${nextSerialNumber++}` },
  );
  await farmer.request('PUT', `/farms/${farm.id}/station`, { serial });

  async function postReading(values: Partial<SensorReading>, ageMs = 0): Promise<void> {
    const response = await api.server.inject({
      method: 'POST',
      url: `/stations/${serial}/readings`,
      headers: { authorization: `Bearer ${stationKey}` },
      body: { ...values, ts: new Date(api.context.clock.now().getTime() - ageMs) },
    });
    if (response.statusCode >= 400)
      throw new Error(`station ${serial} received status ${response.statusCode}: ${response.body}`);
  }

  return { serial, postReading };
}

export async function listItems<Item>(client: ApiClient, url: string): Promise<Item[]> {
  return (await client.request<Page<Item>>('GET', url)).items;
}
