import { notificationPageSchema, pageQuerySchema } from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { listNotifications } from './service';

export function registerRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    '/notifications',
    { schema: { querystring: pageQuerySchema, response: { 200: notificationPageSchema } } },
    ({ session, query }) => listNotifications(context, session.user, query),
  );
}
