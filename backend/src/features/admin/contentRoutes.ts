import { randomUUID } from 'node:crypto';
import {
  contentGroupQuerySchema,
  contentGroupSchema,
  contentInputSchema,
  contentSchema,
  createPageSchema,
  idParamsSchema,
  slugParamsSchema,
} from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { findTranslations, listContentGroups, removeContent, saveContent } from '../content';
import { ADMIN_ACCESS as config } from './access';

export function registerContentRoutes(server: ApiServer, context: ServerContext): void {
  const saveSchema = { body: contentInputSchema, response: { 200: contentSchema } };

  server.get(
    '/admin/content',
    {
      config,
      schema: {
        querystring: contentGroupQuerySchema,
        response: { 200: createPageSchema(contentGroupSchema) },
      },
    },
    ({ query }) => listContentGroups(context.database, query),
  );

  server.get(
    '/admin/content/groups/:id',
    {
      config,
      schema: { params: slugParamsSchema, response: { 200: createPageSchema(contentSchema) } },
    },
    async ({ params }) => ({
      items: await findTranslations(context.database, [params.id]),
      nextCursor: null,
    }),
  );

  server.post('/admin/content', { config, schema: saveSchema }, ({ body }) =>
    saveContent(context, randomUUID(), body),
  );

  server.put(
    '/admin/content/:id',
    { config, schema: { ...saveSchema, params: idParamsSchema } },
    ({ params, body }) => saveContent(context, params.id, body),
  );

  server.delete(
    '/admin/content/:id',
    { config, schema: { params: idParamsSchema } },
    async ({ params }, reply) => {
      await removeContent(context, params.id);
      return reply.status(204).send();
    },
  );
}
