import { access, constants, mkdir } from 'node:fs/promises';
import closeWithGrace from 'close-with-grace';
import { createHttpSmsSender } from './adapters/httpSmsSender';
import { buildProductionServer } from './buildProductionServer';
import { exitWithError } from './common/exitWithError';
import { startScheduler } from './common/jobs/scheduler';
import { SCHEDULED_JOBS } from './features';
import { buildMetricsServer } from './features/metrics';
import { logForecastStatus } from './features/weather';
import { readServerSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 30_000;

async function startServer(): Promise<void> {
  const { smsGateway, ...settings } = readServerSettings(process.env);
  await preparePhotoDirectory(settings.PHOTO_DIRECTORY);
  const smsSender = createHttpSmsSender(smsGateway);
  const { server, context } = await buildProductionServer(settings, smsSender);
  await logForecastStatus(context);
  const scheduler = await startScheduler(context, SCHEDULED_JOBS);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) context.logger.fatal({ err }, 'uncaught error');
    context.logger.info({ signal }, 'shutting down');
    await scheduler.stop();
    await server.close();
  });

  if (settings.METRICS_PORT !== undefined) {
    const metricsServer = buildMetricsServer(server, context);
    await metricsServer.listen({ host: settings.HOST, port: settings.METRICS_PORT });
  }
  await server.listen({ host: settings.HOST, port: settings.PORT });
}

async function preparePhotoDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (cause) {
    throw new Error('Invalid setting PHOTO_DIRECTORY: expected a writable directory', { cause });
  }
}

await startServer().catch(exitWithError);
