import { DAY_MS } from '@ritumitra/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { connectSocket, createTestServer, waitForEvent } from '../../../__tests__/support';

let api;
let farmer;

beforeEach(async () => {
  api = await createTestServer();
  farmer = await api.createUser();
});

const selectSessions = () => api.database.selectFrom('sessions').selectAll().execute();

describe('sessions', () => {
  it('rejects an unknown token', async () => {
    expect((await api.createClient('unknown').get('/me')).status).toBe(401);
  });

  it('expires after 90 days without use', async () => {
    api.clock.advanceTime(90 * DAY_MS + 1);
    expect((await farmer.get('/me')).status).toBe(401);
  });

  it('counts the 90 days from the last use', async () => {
    api.clock.advanceTime(80 * DAY_MS);
    await farmer.get('/me');
    api.clock.advanceTime(80 * DAY_MS);
    expect((await farmer.get('/me')).status).toBe(200);
  });

  it('ends on sign-out', async () => {
    await farmer.post('/auth/sign-out');
    expect((await farmer.get('/me')).status).toBe(401);
  });

  it('does not store the token', async () => {
    expect(JSON.stringify(await selectSessions())).not.toContain(farmer.token);
  });

  it('prunes only expired sessions', async () => {
    api.clock.advanceTime(91 * DAY_MS);
    const activeFarmer = await api.createUser();
    await api.runJob('prune-sessions');
    expect(await selectSessions()).toMatchObject([{ userId: activeFarmer.user.id }]);
  });

  it('disconnects its socket on sign-out', async () => {
    const disconnection = waitForEvent(await connectSocket(api.server, farmer.token), 'disconnect');
    await farmer.post('/auth/sign-out');
    expect(await disconnection).toBe('io server disconnect');
  });
});
