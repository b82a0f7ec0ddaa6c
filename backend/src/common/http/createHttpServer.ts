import compress from '@fastify/compress';
import fastify, { type FastifyBaseLogger, LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { RedisConnections } from '../socketHub';
import type { ApiServer } from './apiServer';
import { registerBodyParsers } from './bodyParsers';
import { registerErrorHandlers, sendError } from './errorHandler';
import { registerOpenApi } from './openApi';
import { registerRateLimits } from './rateLimits';
import { registerSecurityHeaders } from './securityHeaders';
import { compileSerializer, compileValidator } from './validation';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

/** Longer than the app's 120 s timeout for a photo upload. */
const REQUEST_TIMEOUT_MS = 150_000;

export interface HttpOptions {
  logger: FastifyBaseLogger;
  redis?: RedisConnections;
  /** Whose `X-Forwarded-For` to trust: the connecting proxy if true, or the listed addresses. */
  trustProxy?: boolean | string[];
  /** Client addresses that no request rate limit applies to. */
  rateLimitAllowlist?: string[];
}

/** Returns a Fastify instance with validation, error format, rate limits and OpenAPI set up. */
export async function createHttpServer({
  logger,
  redis,
  trustProxy,
  rateLimitAllowlist = [],
}: HttpOptions): Promise<ApiServer> {
  const server = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    // Requests are not logged, so they need no logger that carries a request id.
    childLoggerFactory: (serverLogger) => serverLogger,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    // Fastify's `true` would also trust the entries that the client wrote.
    trustProxy: trustProxy === true ? (_address, hopIndex) => hopIndex === 0 : trustProxy,
  }).withTypeProvider<ZodTypeProvider>();

  // A connection that is busy at shutdown would otherwise stay open, idle, after its reply.
  server.addHook('preClose', (done) => {
    server.server.keepAliveTimeout = 1;
    done();
  });

  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(compileSerializer);
  registerBodyParsers(server);
  registerSecurityHeaders(server);
  await server.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await registerRateLimits(server, redis?.commands, rateLimitAllowlist);
  registerErrorHandlers(server);
  await registerOpenApi(server);
  return server;
}
