import helmet from 'helmet';
import type { ApiServer } from './apiServer';

// Headers that apply only to web pages are disabled, to save mobile data.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

export function registerSecurityHeaders(server: ApiServer): void {
  server.addHook('onRequest', (request, reply, done) => {
    // A phone's HTTP cache would keep a user's records on disk after sign-out. A route may override it.
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
}
