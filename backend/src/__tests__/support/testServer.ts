import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  FixedForecastFeed,
  ManualClock,
  RecordingPushSender,
  RecordingSmsSender,
} from '@ritumitra/dev-server';
import { onTestFinished } from 'vitest';
import {
  appointUser,
  buildServer,
  createDirectoryPhotoStore,
  createLogger,
  createSession,
  createSocketPushSender,
  SCHEDULED_JOBS,
} from '../..';
import { openCleanDatabase, restoreSeedCatalog } from './testDatabase';

/** 10:00 on 15 July 2026 in India. */
export const START_TIME = '2026-07-15T04:30:00.000Z';

/**
 * Builds the server on a clean database and the fakes, and closes it after the current test.
 * A test that edits crops, rules, content or config passes `editsCatalog`.
 */
export async function createTestServer({ editsCatalog = false, ...optionOverrides } = {}) {
  const clock = new ManualClock(START_TIME);
  const photoDirectory = await mkdtemp(join(tmpdir(), 'ritumitra-test-'));
  const logLines = [];
  const { server, context } = await buildServer({
    database: await openCleanDatabase(),
    clock,
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
    smsSender: new RecordingSmsSender(),
    forecastFeed: new FixedForecastFeed(clock),
    photoStore: createDirectoryPhotoStore(photoDirectory),
    createPushSender: (sockets) => new RecordingPushSender(createSocketPushSender(sockets)),
    rateLimitAllowlist: ['127.0.0.1'],
    ...optionOverrides,
  });

  onTestFinished(async ({ task }) => {
    if (task.result.state === 'fail') console.error(logLines.join(''));
    await server.close();
    await rm(photoDirectory, { recursive: true });
    if (editsCatalog) await restoreSeedCatalog();
  });

  /** Returns HTTP methods that send `token` and resolve to `{ status, headers, body }`. */
  function createClient(token) {
    const createSender = (method) => async (url, payload, headers) => {
      const authorization = token && { authorization: `Bearer ${token}` };
      const response = await server.inject({
        method,
        url,
        payload,
        headers: { ...authorization, ...headers },
      });
      const isJson = response.body && response.headers['content-type']?.includes('json');
      return {
        status: response.statusCode,
        headers: response.headers,
        body: isJson ? response.json() : response.rawPayload,
      };
    };
    return {
      token,
      get: createSender('GET'),
      post: createSender('POST'),
      put: createSender('PUT'),
      patch: createSender('PATCH'),
      delete: createSender('DELETE'),
    };
  }

  let userCount = 0;

  /** Returns the client of a new signed-in user. */
  async function createUser(role = 'farmer') {
    userCount += 1;
    const user = await appointUser(context, {
      phone: String(9_000_000_000 + userCount),
      name: `User ${userCount}`,
      role,
    });
    return {
      ...createClient(await createSession(context.database, user.id, context.clock.now())),
      user,
    };
  }

  function runJob(name) {
    const job = SCHEDULED_JOBS.find((candidate) => candidate.name === name);
    return job.run(context, new AbortController().signal);
  }

  return {
    ...context,
    context,
    server,
    logLines,
    photoDirectory,
    createClient,
    createUser,
    runJob,
    anonymous: createClient(),
  };
}
