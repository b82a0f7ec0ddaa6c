import {
  catalogCropSchema,
  createPageSchema,
  cropInputSchema,
  cropPatchSchema,
  cropSchema,
  removeStage,
  slugParamsSchema as params,
  stageInputSchema,
  stageParamsSchema,
  upsertStage,
} from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { getCrop, loadCatalog } from '../catalog';
import { ADMIN_ACCESS as config } from './access';
import { createCrop, deleteCrop, editCrop, patchCrop } from './cropService';

export function registerCropRoutes(server: ApiServer, context: ServerContext): void {
  const response = { 200: catalogCropSchema };

  server.get(
    '/admin/crops',
    { config, schema: { response: { 200: createPageSchema(cropSchema) } } },
    async () => {
      const { cropsById } = await loadCatalog(context.database);
      return { items: [...cropsById.values()], nextCursor: null };
    },
  );

  server.post('/admin/crops', { config, schema: { body: cropInputSchema, response } }, ({ body }) =>
    createCrop(context, body),
  );

  server.get('/admin/crops/:id', { config, schema: { params, response } }, (request) =>
    getCrop(context.database, request.params.id),
  );

  server.patch(
    '/admin/crops/:id',
    { config, schema: { params, body: cropPatchSchema, response } },
    (request) => patchCrop(context, request.params.id, request.body),
  );

  server.delete('/admin/crops/:id', { config, schema: { params } }, async (request, reply) => {
    await deleteCrop(context, request.params.id);
    return reply.status(204).send();
  });

  server.put(
    '/admin/crops/:id/stages/:key',
    { config, schema: { params: stageParamsSchema, body: stageInputSchema, response } },
    ({ params: { id, key }, body }) =>
      editCrop(context, id, (crop) => upsertStage(crop, key, body)),
  );

  server.delete(
    '/admin/crops/:id/stages/:key',
    { config, schema: { params: stageParamsSchema } },
    async ({ params: { id, key } }, reply) => {
      await editCrop(context, id, (crop) => removeStage(crop, key));
      return reply.status(204).send();
    },
  );
}
