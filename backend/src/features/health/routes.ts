import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';

const healthSchema = z.object({ status: z.string() });

export function registerRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    '/health',
    { config: { access: 'public' }, schema: { response: { 200: healthSchema }, security: [] } },
    async () => {
      await sql`select 1`.execute(context.database);
      return { status: 'ok' };
    },
  );
}
