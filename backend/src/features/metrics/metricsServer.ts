import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';
import type { ServerContext } from '../../common/context';
import type { ApiServer } from '../../common/http/apiServer';
import { collectDatabaseMetrics } from './databaseMetrics';

/** Starts timing the requests of `apiServer`, and returns a server for Prometheus to scrape. */
export function buildMetricsServer(apiServer: ApiServer, context: ServerContext): FastifyInstance {
  const processRegistry = new Registry();
  collectDefaultMetrics({ register: processRegistry });
  recordRequestDurations(apiServer, processRegistry);

  const metricsServer = fastify({ forceCloseConnections: true });
  metricsServer.get('/metrics', async (_request, reply) => {
    const registry = Registry.merge([processRegistry, await collectDatabaseMetrics(context)]);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
  apiServer.addHook('onClose', () => metricsServer.close());
  return metricsServer;
}

function recordRequestDurations(apiServer: ApiServer, registry: Registry): void {
  const histogram = new Histogram({
    name: 'ritumitra_http_request_duration_seconds',
    help: 'Time from the start of a request to the end of its reply.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  apiServer.addHook('onResponse', (request, reply, done) => {
    // The pattern, unlike the path, holds no id and has a bounded number of values.
    const route = request.routeOptions.url ?? 'unmatched';
    histogram.observe(
      { method: request.method, route, status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });
}
