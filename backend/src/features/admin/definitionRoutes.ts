import {
  type CatalogCrop,
  createPageSchema,
  ruleInputSchema,
  ruleSchema,
  slugParamsSchema,
  slugSchema,
  taskTemplateSchema,
  templateInputSchema,
} from '@ritumitra/domain';
import { z } from 'zod';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { loadCatalog } from '../catalog';
import { ADMIN_ACCESS as config } from './access';
import { deleteRule, deleteTemplate, saveRule, saveTemplate } from './definitionService';

const querystring = z.object({ cropId: slugSchema.optional() });

/** Templates and rules. `POST` creates or replaces the one with the body's `id`. */
export function registerDefinitionRoutes(server: ApiServer, context: ServerContext): void {
  async function listDefinitions<Item>(
    cropId: string | undefined,
    getItems: (crop: CatalogCrop) => Item[],
  ) {
    const { cropsById } = await loadCatalog(context.database);
    const crops = [...cropsById.values()].filter(({ id }) => cropId === undefined || id === cropId);
    return { items: crops.flatMap(getItems), nextCursor: null };
  }

  server.get(
    '/admin/templates',
    { config, schema: { querystring, response: { 200: createPageSchema(taskTemplateSchema) } } },
    ({ query }) => listDefinitions(query.cropId, (crop) => crop.templates),
  );

  server.post(
    '/admin/templates',
    { config, schema: { body: templateInputSchema, response: { 200: taskTemplateSchema } } },
    ({ body }) => saveTemplate(context, body),
  );

  server.delete(
    '/admin/templates/:id',
    { config, schema: { params: slugParamsSchema } },
    async ({ params }, reply) => {
      await deleteTemplate(context, params.id);
      return reply.status(204).send();
    },
  );

  server.get(
    '/admin/rules',
    { config, schema: { querystring, response: { 200: createPageSchema(ruleSchema) } } },
    ({ query }) => listDefinitions(query.cropId, (crop) => crop.rules),
  );

  server.post(
    '/admin/rules',
    { config, schema: { body: ruleInputSchema, response: { 200: ruleSchema } } },
    ({ body }) => saveRule(context, body),
  );

  server.delete(
    '/admin/rules/:id',
    { config, schema: { params: slugParamsSchema } },
    async ({ params }, reply) => {
      await deleteRule(context, params.id);
      return reply.status(204).send();
    },
  );
}
