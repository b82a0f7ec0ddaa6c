import { randomUUID } from 'node:crypto';
import { getTimeAt, SERIAL } from './stationFarm';

const WITHOUT_SESSION = { anonymous: 401, station: 401 };

export const CALLER_NAMES = ['owner', 'otherFarmer', 'expert', 'admin', 'station', 'anonymous'];

/** For each audience, the status that each caller outside it gets. */
export const REFUSALS_BY_AUDIENCE = {
  anyone: {},
  users: WITHOUT_SESSION,
  owner: { ...WITHOUT_SESSION, otherFarmer: 404, expert: 404, admin: 404 },
  ownerAndExpert: { ...WITHOUT_SESSION, otherFarmer: 404, admin: 404 },
  farmers: { ...WITHOUT_SESSION, expert: 403, admin: 403 },
  experts: { ...WITHOUT_SESSION, owner: 403, otherFarmer: 403, admin: 403 },
  admins: { ...WITHOUT_SESSION, owner: 403, otherFarmer: 403, expert: 403 },
  station: { anonymous: 401, owner: 401, otherFarmer: 401, expert: 401, admin: 401 },
};

/**
 * Returns the audience of every route and a valid request on a `createPopulatedServer()`.
 * The requests are sent in order, so a deletion follows the requests that need its record.
 */
export function buildRouteTable(api) {
  return [
    ...listGeneralRoutes(api),
    ...listFarmRoutes(api),
    ...listQuestionRoutes(api),
    ...listCatalogRoutes(api),
    ...listAdministrationRoutes(),
    ['DELETE /me', 'users'],
  ].map(([route, audience, params = {}, body]) => ({ route, audience, params, body }));
}

/** `params` and `query` hold values that are already URL-encoded. */
export function sendRequest(client, { route, params, query = {}, body }) {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/{(\w+)}/g, (_, name) => params[name]);
  const queryPairs = Object.entries(query).map(([name, value]) => `${name}=${value}`);
  return client[method.toLowerCase()](`${path}?${queryPairs.join('&')}`, body);
}

/** Sends the whole table as one caller, and returns each entry with its `response`. */
export async function sendEveryRequest(api, callerName) {
  const results = [];
  for (const entry of buildRouteTable(api)) {
    const client = await api.createCallerClient(callerName);
    results.push({ ...entry, response: await sendRequest(client, entry) });
  }
  return results;
}

function listGeneralRoutes({ pendingSignIn }) {
  const profile = { name: 'Asha', district: 'Nashik', alertToggles: { pest: false } };
  return [
    ['GET /health', 'anyone'],
    ['POST /auth/verify', 'anyone', {}, pendingSignIn],
    ['POST /auth/request-code', 'anyone', {}, { phone: pendingSignIn.phone, language: 'mr' }],
    ['POST /auth/sign-out', 'users'],
    ['GET /me', 'users'],
    ['PATCH /me', 'users', {}, profile],
    ['GET /config', 'users'],
    ['GET /crops', 'users'],
    ['GET /crops/{id}/guidance', 'users', { id: 'cotton' }],
    ['GET /content', 'users'],
    ['GET /notifications', 'users'],
    ['GET /sync', 'users'],
  ];
}

function listFarmRoutes({ farm, plot, task, activity, alert }) {
  const reading = { ts: getTimeAt(0.05), soilMoistureVwc: 17, leafWetness: 12, rainMm: 0 };
  const listRecordRoutes = (entity, record) => [
    [`GET /${entity}`, 'users'],
    [`GET /${entity}/{id}`, 'owner', { id: record.id }],
    [`PUT /${entity}/{id}`, 'owner', { id: record.id }, record],
    [`DELETE /${entity}/{id}`, 'owner', { id: record.id }],
  ];
  return [
    ['POST /stations/{serial}/readings', 'station', { serial: SERIAL }, [reading]],
    ['GET /alerts', 'users'],
    ['GET /alerts/{id}', 'owner', { id: alert.id }],
    ['PATCH /alerts/{id}', 'owner', { id: alert.id }, { state: 'read' }],
    ['GET /farms/{id}/weather', 'owner', { id: farm.id }],
    ['GET /farms/{id}/irrigation-status', 'owner', { id: farm.id }],
    ['GET /farms/{id}/station', 'owner', { id: farm.id }],
    ['GET /farms/{id}/station/readings', 'owner', { id: farm.id }],
    ['PUT /farms/{id}/station', 'owner', { id: farm.id }, { serial: SERIAL }],
    ['DELETE /farms/{id}/station', 'owner', { id: farm.id }],
    ...listRecordRoutes('tasks', task),
    ...listRecordRoutes('activities', activity),
    ...listRecordRoutes('plots', plot),
    ...listRecordRoutes('farms', farm),
  ];
}

function listQuestionRoutes({ answeredQuestion: { id }, openQuestion, photoId }) {
  const post = { id: randomUUID(), text: 'Should I spray before the rain?' };
  const photoForm = new FormData();
  photoForm.append('id', photoId);
  photoForm.append('photo', new Blob(['A repeated upload is not decoded.']));
  return [
    ['GET /questions', 'users'],
    ['POST /questions', 'farmers', {}, { ...post, cropId: 'cotton', plotId: null }],
    ['GET /questions/{id}', 'ownerAndExpert', { id }],
    ['POST /questions/{id}/photos', 'owner', { id }, photoForm],
    ['GET /questions/{id}/photos/{photoId}', 'ownerAndExpert', { id, photoId }],
    ['GET /questions/{id}/messages', 'ownerAndExpert', { id }],
    ['POST /questions/{id}/messages', 'ownerAndExpert', { id }, post],
    ['POST /questions/{id}/close', 'ownerAndExpert', { id }],
    ['GET /expert/queue', 'experts'],
    ['GET /expert/questions', 'experts'],
    ['GET /expert/questions/{id}', 'experts', { id }],
    ['POST /questions/{id}/claim', 'experts', { id: openQuestion.id }],
    ['POST /questions/{id}/release', 'experts', { id: openQuestion.id }],
  ];
}

function listCatalogRoutes({ unusedCrop: { id, templates, rules, ...crop } }) {
  const stage = { names: { en: 'Silking' }, illustration: 'growth', dayCount: 10, index: 1 };
  const rule = rules.find(({ type }) => type === 'nutrition');
  return [
    ['GET /admin/templates', 'admins'],
    ['POST /admin/templates', 'admins', {}, templates[0]],
    ['DELETE /admin/templates/{id}', 'admins', { id: templates[0].id }],
    ['GET /admin/rules', 'admins'],
    ['POST /admin/rules', 'admins', {}, rule],
    ['DELETE /admin/rules/{id}', 'admins', { id: rule.id }],
    ['GET /admin/crops', 'admins'],
    ['POST /admin/crops', 'admins', {}, { ...crop, id: 'sorghum' }],
    ['GET /admin/crops/{id}', 'admins', { id }],
    ['PATCH /admin/crops/{id}', 'admins', { id }, crop],
    ['PUT /admin/crops/{id}/stages/{key}', 'admins', { id, key: 'silking' }, stage],
    ['DELETE /admin/crops/{id}/stages/{key}', 'admins', { id, key: 'silking' }],
    ['DELETE /admin/crops/{id}', 'admins', { id }],
  ];
}

function listAdministrationRoutes() {
  const article = {
    kind: 'article',
    lang: 'en',
    cropIds: ['onion'],
    title: 'Curing onions',
    body: 'Dry them in the shade.',
    url: 'https://example.org/onions',
    publishedAt: 'now',
  };
  const id = randomUUID();
  const serial = SERIAL;
  return [
    ['GET /admin/content', 'admins'],
    ['POST /admin/content', 'admins', {}, article],
    ['PUT /admin/content/{id}', 'admins', { id }, { ...article, translationGroupId: 'curing' }],
    ['GET /admin/content/groups/{id}', 'admins', { id: 'curing' }],
    ['DELETE /admin/content/{id}', 'admins', { id }],
    ['GET /admin/stations', 'admins'],
    ['POST /admin/stations', 'admins', {}, { serial: 'RM-1' }],
    ['GET /admin/stations/{serial}', 'admins', { serial }],
    ['GET /admin/stations/{serial}/discarded-values', 'admins', { serial }],
    ['POST /admin/stations/{serial}/key', 'admins', { serial }],
    ['DELETE /admin/stations/{serial}/link', 'admins', { serial }],
    ['GET /admin/users', 'admins'],
    ['POST /admin/users', 'admins', {}, { phone: '9123456780', name: 'Ravi', role: 'expert' }],
    ['GET /admin/config', 'admins'],
    ['PUT /admin/config', 'admins', {}, { customerCareNumber: '1800 123 4567' }],
    ['GET /admin/forecast-status', 'admins'],
  ];
}
