import { tmpdir } from 'node:os';
import { join } from 'node:path';
import cors from '@fastify/cors';
import {
  buildServer,
  createDirectoryPhotoStore,
  createLogger,
  createSocketPushSender,
  type Database,
  prepareDatabase,
  systemClock,
} from '@ritumitra/backend';
import { FixedForecastFeed } from './fakes/fixedForecastFeed';
import { RecordingPushSender } from './fakes/recordingPushSender';
import { RecordingSmsSender } from './fakes/recordingSmsSender';

/** Builds the production server on `database` and the fakes, with routes that expose the fakes. */
export async function buildDevServer(database: Database, smsSender = new RecordingSmsSender()) {
  await prepareDatabase(database, systemClock.now());
  const { server, context } = await buildServer({
    database,
    smsSender,
    clock: systemClock,
    logger: createLogger('warn'),
    forecastFeed: new FixedForecastFeed(systemClock),
    photoStore: createDirectoryPhotoStore(join(tmpdir(), 'ritumitra-dev-photos')),
    createPushSender: (sockets) => new RecordingPushSender(createSocketPushSender(sockets)),
    rateLimitAllowlist: ['127.0.0.1'],
  });

  // The routes added from here on, the browser preview's CORS preflight among them, are public.
  server.addHook('onRoute', (route) => {
    route.config = { ...route.config, access: 'public' };
  });
  await server.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });
  server.get('/dev/sms', () => smsSender.messages);

  return { server, context, smsSender };
}
