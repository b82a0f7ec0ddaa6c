import { randomUUID } from 'node:crypto';
import staticFiles from '@fastify/static';
import { type Clock, createMysqlDatabase } from '@ritumitra/backend';
import {
  buildDatabaseUrl,
  buildDevServer,
  createMissingDatabase,
  dropDatabase,
  RecordingSmsSender,
} from '@ritumitra/dev-server';
import fastify from 'fastify';

const FREE_LOOPBACK_PORT = { host: '127.0.0.1', port: 0 };

export type TestApi = Awaited<ReturnType<typeof buildDevServer>> & {
  /** The address of the exported app, connected to this API. */
  appUrl: string;
};

/** Serves the exported app, and the API on a new MySQL database, until `callback` settles. */
export async function runServers(
  clock: Clock,
  callback: (api: TestApi) => Promise<void>,
): Promise<void> {
  const databaseUrl = buildDatabaseUrl(`ritumitra_e2e_${randomUUID().slice(0, 8)}`);
  await createMissingDatabase(databaseUrl);
  const database = createMysqlDatabase(databaseUrl);
  const appServer = fastify({ forceCloseConnections: true });

  try {
    await appServer.register(staticFiles, { root: new URL('../../app/dist', import.meta.url) });
    const appOrigin = await appServer.listen(FREE_LOOPBACK_PORT);
    const api = await buildDevServer(database, new RecordingSmsSender(), clock);
    const apiOrigin = await api.server.listen(FREE_LOOPBACK_PORT);
    await callback({ ...api, appUrl: `${appOrigin}/?apiPort=${new URL(apiOrigin).port}` });
    await api.server.close();
  } finally {
    await appServer.close();
    await database.destroy();
    await dropDatabase(databaseUrl);
  }
}
