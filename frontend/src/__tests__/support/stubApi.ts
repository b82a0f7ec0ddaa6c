import { SYNCED_ENTITIES } from '@ritumitra/domain';
import { waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { SEED_CROPS } from '../../../../backend/seeds';

export const CROPS = SEED_CROPS.map(({ rules, ...crop }) => ({
  ...crop,
  nutritionRules: rules.filter((rule) => rule.type === 'nutrition'),
}));

export const buildPage = (items, nextCursor = null) => ({ items, nextCursor });

/** Returns a route handler that fails as the API does. */
export function refuseWith(status, code) {
  return () => {
    throw new AxiosError(code, undefined, undefined, undefined, {
      status,
      data: { code, message: code },
    });
  };
}

/**
 * Answers the app's requests from `routes`, which maps `'METHOD /path'` to a reply or to a function
 * of the request. The first pull returns `records`. Any other request fails as it does offline, so
 * a write without a route stays in the outbox.
 */
export function installStubApi({ records, routes }) {
  const emptyLists = Object.fromEntries(
    [...SYNCED_ENTITIES, 'tombstones'].map((name) => [name, []]),
  );
  const api = {
    isOffline: false,
    requests: [],
    routes: {
      'GET /crops': buildPage(CROPS),
      'GET /sync': ({ params }) => ({
        ...emptyLists,
        ...(params.cursor === '' && records),
        profile: null,
        cursor: '1',
        hasMore: false,
        serverTime: new Date().toISOString(),
      }),
      ...routes,
    },
  };

  axios.defaults.adapter = async (config) => {
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params,
      body,
    };
    const handler = api.routes[request.route];
    api.requests.push(request);
    if (api.isOffline || handler === undefined)
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    return {
      status: 200,
      headers: {},
      config,
      data: typeof handler === 'function' ? await handler(request) : handler,
    };
  };
  return api;
}

/** Adds `fields`, such as changed records, to the reply of each later pull. */
export function extendSyncReply(api, fields) {
  const getSyncReply = api.routes['GET /sync'];
  api.routes['GET /sync'] = (request) => ({ ...getSyncReply(request), ...fields });
}

/** Returns the body of the latest request whose `'METHOD /path'` starts with `routePrefix`. */
export function findRequestBody(api, routePrefix) {
  return api.requests.findLast(({ route }) => route.startsWith(routePrefix))?.body;
}

/** Waits until the body that `findRequestBody` returns contains `expectedFields`. */
export function expectRequestBody(api, routePrefix, expectedFields) {
  return waitFor(() => expect(findRequestBody(api, routePrefix)).toMatchObject(expectedFields));
}
