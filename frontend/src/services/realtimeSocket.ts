import type { SocketEventName, SocketEventPayloads } from '@ritumitra/domain';
import { io, type Socket } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 60_000;

type ServerEvents = { [Name in SocketEventName]: (payload: SocketEventPayloads[Name]) => void };
export type RealtimeSocket = Socket<ServerEvents>;

/** Returns an unconnected socket that reconnects with exponential backoff once connected. */
export function createRealtimeSocket(apiUrl: string, token: string | undefined): RealtimeSocket {
  return io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
}
