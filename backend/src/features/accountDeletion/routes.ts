import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { deleteUserAccount } from './service';

export function registerRoutes(server: ApiServer, context: ServerContext): void {
  server.delete('/me', async ({ session }, reply) => {
    await deleteUserAccount(context, session.user);
    return reply.status(204).send();
  });
}
