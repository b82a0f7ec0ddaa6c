import {
  createPageSchema,
  pageQuerySchema,
  plotInputSchema,
  plotSchema,
  uuidSchema,
} from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { registerRecordRoutes } from '../../common/records';
import { listPlots } from './repository';
import { plotService } from './service';

const listQuerySchema = pageQuerySchema.extend({ farmId: uuidSchema.optional() });

export function registerRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    '/plots',
    { schema: { querystring: listQuerySchema, response: { 200: createPageSchema(plotSchema) } } },
    ({ session, query }) => listPlots(context.database, session.user.id, query),
  );

  registerRecordRoutes(server, context, {
    entity: 'plots',
    inputSchema: plotInputSchema,
    recordSchema: plotSchema,
    service: plotService,
  });
}
