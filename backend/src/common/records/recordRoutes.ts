import { idParamsSchema, type SyncedEntity } from '@ritumitra/domain';
import type { z } from 'zod';
import type { ServerContext } from '../context';
import type { ApiServer } from '../http/apiServer';
import type { RecordService } from './recordService';

interface RecordRouteOptions<Input, StoredRecord> {
  entity: SyncedEntity;
  inputSchema: z.ZodType<Input>;
  recordSchema: z.ZodType<StoredRecord>;
  service: RecordService<Input, StoredRecord>;
}

/** Registers `GET`, `PUT` and `DELETE` on `/<entity>/:id`. */
export function registerRecordRoutes<Input extends object, StoredRecord extends object>(
  server: ApiServer,
  context: ServerContext,
  options: RecordRouteOptions<Input, StoredRecord>,
): void {
  // Fastify cannot infer handler types from type parameters, so the handlers see plain objects.
  const { entity, inputSchema, recordSchema, service }: RecordRouteOptions<object, object> =
    options;
  const path = `/${entity}/:id`;

  server.get(
    path,
    { schema: { params: idParamsSchema, response: { 200: recordSchema } } },
    ({ session, params }) => service.get(context, session.user, params.id),
  );

  server.put(
    path,
    { schema: { params: idParamsSchema, body: inputSchema, response: { 200: recordSchema } } },
    ({ session, params, body }) => service.put(context, session.user, params.id, body),
  );

  server.delete(
    path,
    { schema: { params: idParamsSchema } },
    async ({ session, params }, reply) => {
      await service.delete(context, session.user, params.id);
      return reply.status(204).send();
    },
  );
}
