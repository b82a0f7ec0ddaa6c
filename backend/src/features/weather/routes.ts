import { gunzipSync } from 'node:zlib';
import { farmWeatherSchema, forecastStatusSchema, idParamsSchema } from '@ritumitra/domain';
import type { FastifyReply } from 'fastify';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { getForecastStatus } from './forecastStatus';
import { createWeatherReader } from './weatherResponse';

export function registerRoutes(server: ApiServer, context: ServerContext): void {
  const getWeather = createWeatherReader(context);

  server.get(
    '/farms/:id/weather',
    { compress: false, schema: { params: idParamsSchema, response: { 200: farmWeatherSchema } } },
    async ({ session, params }, reply) =>
      sendWeather(reply, await getWeather(session.user.id, params.id)),
  );

  server.get(
    '/admin/forecast-status',
    { config: { access: ['admin'] }, schema: { response: { 200: forecastStatusSchema } } },
    () => getForecastStatus(context),
  );
}

function sendWeather(reply: FastifyReply, gzippedJson: Buffer): FastifyReply {
  reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  return reply.request.headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(gzippedJson)
    : reply.send(gunzipSync(gzippedJson));
}
