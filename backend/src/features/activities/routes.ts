import {
  createPageSchema,
  pageQuerySchema,
  activityInputSchema,
  activitySchema,
  uuidSchema,
} from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { registerRecordRoutes } from '../../common/records';
import { listActivities } from './repository';
import { activityService } from './service';

const listQuerySchema = pageQuerySchema.extend({ plotId: uuidSchema.optional() });

export function registerRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    '/activities',
    {
      schema: { querystring: listQuerySchema, response: { 200: createPageSchema(activitySchema) } },
    },
    ({ session, query }) => listActivities(context.database, session.user.id, query),
  );

  registerRecordRoutes(server, context, {
    entity: 'activities',
    inputSchema: activityInputSchema,
    recordSchema: activitySchema,
    service: activityService,
  });
}
