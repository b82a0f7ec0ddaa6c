import rateLimit, { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Redis } from 'ioredis';
import { ApiError } from '../apiError';
import { hashSecret } from '../secrets';
import { type ApiServer, getBearerToken } from './apiServer';

const MAX_REQUESTS_PER_MINUTE = 1200;
const MAX_AUTHENTICATION_FAILURES_PER_MINUTE = 300;

/** For a public route that checks the bearer token itself: each token has its own limit. */
export const PER_TOKEN_RATE_LIMIT: RateLimitOptions = {
  keyGenerator: (request) => hashSecret(getBearerToken(request) ?? ''),
};

/** Counts in `redis` when given, else in this process. No limit applies while `redis` is down. */
export async function registerRateLimits(
  server: ApiServer,
  redis: Redis | undefined,
  allowedAddresses: string[],
): Promise<void> {
  // A server that listens on `::` sees an IPv4 client with this prefix.
  const allowedAddressSet = new Set(
    allowedAddresses.flatMap((address) => [address, `::ffff:${address}`]),
  );
  await server.register(rateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    redis,
    skipOnError: true,
    // Only a refusal carries these headers, which would otherwise add 75 bytes to every reply.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    keyGenerator: getRateLimitKey,
    allowList: (request) => allowedAddressSet.has(request.ip),
    errorResponseBuilder: (_request, { max, after }) =>
      new ApiError('rate_limited', `limit of ${max} requests reached, retry in ${after}`),
  });
}

/**
 * Returns a function that counts a failed authentication against the client's address, and
 * resolves to `rate_limited` beyond the limit. A valid token from that address is never refused.
 */
export function createAuthenticationFailureLimit(server: ApiServer) {
  const countFailure = server.createRateLimit({
    max: MAX_AUTHENTICATION_FAILURES_PER_MINUTE,
    keyGenerator: getAddressKey,
  });

  return async (request: FastifyRequest, reply: FastifyReply): Promise<ApiError | null> => {
    const limit = await countFailure(request);
    if (limit.isAllowed || !limit.isExceeded) return null;
    reply.header('retry-after', limit.ttlInSeconds);
    return new ApiError('rate_limited', `limit of ${limit.max} invalid tokens per minute reached`);
  };
}

/** Signed-in requests are counted per user, because a mobile carrier shares one address widely. */
function getRateLimitKey(request: FastifyRequest): string {
  const isPublic = request.routeOptions.config.access === 'public';
  return isPublic ? getAddressKey(request) : request.session.user.id;
}

/** Returns the client's IPv4 address or IPv6 /64 network. A closed connection has no `ip`. */
function getAddressKey({ ip = '' }: FastifyRequest): string {
  return normalizeIP(ip);
}
