import { findFreePort } from '@ritumitra/dev-server';
import { describe, expect, it } from 'vitest';
import { createHttpSmsSender } from '../adapters/httpSmsSender';
import { createFarm, createTestServer } from './support';
import { createPopulatedServer } from './support/populatedServer';
import { sendEveryRequest } from './support/routeTable';
import { SERIAL } from './support/stationFarm';

describe('the log', () => {
  it('holds no code, token, key or phone number after a call to every route', async () => {
    const api = await createPopulatedServer();
    const { owner, station, admin, pendingSignIn } = api;
    const phoneNumbers = [owner.user.phone, pendingSignIn.phone].map((phone) => phone.slice(-10));
    await admin.get(`/admin/users?search=${phoneNumbers[0]}`);
    await station.post(`/stations/${SERIAL}/readings`, { rainMm: 1400 });
    await sendEveryRequest(api, 'owner');

    const secrets = [owner.token, station.token, `\\b${pendingSignIn.code}\\b`, ...phoneNumbers];
    expect(api.logLines).not.toEqual([]);
    expect(api.logLines.join('')).not.toMatch(new RegExp(secrets.join('|')));
  });

  it("gives the cause of an SMS failure without the gateway's address", async () => {
    const host = `127.0.0.1:${await findFreePort()}`;
    const urlTemplate = `http://${host}/send?password=hunter2&to={phone}&text={text}`;
    const { anonymous, logLines } = await createTestServer({
      smsSender: createHttpSmsSender({ urlTemplate, templateIds: {} }),
    });
    await anonymous.post('/auth/request-code', { phone: '9876543210' });

    expect(logLines.join('')).toContain('ECONNREFUSED');
    expect(logLines.join('')).not.toMatch(new RegExp(`${host}|hunter2|9876543210`));
  });

  it('omits a request for a forecast that is missing', async () => {
    const { createUser, logLines } = await createTestServer({ forecastFeed: null });
    const farmer = await createUser();
    await farmer.get(`/farms/${(await createFarm(farmer)).id}/weather`);
    expect(logLines).toEqual([]);
  });

  it('masks the phone number in a database error and omits its SQL', async () => {
    const { logger, logLines } = await createTestServer();
    const error = new Error("Duplicate entry '+919876543210' for key 'users.phone'");
    logger.error({ err: Object.assign(error, { sql: "values ('+919876543210')" }) }, 'failed');

    expect(logLines.join('')).toContain('+91******3210');
    expect(logLines.join('')).not.toContain('9876543210');
  });
});
