import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findFreePort, startProcess, startProductionServer } from '@ritumitra/dev-server';
import { inject, onTestFinished } from 'vitest';

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'ritumitra-faults-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** Runs a process until the test ends. `restart` runs it again after `stop`, on the same port. */
async function startService(spawnProcess) {
  let running = await spawnProcess();
  onTestFinished(() => running.stop('SIGKILL'));
  return {
    stop: (signal) => running.stop(signal),
    sendSignal: (signal) => running.child.kill(signal),
    readLog: () => running.logLines.join('\n'),
    async restart() {
      running = await spawnProcess();
    },
  };
}

export async function startMysql() {
  const { templateDirectory, commonArgs } = inject('mysql');
  const dataDirectory = await createTemporaryDirectory();
  await cp(templateDirectory, dataDirectory, { recursive: true });
  const port = await findFreePort();
  const args = [
    ...commonArgs,
    `--datadir=${dataDirectory}`,
    `--socket=${dataDirectory}/mysql.sock`,
    `--port=${port}`,
    '--bind-address=127.0.0.1',
    '--mysqlx=OFF',
  ];
  const service = await startService(() =>
    startProcess('mysqld', args, { readyText: 'ready for connections' }),
  );
  return { ...service, url: `mysql://ritumitra:fault-tests@127.0.0.1:${port}/ritumitra` };
}

export async function startRedis() {
  const port = await findFreePort();
  const directory = await createTemporaryDirectory();
  const args = ['--bind', '127.0.0.1', '--port', String(port), '--dir', directory];
  const service = await startService(() =>
    startProcess('redis-server', args, { readyText: 'Ready to accept connections' }),
  );
  return { ...service, url: `redis://127.0.0.1:${port}` };
}

export async function startServer(settings) {
  const port = await findFreePort();
  const service = await startService(() =>
    startProductionServer({ ...settings, PORT: String(port) }),
  );
  return { ...service, origin: `http://127.0.0.1:${port}` };
}

/** Starts a stand-in for an HTTP service. A test replaces `respond` to make it misbehave. */
export async function startHttpStub(respond) {
  const server = createServer((request, response) => {
    const url = new URL(request.url, stub.origin);
    stub.requestUrls.push(url);
    stub.respond(response, url);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stub = {
    respond,
    origin: `http://127.0.0.1:${server.address().port}`,
    requestUrls: [],
    stop: () => server.close().closeAllConnections(),
  };
  onTestFinished(stub.stop);
  return stub;
}
