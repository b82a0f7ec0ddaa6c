import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep.js';
import isPlainObject from 'lodash/isPlainObject.js';
import set from 'lodash/set.js';
import { describe, expect, it } from 'vitest';
import { createPlot, createTestServer, getTestDatabaseUrl } from './support';
import { createPopulatedServer } from './support/populatedServer';
import {
  buildRouteTable,
  CALLER_NAMES,
  REFUSALS_BY_AUDIENCE,
  sendRequest,
} from './support/routeTable';

const PROPERTY_OPTIONS = { seed: 20_260_715, numRuns: 25 };

const EDGE_TEXTS = [
  ...['', ' ', '\0', 'ten letters\0', 'half an emoji \ud83c', '🌾'.repeat(30), 'ß'.repeat(40)],
  ...["'", '\\', '%', '?', '__proto__', 'constructor', '९९', 'क'.repeat(3000)],
  ...['0000-00-00', '2000-01-01', '2099-12-31', '2026-02-30', '99999999999999_', '999999999'],
  ...['0000-01-01T00:00:00+23:59', '2099-12-31T23:59:59-23:59', '9999-12-31T23:59:59.9999-23:59'],
];
const EDGE_NUMBERS = [
  0,
  -1,
  0.5,
  1,
  10_000,
  2 ** 31,
  2 ** 53,
  1e21,
  Number.MAX_VALUE,
  Number.MIN_VALUE,
];
const PROTOTYPE_OBJECTS = ['{"__proto__":{"role":"admin"}}', '{"constructor":1,"toString":1}'].map(
  (json) => JSON.parse(json),
);

const scalarArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...EDGE_TEXTS) },
  fc.constantFrom(...EDGE_NUMBERS),
  fc.string({ unit: 'binary' }),
);

const jsonArbitrary = fc.oneof(
  { weight: 8, arbitrary: scalarArbitrary },
  fc.constantFrom(...PROTOTYPE_OBJECTS),
  fc.jsonValue({ maxDepth: 2 }),
);

const urlComponentArbitrary = fc.oneof(
  {
    weight: 8,
    arbitrary: scalarArbitrary.map((value) => encodeURIComponent(String(value).toWellFormed())),
  },
  fc.constantFrom('%', '%FF', '%ED%A0%80'),
);

/** Returns the path of `value` and of everything inside it. */
function listPaths(value, path) {
  const entries = value !== null && typeof value === 'object' ? Object.entries(value) : [];
  return [path, ...entries.flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

/** Replaces one of each valid request's `listFieldPaths` at a time, as a caller in its audience. */
async function expectNoServerError(listFieldPaths, valueArbitrary) {
  const api = await createPopulatedServer({ editsCatalog: true });
  for (const entry of buildRouteTable(api)) {
    const fieldPaths = listFieldPaths(entry, api.server);
    if (fieldPaths.length === 0) continue;

    const callerName = CALLER_NAMES.find((name) => !REFUSALS_BY_AUDIENCE[entry.audience][name]);
    const client = await api.createCallerClient(callerName);
    const property = fc.asyncProperty(
      fc.constantFrom(...fieldPaths),
      valueArbitrary,
      async (fieldPath, value) => {
        const { status } = await sendRequest(client, set(cloneDeep(entry), fieldPath, value));
        expect(status, entry.route).not.toBe(500);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  }
}

function listBodyPaths({ body }) {
  return isPlainObject(body) || Array.isArray(body) ? listPaths(body, ['body']) : [];
}

function listParamPaths({ params }) {
  return Object.keys(params).map((name) => ['params', name]);
}

function listQueryPaths({ route }, server) {
  const [method, path] = route.split(' ');
  const { parameters = [] } = server.swagger().paths[path][method.toLowerCase()];
  return parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name }) => ['query', name]);
}

// Only MySQL refuses a value for its length, range or encoding.
describe.runIf(getTestDatabaseUrl())('no route returns 500', () => {
  it('for any value of a body field', () => expectNoServerError(listBodyPaths, jsonArbitrary));

  it('for any query parameter', () => expectNoServerError(listQueryPaths, urlComponentArbitrary));

  it('for any path parameter', () => expectNoServerError(listParamPaths, urlComponentArbitrary));
});

describe('an accepted edge value can be read back', () => {
  it('as the crop id "constructor"', async () => {
    const admin = await (await createTestServer({ editsCatalog: true })).createUser('admin');
    const crop = (await admin.get('/admin/crops/maize')).body;
    await admin.post('/admin/crops', { ...crop, id: 'constructor' });
    expect((await admin.get('/crops')).status).toBe(200);
  });

  it('as the latest sowing date', async () => {
    const farmer = await (await createTestServer()).createUser();
    await createPlot(farmer, { sowingDate: '2099-12-31' });
    expect((await farmer.get('/sync')).status).toBe(200);
  });
});
