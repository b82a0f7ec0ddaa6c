import { randomUUID } from 'node:crypto';
import { createSession, systemClock } from '@ritumitra/backend';
import { HOUR_MS, MINUTE_MS } from '@ritumitra/domain';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createActivity,
  createPlot,
  createTestServer,
  listItems,
  TASK_BODY,
} from '../../../../backend/src/__tests__/support';
import { buildActivity, buildFarm, buildPlot } from '../../__tests__/support/recordBuilders';
import { TestDevice } from './testDevice';

let api;
let farmer;
let plot;
let device;

beforeEach(async () => {
  api = await createTestServer({ clock: { ...systemClock } });
  farmer = await api.createUser();
  plot = await createPlot(farmer);
  device = await TestDevice.signIn(api.server, farmer);
});

const getCosts = (activities) => activities.map(({ cost }) => cost).sort();
const listServerCosts = async () => getCosts(await listItems(farmer, '/activities'));

async function saveActivitiesOffline(costs) {
  device.disconnect();
  for (const cost of costs) await device.save('activities', { ...buildActivity(plot), cost });
}

describe('writes made offline', () => {
  it('are shown and pending after a restart', async () => {
    await saveActivitiesOffline([500]);
    await device.restart();
    expect(getCosts(device.listRecords('activities'))).toEqual([500]);
    expect(device.listOutbox()).toHaveLength(1);
  });

  it('arrive in order: farm, plot, task, activity', async () => {
    const newFarm = buildFarm();
    const newPlot = buildPlot(newFarm);
    device.disconnect();
    await device.save('farms', newFarm);
    await device.save('plots', newPlot);
    await device.save('tasks', { ...TASK_BODY, id: randomUUID(), plotId: newPlot.id });
    await device.save('activities', buildActivity(newPlot));
    await device.reconnect();
    expect(device.listOutbox()).toEqual([]);
    expect(await listServerCosts()).toEqual([500]);
  });

  it("build a new plot's calendar with the ids that the server generates", async () => {
    const newPlot = buildPlot({ id: plot.farmId });
    device.disconnect();
    await device.save('plots', newPlot);
    const localIds = device.listRecords('tasks').map(({ id }) => id);
    await device.reconnect();
    expect(localIds.sort()).toEqual((await listItems(farmer, '/tasks')).map(({ id }) => id));
  });

  it("hide a deleted farm's descendants at once", async () => {
    await saveActivitiesOffline([500]);
    await device.remove('farms', plot.farmId);
    expect(['plots', 'tasks', 'activities'].flatMap(device.listRecords)).toEqual([]);
  });
});

describe('an unreliable network', () => {
  it('stores one row when a reply times out and the write is repeated', async () => {
    device.getLoss = () => 'reply';
    await device.save('activities', buildActivity(plot));
    await device.sync();
    await device.reconnect();
    expect(await listServerCosts()).toEqual([500]);
  });

  it('ends at 550 on both sides when 500 is edited while in flight', async () => {
    const activity = buildActivity(plot);
    device.getLoss = vi
      .fn()
      .mockImplementationOnce(() => device.save('activities', { ...activity, cost: 550 }));
    await device.save('activities', activity);
    await device.sync();
    expect([getCosts(device.listRecords('activities')), await listServerCosts()]).toEqual([
      [550],
      [550],
    ]);
  });

  it('sends other records past one that keeps timing out', async () => {
    await saveActivitiesOffline([100, 200]);
    const [{ recordId }] = device.listOutbox();
    device.getLoss = ({ url }) => (url.includes(recordId) ? 'request' : null);
    await device.sync();
    expect(await listServerCosts()).toEqual([200]);
  });

  it('does not let a reopening overtake the harvest before it', async () => {
    device.getLoss = ({ url }) => (url.startsWith('/activities') ? 'request' : null);
    await device.save('activities', buildActivity(plot, { type: 'harvesting' }));
    await device.save('plots', { ...plot, status: 'active' });
    await device.sync();
    await device.reconnect();
    expect(device.listRecords('plots')).toMatchObject([{ status: 'active' }]);
  });
});

describe('two phones', () => {
  it('both hold the later edit when the earlier one syncs last', async () => {
    const activity = await createActivity(farmer, plot.id);
    const otherDevice = await TestDevice.signIn(api.server, farmer);
    device.disconnect();
    await device.save('activities', { ...activity, cost: 100 });

    vi.setSystemTime(Date.now() + 5 * MINUTE_MS);
    onTestFinished(() => vi.useRealTimers());
    await otherDevice.save('activities', { ...activity, cost: 200 });
    await otherDevice.sync();
    await device.reconnect();
    await otherDevice.sync();
    expect(
      [device, otherDevice].flatMap((phone) => getCosts(phone.listRecords('activities'))),
    ).toEqual([200, 200]);
  });

  it("date an edit by the server's clock", async () => {
    api.clock.now = () => new Date(Date.now() + 3 * HOUR_MS);
    await device.sync();
    await saveActivitiesOffline([500]);
    const [{ updatedAt }] = device.listRecords('activities');
    expect((Date.parse(updatedAt) - Date.now()) / HOUR_MS).toBeCloseTo(3, 1);
  });
});

describe('a refused write', () => {
  it('stays visible while unrelated writes sync', async () => {
    await saveActivitiesOffline([-1, 200, 300]);
    await device.reconnect();
    expect(await listServerCosts()).toEqual([200, 300]);
    expect(getCosts(device.listRecords('activities'))).toEqual([-1, 200, 300]);
    expect(device.listOutbox()).toMatchObject([{ refusalCode: 'validation_failed' }]);
  });

  it('releases its children once it is corrected', async () => {
    const newPlot = buildPlot({ id: plot.farmId }, { cropId: 'saffron' });
    await device.save('plots', newPlot);
    await device.save('activities', buildActivity(newPlot));
    await device.sync();
    await device.save('plots', { ...newPlot, cropId: 'wheat' });
    await device.sync();
    expect(await listServerCosts()).toEqual([500]);
  });
});

describe('a change of session', () => {
  it('sends each queued write once after a 401, a restart and a new sign-in', async () => {
    await saveActivitiesOffline([100, 200, 300]);
    await farmer.post('/auth/sign-out');
    await device.reconnect();
    await device.restart();
    expect(device.runtime.session).toBeNull();

    const token = await createSession(api.database, farmer.user.id, new Date());
    farmer = { ...farmer, ...api.createClient(token) };
    await device.switchUser(farmer);
    await device.sync();
    expect(await listServerCosts()).toEqual([100, 200, 300]);
  });

  it("neither shows nor sends another user's queued writes", async () => {
    await saveActivitiesOffline([500]);
    await device.switchUser(await api.createUser());
    await device.reconnect();
    expect([device.listOutbox(), device.listRecords('plots'), await listServerCosts()]).toEqual([
      [],
      [],
      [],
    ]);
  });

  it('sends the queued writes when their user returns after signing out', async () => {
    await saveActivitiesOffline([500]);
    const { switchSession, userStorage } = device.runtime;
    await switchSession(null, () => userStorage.clearDownloadedData());
    await device.switchUser(farmer);
    await device.reconnect();
    expect(await listServerCosts()).toEqual([500]);
  });
});
