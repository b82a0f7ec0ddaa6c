import { createSocketPushSender } from './adapters/socketPushSender';
import type { ServerContext } from './common/context';
import type { ApiServer } from './common/http/apiServer';
import { createHttpServer, type HttpOptions } from './common/http/createHttpServer';
import type { PushSender } from './common/ports/pushSender';
import { SocketHub } from './common/socketHub';
import { FEATURES } from './features';
import { enforceAccessControl } from './features/auth';

export interface ServerOptions extends HttpOptions, Omit<ServerContext, 'sockets' | 'pushSender'> {
  createPushSender?: (sockets: SocketHub) => PushSender;
}

export interface BuiltServer {
  server: ApiServer;
  context: ServerContext;
}

/** Assembles the API on the given adapters. The caller listens and starts the scheduler. */
export async function buildServer(options: ServerOptions): Promise<BuiltServer> {
  const {
    redis,
    trustProxy,
    rateLimitAllowlist,
    createPushSender = createSocketPushSender,
    ...adapters
  } = options;
  const server = await createHttpServer({
    logger: adapters.logger,
    redis,
    trustProxy,
    rateLimitAllowlist,
  });
  const sockets = new SocketHub(server.server, redis);
  server.addHook('preClose', (done) => {
    sockets.close();
    done();
  });

  const context: ServerContext = { ...adapters, sockets, pushSender: createPushSender(sockets) };
  enforceAccessControl(server, context);
  for (const feature of FEATURES) {
    // Each feature has its own scope, so the plugins that it registers apply to its routes alone.
    await server.register(async (scope) => feature.registerRoutes?.(scope, context));
  }
  return { server, context };
}
