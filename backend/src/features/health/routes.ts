import { z } from 'zod';
import { ApiError } from '../../common/apiError';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { isDatabaseReachable } from './databaseCheck';

const healthSchema = z.object({ status: z.string() });

export function registerRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    '/health',
    { config: { access: 'public' }, schema: { response: { 200: healthSchema }, security: [] } },
    async () => {
      if (!(await isDatabaseReachable(context.database))) {
        throw new ApiError('service_unavailable', 'the database is unreachable');
      }
      return { status: 'ok' };
    },
  );
}
