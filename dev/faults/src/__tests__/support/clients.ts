import { once } from 'node:events';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Returns HTTP methods that call `server` with `token` and resolve to `{ status, headers, body }`. */
export function createClient(server, token = '') {
  const createSender = (method) => async (path, body) => {
    const response = await fetch(server.origin + path, {
      method,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  };
  return { token, get: createSender('GET'), post: createSender('POST'), put: createSender('PUT') };
}

/** Resolves to a connected socket that reconnects as the app's does. */
export async function connectSocket(server, token) {
  const socket = io(server.origin, { auth: { token }, transports: ['websocket'], forceNew: true });
  onTestFinished(() => socket.close());
  await once(socket, 'connect');
  return socket;
}
