import { beforeEach, describe, expect, it } from 'vitest';
import { connectSocket, waitForEvent } from './support';
import { createPopulatedServer } from './support/populatedServer';
import { postQuestion, postText } from './support/questions';
import { getTimeAt, SERIAL } from './support/stationFarm';

let api;

beforeEach(async () => {
  api = await createPopulatedServer();
});

/** Returns the sorted names of the events that `client` receives while `action` runs. */
async function recordEventNames(client, action) {
  const socket = await connectSocket(api.server, client.token);
  const eventNames = new Set();
  socket.onAny((eventName) => eventNames.add(eventName));
  await action();
  // Packets arrive in order, so every event precedes the disconnection.
  api.sockets.disconnectUser(client.user.id);
  await waitForEvent(socket, 'disconnect');
  return [...eventNames].sort();
}

const changeRole = ({ user }, role) => api.admin.post('/admin/users', { phone: user.phone, role });

describe('the socket', () => {
  it.each(['anonymous', 'station'])('refuses the caller %s', async (callerName) => {
    await expect(connectSocket(api.server, api[callerName].token)).rejects.toThrow(
      'unauthenticated',
    );
  });

  it.each([
    [
      'owner',
      ['message:new', 'notification:new', 'question:update', 'station:reading', 'sync:available'],
    ],
    ['expert', ['message:new', 'question:update']],
    ['otherFarmer', []],
    ['admin', []],
  ])("sends %s only %j of the owner's events", async (callerName, expectedNames) => {
    const eventNames = await recordEventNames(api[callerName], async () => {
      await api.station.post(`/stations/${SERIAL}/readings`, {
        ts: getTimeAt(0.05),
        soilMoistureVwc: 30,
      });
      await postQuestion(api.owner);
      await postText(api.expert, api.answeredQuestion);
    });
    expect(eventNames).toEqual(expectedNames);
  });

  it("sends an expert nothing of another expert's thread", async () => {
    const otherExpert = await api.createUser('expert');
    expect(
      await recordEventNames(otherExpert, () => postText(api.owner, api.answeredQuestion)),
    ).toEqual([]);
  });

  it('disconnects on account deletion', async () => {
    const disconnection = waitForEvent(
      await connectSocket(api.server, api.owner.token),
      'disconnect',
    );
    await api.owner.delete('/me');
    expect(await disconnection).toBe('io server disconnect');
  });

  it('disconnects on a role change', async () => {
    const disconnection = waitForEvent(
      await connectSocket(api.server, api.expert.token),
      'disconnect',
    );
    await changeRole(api.expert, 'farmer');
    expect(await disconnection).toBe('io server disconnect');
  });

  it('sends a demoted expert no new questions', async () => {
    await changeRole(api.expert, 'farmer');
    expect(await recordEventNames(api.expert, () => postQuestion(api.owner))).toEqual([]);
  });

  it("stays connected when the user's other phone signs out", async () => {
    const otherPhone = await api.createCallerClient('owner');
    const eventNames = await recordEventNames(api.owner, async () => {
      await otherPhone.post('/auth/sign-out');
      await postQuestion(api.owner);
    });
    expect(eventNames).toEqual(['question:update']);
  });
});
