import type { Server as HttpServer } from 'node:http';
import type { Role, SocketEventName, SocketEventPayloads } from '@ritumitra/domain';
import { createAdapter } from '@socket.io/redis-adapter';
import type { Redis } from 'ioredis';
import { Server } from 'socket.io';

/** Clients send nothing after the handshake. */
const MAX_CLIENT_PACKET_BYTES = 4096;

export interface RedisConnections {
  commands: Redis;
  subscriber: Redis;
}

interface SocketSession {
  tokenHash: string;
  user: { id: string; role: Role };
}

/** The socket.io server. A socket joins one room each for its session, its user and its role. */
export class SocketHub {
  private readonly io: Server;

  constructor(
    httpServer: HttpServer,
    private readonly redis?: RedisConnections,
  ) {
    this.io = new Server(httpServer, {
      serveClient: false,
      maxHttpBufferSize: MAX_CLIENT_PACKET_BYTES,
    });
    if (redis) {
      this.io.adapter(createAdapter(redis.commands, redis.subscriber));
      // Events and sign-outs are lost while Redis is down. A reconnecting app authenticates and syncs.
      redis.subscriber.on('ready', () =>
        this.io.sockets.sockets.forEach(({ conn }) => conn.close()),
      );
    }
  }

  /** Admits only sockets whose `auth.token` belongs to a session. */
  requireSession(findSession: (token: string) => Promise<SocketSession | null>): void {
    this.io.use((socket, next) => {
      const token: unknown = socket.handshake.auth.token;
      findSession(typeof token === 'string' ? token : '')
        .then(async (session) => {
          if (session === null) return next(new Error('unauthenticated'));
          const { tokenHash, user } = session;
          await socket.join([`session:${tokenHash}`, `user:${user.id}`, `role:${user.role}`]);
          next();
        })
        .catch(() => next(new Error('service_unavailable')));
    });
  }

  /** False when no socket can receive an event for `userId`. With Redis, another server's may. */
  mayHaveListener(userId: string): boolean {
    return this.redis !== undefined || this.io.sockets.adapter.rooms.has(`user:${userId}`);
  }

  emitToUser<Name extends SocketEventName>(
    userId: string,
    eventName: Name,
    payload: SocketEventPayloads[Name],
  ): void {
    if (this.mayHaveListener(userId)) this.io.to(`user:${userId}`).emit<string>(eventName, payload);
  }

  emitToRole<Name extends SocketEventName>(
    role: Role,
    eventName: Name,
    payload: SocketEventPayloads[Name],
  ): void {
    this.io.to(`role:${role}`).emit<string>(eventName, payload);
  }

  disconnectSession(tokenHash: string): void {
    this.disconnectRoom(`session:${tokenHash}`);
  }

  disconnectUser(userId: string): void {
    this.disconnectRoom(`user:${userId}`);
  }

  /** Closes the transports of this process, after which clients reconnect by themselves. */
  close(): void {
    this.io.engine.close();
  }

  /** The Redis adapter reaches even this process's sockets through Redis, which may be down. */
  private disconnectRoom(room: string): void {
    this.io.local.in(room).disconnectSockets(true);
    this.io.in(room).disconnectSockets(true);
  }
}
