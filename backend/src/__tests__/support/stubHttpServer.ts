import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';

/** Serves `handleRequest` on loopback for the current test and records each request's address. */
export async function startStubHttpServer(handleRequest) {
  const requestUrls = [];
  const server = createServer((request, response) => {
    requestUrls.push(new URL(request.url, 'http://127.0.0.1'));
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { origin: `http://127.0.0.1:${server.address().port}`, requestUrls };
}
