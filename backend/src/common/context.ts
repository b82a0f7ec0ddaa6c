import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database';
import type { Clock } from './ports/clock';
import type { ForecastFeed } from './ports/forecastFeed';
import type { PhotoStore } from './ports/photoStore';
import type { PushSender } from './ports/pushSender';
import type { SmsSender } from './ports/smsSender';
import type { SocketHub } from './socketHub';

/** Everything outside the process that a use case can reach. Services take it first. */
export interface ServerContext {
  database: Database;
  clock: Clock;
  logger: FastifyBaseLogger;
  smsSender: SmsSender;
  /** Null when the operator only imports forecast files. */
  forecastFeed: ForecastFeed | null;
  photoStore: PhotoStore;
  pushSender: PushSender;
  sockets: SocketHub;
}
