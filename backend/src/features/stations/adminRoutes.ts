import {
  createPageSchema,
  discardedValueSchema,
  pageQuerySchema,
  registeredStationSchema,
  stationCredentialsSchema,
  stationQuerySchema,
  stationSerialSchema,
} from '@ritumitra/domain';
import type { FastifyContextConfig } from 'fastify';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import {
  getDiscardedValues,
  getStation,
  listStations,
  registerStation,
  unlinkStationBySerial,
  rotateStationKey,
} from './registry';

export function registerAdminRoutes(server: ApiServer, context: ServerContext): void {
  const config: FastifyContextConfig = { access: ['admin'] };

  server.post(
    '/admin/stations',
    { config, schema: { body: stationSerialSchema, response: { 200: stationCredentialsSchema } } },
    ({ body }) => registerStation(context, body.serial),
  );

  server.get(
    '/admin/stations',
    {
      config,
      schema: {
        querystring: stationQuerySchema,
        response: { 200: createPageSchema(registeredStationSchema) },
      },
    },
    ({ query }) => listStations(context, query),
  );

  server.get(
    '/admin/stations/:serial',
    { config, schema: { params: stationSerialSchema, response: { 200: registeredStationSchema } } },
    ({ params }) => getStation(context, params.serial),
  );

  server.post(
    '/admin/stations/:serial/key',
    {
      config,
      schema: { params: stationSerialSchema, response: { 200: stationCredentialsSchema } },
    },
    ({ params }) => rotateStationKey(context, params.serial),
  );

  server.delete(
    '/admin/stations/:serial/link',
    { config, schema: { params: stationSerialSchema } },
    async ({ params }, reply) => {
      await unlinkStationBySerial(context, params.serial);
      return reply.status(204).send();
    },
  );

  server.get(
    '/admin/stations/:serial/discarded-values',
    {
      config,
      schema: {
        params: stationSerialSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(discardedValueSchema) },
      },
    },
    ({ params, query }) => getDiscardedValues(context, params.serial, query),
  );
}
