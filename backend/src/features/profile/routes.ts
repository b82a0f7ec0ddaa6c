import { profilePatchSchema, userSchema } from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { patchProfile } from './service';

export function registerRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    '/me',
    { schema: { response: { 200: userSchema } } },
    (request) => request.session.user,
  );

  server.patch(
    '/me',
    { schema: { body: profilePatchSchema, response: { 200: userSchema } } },
    ({ session, body }) => patchProfile(context, session.user.id, body),
  );
}
