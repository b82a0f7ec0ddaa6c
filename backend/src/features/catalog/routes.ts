import { createPageSchema, publishedCropSchema } from '@ritumitra/domain';
import type { FastifyReply } from 'fastify';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { enableRevalidation } from '../../common/http/revalidation';
import { type Catalog, loadCatalog, toPublishedCrop } from './service';

/** Every phone revalidates the catalogue at each start, so each version is serialised once. */
const bodiesByCatalog = new WeakMap<Catalog, Buffer>();

export async function registerRoutes(server: ApiServer, context: ServerContext): Promise<void> {
  await enableRevalidation(server);

  server.get(
    '/crops',
    { schema: { response: { 200: createPageSchema(publishedCropSchema) } } },
    async (_request, reply) => sendCrops(reply, await loadCatalog(context.database)),
  );
}

function sendCrops(reply: FastifyReply, catalog: Catalog): FastifyReply {
  const body = bodiesByCatalog.get(catalog) ?? serializeCrops(catalog);
  bodiesByCatalog.set(catalog, body);
  return reply.type('application/json; charset=utf-8').send(body);
}

function serializeCrops({ cropsById }: Catalog): Buffer {
  const items = [...cropsById.values()].map(toPublishedCrop);
  return Buffer.from(JSON.stringify({ items, nextCursor: null }));
}
