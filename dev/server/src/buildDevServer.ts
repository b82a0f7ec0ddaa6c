import { tmpdir } from 'node:os';
import { join } from 'node:path';
import cors from '@fastify/cors';
import staticFiles from '@fastify/static';
import {
  buildServer,
  createDirectoryPhotoStore,
  createLogger,
  createSocketPushSender,
  type Database,
  prepareDatabase,
  systemClock,
} from '@ritumitra/backend';
import { idParamsSchema } from '@ritumitra/domain';
import { FixedForecastFeed } from './fakes/fixedForecastFeed';
import { RecordingPushSender } from './fakes/recordingPushSender';
import { RecordingSmsSender } from './fakes/recordingSmsSender';

/** Builds the production server on `database` and the fakes, with routes that expose the fakes. */
export async function buildDevServer(
  database: Database,
  smsSender = new RecordingSmsSender(),
  clock = systemClock,
) {
  await prepareDatabase(database, clock.now());
  const { server, context } = await buildServer({
    database,
    smsSender,
    clock,
    logger: createLogger('warn'),
    forecastFeed: new FixedForecastFeed(clock),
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
  // The access control and the rate limit reply before the CORS plugin's hook runs.
  server.addHook('onSend', (_request, reply, _payload, done) => {
    void reply.header('access-control-allow-origin', '*');
    done();
  });
  server.get('/dev/sms', () => smsSender.messages);
  server.post(
    '/dev/users/:id/replay-notifications',
    { schema: { params: idParamsSchema } },
    async ({ params }, reply) => {
      if (context.pushSender instanceof RecordingPushSender) {
        await context.pushSender.replay(params.id);
      }
      return reply.status(204).send();
    },
  );
  await server.register(staticFiles, {
    root: new URL('../media', import.meta.url),
    prefix: '/dev/media/',
    setHeaders: (reply) => void reply.header('cross-origin-resource-policy', 'cross-origin'),
  });

  return { server, context, smsSender };
}
