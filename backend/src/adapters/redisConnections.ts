import type { FastifyBaseLogger } from 'fastify';
import { Redis, type RedisOptions } from 'ioredis';
import noop from 'lodash/noop.js';
import type { RedisConnections } from '../common/socketHub';

const REPLY_TIMEOUT_MS = 1000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Requests wait for these commands, so they fail at once while Redis is down or unresponsive. */
const COMMAND_OPTIONS: RedisOptions = {
  lazyConnect: true,
  enableOfflineQueue: false,
  autoResendUnfulfilledCommands: false,
  commandTimeout: REPLY_TIMEOUT_MS,
  socketTimeout: REPLY_TIMEOUT_MS,
};

/** A subscription is retried without limit. */
const SUBSCRIBER_OPTIONS: RedisOptions = { maxRetriesPerRequest: null };

/** socket.io's adapter drops its commands' promises, and an unhandled rejection ends the process. */
class RejectionSafeRedis extends Redis {
  override sendCommand(...[command, stream]: Parameters<Redis['sendCommand']>): unknown {
    command.promise.catch(noop);
    return super.sendCommand(command, stream);
  }
}

/** Resolves after the first connection attempt. A failure is logged, and retried without limit. */
export async function createRedisConnections(
  redisUrl: string,
  logger: FastifyBaseLogger,
): Promise<RedisConnections> {
  const createConnection = (options: RedisOptions) =>
    new RejectionSafeRedis(redisUrl, { ...options, keepAlive: KEEP_ALIVE_DELAY_MS }).on(
      'error',
      (error) => logger.error({ err: error }, 'Redis connection failed'),
    );
  const commands = createConnection(COMMAND_OPTIONS);
  const subscriber = createConnection(SUBSCRIBER_OPTIONS);
  await commands.connect().catch(noop);
  return { commands, subscriber };
}
