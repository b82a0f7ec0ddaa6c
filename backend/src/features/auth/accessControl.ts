import { ApiError } from '../../common/apiError';
import type { ServerContext } from '../../common/context';
import { type ApiServer, getBearerToken } from '../../common/http/apiServer';
import { createSessionResumer, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route whose `config.access` is not `public`. */
    session: Session;
  }
}

/** Requires a session on every socket and route, and a role where `config.access` lists roles. */
export function enforceAccessControl(server: ApiServer, context: ServerContext): void {
  const resumeSession = createSessionResumer(context);
  context.sockets.requireSession(resumeSession);

  server.decorateRequest('session');
  server.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const token = getBearerToken(request);
    const session = token === null ? null : await resumeSession(token);
    if (session === null) {
      throw new ApiError('unauthenticated', 'the bearer token is missing, invalid or expired');
    }
    if (access && !access.includes(session.user.role)) {
      throw new ApiError('forbidden', `this route requires the role ${access.join(' or ')}`);
    }
    request.session = session;
  });
}
