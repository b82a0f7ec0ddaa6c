import { createDirectoryPhotoStore } from './adapters/directoryPhotoStore';
import { createHttpForecastFeed } from './adapters/httpForecastFeed';
import { createMysqlDatabase } from './adapters/mysqlDatabase';
import { createRedisConnections } from './adapters/redisConnections';
import { systemClock } from './adapters/systemClock';
import { buildServer, type BuiltServer } from './buildServer';
import { createLogger } from './common/logger';
import type { SmsSender } from './common/ports/smsSender';
import { prepareDatabase } from './prepareDatabase';
import type { Settings } from './settings';

/** Builds the server on the adapters that `settings` name. Closing it closes their connections. */
export async function buildProductionServer(
  settings: Settings,
  smsSender: SmsSender,
): Promise<BuiltServer> {
  const logger = createLogger(settings.LOG_LEVEL);
  const database = createMysqlDatabase(settings.DATABASE_URL);
  await prepareDatabase(database, systemClock.now());
  const redis = settings.REDIS_URL
    ? await createRedisConnections(settings.REDIS_URL, logger)
    : undefined;

  const { server, context } = await buildServer({
    database,
    logger,
    redis,
    smsSender,
    clock: systemClock,
    forecastFeed: settings.FORECAST_FEED_URL
      ? createHttpForecastFeed(settings.FORECAST_FEED_URL)
      : null,
    photoStore: createDirectoryPhotoStore(settings.PHOTO_DIRECTORY),
    trustProxy: settings.TRUST_PROXY,
    rateLimitAllowlist: settings.RATE_LIMIT_ALLOWLIST,
  });
  server.addHook('onClose', async () => {
    await database.destroy();
    redis?.commands.disconnect();
    redis?.subscriber.disconnect();
  });
  return { server, context };
}
