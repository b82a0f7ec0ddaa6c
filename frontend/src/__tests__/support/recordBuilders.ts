import { randomUUID } from 'node:crypto';
import {
  activitySchema,
  addDays,
  farmSchema,
  getYear,
  plotSchema,
  toIndiaDate,
} from '@ritumitra/domain';

export const getToday = () => toIndiaDate(new Date());

function buildSyncFields() {
  const timestamp = new Date(Date.now() - 60_000).toISOString();
  return { id: randomUUID(), createdAt: timestamp, updatedAt: timestamp, revision: 1 };
}

export function buildUser(overrides = {}) {
  const { id, createdAt, revision } = buildSyncFields();
  const alertToggles = { irrigation: true, pest: true, nutrition: true, weather: true };
  return {
    id,
    createdAt,
    revision,
    phone: '+919876543210',
    name: 'Ramesh',
    district: 'Nashik',
    language: 'en',
    role: 'farmer',
    alertToggles,
    ...overrides,
  };
}

export function buildFarm(overrides = {}) {
  return farmSchema.parse({
    ...buildSyncFields(),
    userId: randomUUID(),
    name: 'Wadi farm',
    lat: 20.01,
    lon: 73.79,
    areaAcres: 4,
    stationId: null,
    ...overrides,
  });
}

/** One acre of cotton, sown 10 days ago. */
export function buildPlot(farm, overrides = {}) {
  const sowingDate = addDays(getToday(), -10);
  return plotSchema.parse({
    ...buildSyncFields(),
    farmId: farm.id,
    cropId: 'cotton',
    season: 'kharif',
    year: getYear(sowingDate),
    sowingDate,
    areaAcres: 1,
    irrigation: 'flood',
    lastFieldCapacityDate: null,
    ...overrides,
  });
}

export function buildActivity(plot, overrides = {}) {
  return activitySchema.parse({
    ...buildSyncFields(),
    plotId: plot.id,
    date: getToday(),
    type: 'weeding',
    cost: 500,
    ...overrides,
  });
}
