import {
  contentQuerySchema,
  contentSchema,
  createPageSchema,
  publishedContentSchema,
  slugParamsSchema,
} from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { enableRevalidation } from '../../common/http/revalidation';
import { listContent, listCropGuidance } from './service';

export async function registerRoutes(server: ApiServer, context: ServerContext): Promise<void> {
  await enableRevalidation(server);

  server.get(
    '/content',
    {
      schema: {
        querystring: contentQuerySchema,
        response: { 200: createPageSchema(publishedContentSchema) },
      },
    },
    ({ session, query }) =>
      listContent(context, { ...query, lang: query.lang ?? session.user.language }),
  );

  server.get(
    '/crops/:id/guidance',
    { schema: { params: slugParamsSchema, response: { 200: createPageSchema(contentSchema) } } },
    ({ params }) => listCropGuidance(context, params.id),
  );
}
