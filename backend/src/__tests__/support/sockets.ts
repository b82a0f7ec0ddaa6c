import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Resolves to a socket connected to `server` on loopback, or rejects with the refusal. */
export async function connectSocket(server, token) {
  if (!server.server.listening) await server.listen({ host: '127.0.0.1', port: 0 });
  const socket = io(server.listeningOrigin, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => socket.close());
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return socket;
}

export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}
