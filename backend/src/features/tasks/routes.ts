import {
  createPageSchema,
  pageQuerySchema,
  taskBodySchema,
  calendarTaskSchema,
  uuidSchema,
} from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { registerRecordRoutes } from '../../common/records';
import { listTasks } from './repository';
import { taskService } from './service';

const listQuerySchema = pageQuerySchema.extend({ plotId: uuidSchema.optional() });

export function registerRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    '/tasks',
    {
      schema: {
        querystring: listQuerySchema,
        response: { 200: createPageSchema(calendarTaskSchema) },
      },
    },
    ({ session, query }) => listTasks(context.database, session.user.id, query),
  );

  registerRecordRoutes(server, context, {
    entity: 'tasks',
    inputSchema: taskBodySchema,
    recordSchema: calendarTaskSchema,
    service: taskService,
  });
}
