import { createPageSchema, publishedCropSchema } from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { enableRevalidation } from '../../common/http/revalidation';
import { loadCatalog, toPublishedCrop } from './service';

export async function registerRoutes(server: ApiServer, context: ServerContext): Promise<void> {
  await enableRevalidation(server);

  server.get(
    '/crops',
    { schema: { response: { 200: createPageSchema(publishedCropSchema) } } },
    async () => {
      const { cropsById } = await loadCatalog(context.database);
      return { items: [...cropsById.values()].map(toPublishedCrop), nextCursor: null };
    },
  );
}
