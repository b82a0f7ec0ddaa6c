import type { ApiServer } from './apiServer';

/** Headers that apply only to web pages are left out, to save mobile data. */
const SECURITY_HEADERS = {
  // A phone's HTTP cache would keep a user's records on disk after sign-out. A route may override it.
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export function registerSecurityHeaders(server: ApiServer): void {
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
}
