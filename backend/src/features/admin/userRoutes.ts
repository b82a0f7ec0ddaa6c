import {
  appointmentSchema,
  createPageSchema,
  userQuerySchema,
  userSchema,
} from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { appointUser } from '../profile';
import { ADMIN_ACCESS as config } from './access';
import { searchUsers } from './userRepository';

export function registerUserRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    '/admin/users',
    {
      config,
      schema: { querystring: userQuerySchema, response: { 200: createPageSchema(userSchema) } },
    },
    ({ query }) => searchUsers(context.database, query),
  );

  server.post(
    '/admin/users',
    { config, schema: { body: appointmentSchema, response: { 200: userSchema } } },
    ({ body }) => appointUser(context, body),
  );
}
