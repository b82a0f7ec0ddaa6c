import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyBaseLogger, type FastifyRequest, LogController } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { ApiError } from '../apiError';
import type { RedisConnections } from '../socketHub';
import type { ApiServer } from './apiServer';
import { handleError } from './errorHandler';
import { registerOpenApi } from './openApi';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
const MAX_REQUESTS_PER_MINUTE = 1200;

/** Longer than the app's 120 s timeout for a photo upload. */
const REQUEST_TIMEOUT_MS = 150_000;

export interface HttpOptions {
  logger: FastifyBaseLogger;
  redis?: RedisConnections;
  /** Fastify's `trustProxy`: whether, or from which addresses, to read `X-Forwarded-For`. */
  trustProxy?: boolean | string[];
  /** Client addresses that no request rate limit applies to. */
  rateLimitAllowlist?: string[];
}

/** Returns a Fastify instance with validation, error format, rate limits and OpenAPI set up. */
export async function createHttpServer(
  { logger, redis, trustProxy, rateLimitAllowlist = [] }: HttpOptions,
  getRateLimitKey: (request: FastifyRequest) => string,
): Promise<ApiServer> {
  const server = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `no ${request.method} route has this path`);
  });

  await server.register(helmet);
  await server.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await server.register(rateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    redis: redis?.commands,
    skipOnError: true,
    keyGenerator: getRateLimitKey,
    allowList: (request) => rateLimitAllowlist.includes(request.ip),
    errorResponseBuilder: (_request, { max, after }) =>
      new ApiError('rate_limited', `limit of ${max} requests reached, retry in ${after}`),
  });
  await registerOpenApi(server);
  return server;
}
