import { MAX_PAGE_SIZE, pageQuerySchema, syncPageSchema } from '@ritumitra/domain';
import { z } from 'zod';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { cursorSchema } from './cursor';
import { pullChanges } from './service';

const syncQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: pageQuerySchema.shape.limit.unwrap().default(MAX_PAGE_SIZE),
});

export function registerRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    '/sync',
    { schema: { querystring: syncQuerySchema, response: { 200: syncPageSchema } } },
    ({ session, query }) => pullChanges(context, session, query),
  );
}
