import { createPageSchema, farmInputSchema, farmSchema, pageQuerySchema } from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { registerRecordRoutes } from '../../common/records';
import { listFarms } from './repository';
import { farmService } from './service';

export function registerRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    '/farms',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(farmSchema) } } },
    ({ session, query }) => listFarms(context.database, session.user.id, query),
  );

  registerRecordRoutes(server, context, {
    entity: 'farms',
    inputSchema: farmInputSchema,
    recordSchema: farmSchema,
    service: farmService,
  });
}
