import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

export const FARM_BODY = { name: 'Wadi farm', lat: 20.01, lon: 73.79, areaAcres: 4 };

/** One acre of cotton, sown 10 days before `START_TIME`. */
export const PLOT_BODY = {
  cropId: 'cotton',
  season: 'kharif',
  sowingDate: '2026-07-05',
  areaAcres: 1,
  irrigation: 'flood',
};

export const TASK_BODY = { title: 'Clean the drip filter', dueDate: '2026-07-28' };

export const ACTIVITY_BODY = { date: '2026-07-14', type: 'weeding', cost: 500 };

async function createRecord(client, entity, body) {
  const response = await client.put(`/${entity}/${randomUUID()}`, body);
  expect(response.status, response.body.message).toBe(200);
  return response.body;
}

export function createFarm(client, overrides = {}) {
  return createRecord(client, 'farms', { ...FARM_BODY, ...overrides });
}

/** Creates a farm too unless `overrides.farmId` is given. */
export async function createPlot(client, overrides = {}) {
  const farmId = overrides.farmId ?? (await createFarm(client)).id;
  return createRecord(client, 'plots', { ...PLOT_BODY, farmId, ...overrides });
}

export function createTask(client, plotId, overrides = {}) {
  return createRecord(client, 'tasks', { ...TASK_BODY, plotId, ...overrides });
}

export function createActivity(client, plotId, overrides = {}) {
  return createRecord(client, 'activities', { ...ACTIVITY_BODY, plotId, ...overrides });
}

export async function listItems(client, url) {
  return (await client.get(url)).body.items;
}
