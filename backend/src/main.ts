import closeWithGrace from 'close-with-grace';
import { createHttpSmsSender } from './adapters/httpSmsSender';
import { buildProductionServer } from './buildProductionServer';
import { exitWithError } from './common/exitWithError';
import { startScheduler } from './common/jobs/scheduler';
import { SCHEDULED_JOBS } from './features';
import { logForecastStatus } from './features/weather';
import { readSettings, readSmsSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 30_000;

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const smsSender = createHttpSmsSender(readSmsSettings(process.env));
  const { server, context } = await buildProductionServer(settings, smsSender);
  await logForecastStatus(context);
  const scheduler = await startScheduler(context, SCHEDULED_JOBS);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) context.logger.fatal({ err }, 'uncaught error');
    await scheduler.stop();
    await server.close();
  });
  await server.listen({ host: settings.HOST, port: settings.PORT });
}

await startServer().catch(exitWithError);
