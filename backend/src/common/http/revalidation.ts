import etag from '@fastify/etag';
import type { ApiServer } from './apiServer';

/** Lets the phone's HTTP cache revalidate the routes of `scope`: an unchanged reply is a 304. */
export async function enableRevalidation(scope: ApiServer): Promise<void> {
  await scope.register(etag, { weak: true });
  scope.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'private, no-cache');
    done();
  });
}
