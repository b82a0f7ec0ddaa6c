import {
  alertPatchSchema,
  alertQuerySchema,
  alertSchema,
  createPageSchema,
  idParamsSchema,
} from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { listAlerts } from './repository';
import { changeAlertState, getAlert } from './service';

export function registerRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    '/alerts',
    { schema: { querystring: alertQuerySchema, response: { 200: createPageSchema(alertSchema) } } },
    ({ session, query }) => listAlerts(context.database, session.user.id, query),
  );

  server.get(
    '/alerts/:id',
    { schema: { params: idParamsSchema, response: { 200: alertSchema } } },
    ({ session, params }) => getAlert(context.database, session.user.id, params.id),
  );

  server.patch(
    '/alerts/:id',
    { schema: { params: idParamsSchema, body: alertPatchSchema, response: { 200: alertSchema } } },
    ({ session, params, body }) =>
      changeAlertState(context, session.user.id, params.id, body.state),
  );
}
