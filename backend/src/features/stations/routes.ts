import {
  idParamsSchema,
  ingestResultSchema,
  linkedStationSchema,
  readingBatchSchema,
  readingSeriesQuerySchema,
  readingSeriesSchema,
  stationSerialSchema,
} from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import { type ApiServer, getBearerToken } from '../../common/http/apiServer';
import { PER_TOKEN_RATE_LIMIT } from '../../common/http/rateLimits';
import { registerAdminRoutes } from './adminRoutes';
import { getLinkedStation, getReadingSeries, linkStation, unlinkStation } from './farmStation';
import { createInvalidKeyError, createReadingIngest } from './ingest';

export function registerRoutes(server: ApiServer, context: ServerContext): void {
  const ingestReadings = createReadingIngest(context);

  server.post(
    '/stations/:serial/readings',
    {
      // A station has no session: its bearer token is its station key.
      config: { access: 'public', rateLimit: PER_TOKEN_RATE_LIMIT },
      onRequest: (request, _reply, done) =>
        done(getBearerToken(request) ? undefined : createInvalidKeyError()),
      schema: {
        params: stationSerialSchema,
        body: readingBatchSchema,
        response: { 200: ingestResultSchema },
      },
    },
    (request) => ingestReadings(request.params.serial, getBearerToken(request) ?? '', request.body),
  );

  server.put(
    '/farms/:id/station',
    {
      schema: {
        params: idParamsSchema,
        body: stationSerialSchema,
        response: { 200: linkedStationSchema },
      },
    },
    ({ session, params, body }) => linkStation(context, session.user.id, params.id, body.serial),
  );

  server.get(
    '/farms/:id/station',
    { schema: { params: idParamsSchema, response: { 200: linkedStationSchema } } },
    ({ session, params }) => getLinkedStation(context, session.user.id, params.id),
  );

  server.delete(
    '/farms/:id/station',
    { schema: { params: idParamsSchema } },
    async ({ session, params }, reply) => {
      await unlinkStation(context, session.user.id, params.id);
      return reply.status(204).send();
    },
  );

  server.get(
    '/farms/:id/station/readings',
    {
      schema: {
        params: idParamsSchema,
        querystring: readingSeriesQuerySchema,
        response: { 200: readingSeriesSchema },
      },
    },
    ({ session, params, query }) =>
      getReadingSeries(context, session.user.id, params.id, query.range),
  );

  registerAdminRoutes(server, context);
}
