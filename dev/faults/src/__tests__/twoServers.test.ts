import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { connectSocket, createClient } from './support/clients';
import { linkStation, startDeployment } from './support/deployment';
import { startRedis, startServer } from './support/services';

let deployment;
let secondServer;
let farmer;

beforeEach(async () => {
  deployment = await startDeployment({ REDIS_URL: (await startRedis()).url });
  secondServer = await startServer(deployment.settings);
  farmer = await deployment.createFarmer();
});

describe('two servers on one MySQL and Redis', () => {
  it('send an event to a socket on the other server', async () => {
    const postReading = await linkStation(
      deployment.server,
      await deployment.createAdmin(),
      farmer,
    );
    const event = once(await connectSocket(secondServer, farmer.token), 'station:reading');
    await postReading({ airTempC: 31 });
    expect(await event).toMatchObject([{ reading: { airTempC: 31 } }]);
  });

  it('disconnect a socket on the other server at sign-out', async () => {
    const disconnection = once(await connectSocket(secondServer, farmer.token), 'disconnect');
    await farmer.post('/auth/sign-out');
    expect(await disconnection).toContain('io server disconnect');
  });

  it('disconnect a socket when an admin command changes the role', async () => {
    const disconnection = once(await connectSocket(secondServer, farmer.token), 'disconnect');
    await deployment.runAdminCommand(
      'create-user',
      `--phone=${farmer.user.phone}`,
      '--name=Ravi',
      '--role=expert',
    );
    expect(await disconnection).toContain('io server disconnect');
  });

  it('share a rate limit', async () => {
    const requestCode = (server) => createClient(server).post('/auth/request-code', { phone: '1' });
    await Promise.all(times(60, () => requestCode(deployment.server)));
    expect((await requestCode(secondServer)).status).toBe(429);
  });

  it('run a due job once', async () => {
    const { database, forecastFeed, runJob } = deployment;
    forecastFeed.requestUrls = [];
    await database.deleteFrom('forecastCells').execute();
    await runJob('refresh-forecasts');
    expect(forecastFeed.requestUrls).toHaveLength(1);
  });

  it('deliver each due notification once', async () => {
    const socket = await connectSocket(secondServer, farmer.token);
    const receivedIds = [];
    socket.on('notification:new', ({ id }) => receivedIds.push(id));
    const ids = times(50, () => randomUUID());
    const columns = {
      userId: farmer.user.id,
      targetKind: 'question',
      body: 'Reply',
      deliverAt: new Date(),
    };
    await deployment.database
      .insertInto('notifications')
      .values(ids.map((id) => ({ ...columns, id, targetId: id })))
      .execute();

    await deployment.runJob('deliver-notifications');
    // Packets arrive in order, so every delivery precedes the disconnection.
    await Promise.all([once(socket, 'disconnect'), farmer.post('/auth/sign-out')]);

    expect(receivedIds.sort()).toEqual(ids.sort());
  });
});
