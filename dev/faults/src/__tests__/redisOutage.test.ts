import { once } from 'node:events';
import { beforeEach, describe, expect, it } from 'vitest';
import { connectSocket } from './support/clients';
import { linkStation, startDeployment } from './support/deployment';
import { startRedis, startServer } from './support/services';

let redis;
let deployment;
let farmer;

beforeEach(async () => {
  redis = await startRedis();
  deployment = await startDeployment({ REDIS_URL: redis.url });
  farmer = await deployment.createFarmer();
});

describe('while Redis is down', () => {
  it.each(['SIGKILL', 'SIGSTOP'])(
    'after %s, a server answers and reaches its own sockets',
    async (signal) => {
      const postReading = await linkStation(
        deployment.server,
        await deployment.createAdmin(),
        farmer,
      );
      const event = once(await connectSocket(deployment.server, farmer.token), 'station:reading');
      redis.sendSignal(signal);

      // If each of these waited for Redis, together they would exceed the test's timeout.
      for (let requestIndex = 0; requestIndex < 200; requestIndex += 1) {
        expect((await postReading({ airTempC: 31 })).status).toBe(200);
      }
      expect(await event).toMatchObject([{ reading: { airTempC: 31 } }]);
    },
  );

  it("sign-out disconnects the server's own socket", async () => {
    const disconnection = once(await connectSocket(deployment.server, farmer.token), 'disconnect');
    await redis.stop('SIGKILL');
    await farmer.post('/auth/sign-out');
    expect(await disconnection).toContain('io server disconnect');
  });

  it('SIGTERM exits with 0', async () => {
    await redis.stop('SIGKILL');
    expect(await deployment.server.stop('SIGTERM')).toBe(0);
  });
});

describe('when Redis returns', () => {
  it('a server that started without it refuses a socket whose sign-out it missed', async () => {
    await redis.stop('SIGKILL');
    const socket = await connectSocket(await startServer(deployment.settings), farmer.token);
    const refusal = once(socket, 'connect_error');
    await farmer.post('/auth/sign-out');
    await redis.restart();
    expect(await refusal).toMatchObject([{ message: 'unauthenticated' }]);
  });

  it('events cross between servers again', async () => {
    const postReading = await linkStation(
      deployment.server,
      await deployment.createAdmin(),
      farmer,
    );
    const socket = await connectSocket(await startServer(deployment.settings), farmer.token);
    const events = [];
    socket.on('station:reading', (event) => events.push(event));
    await redis.stop('SIGKILL');
    await redis.restart();

    await expect.poll(() => postReading({ airTempC: 31 }).then(() => events)).not.toEqual([]);
  });

  it('rate limits apply again', async () => {
    await redis.stop('SIGKILL');
    await redis.restart();
    await expect
      .poll(() => farmer.post('/auth/request-code', { phone: '1' }))
      .toHaveProperty('status', 429);
  });
});
