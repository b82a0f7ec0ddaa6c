import type { FastifyBaseLogger } from 'fastify';
import { Redis } from 'ioredis';
import type { RedisConnections } from '../common/socketHub';

export function createRedisConnections(
  redisUrl: string,
  logger: FastifyBaseLogger,
): RedisConnections {
  const connect = () =>
    new Redis(redisUrl).on('error', (error) =>
      logger.error({ err: error }, 'Redis connection failed'),
    );
  return { commands: connect(), subscriber: connect() };
}
