import { describe, expect, it } from 'vitest';
import { countStatuses, createTestServer } from './support';
import { createStationFarm, SERIAL } from './support/stationFarm';

const WITH_LIMITS = { rateLimitAllowlist: [] };

describe('a signed-in user', () => {
  it('is refused beyond 1,200 requests a minute', async () => {
    const farmer = await (await createTestServer(WITH_LIMITS)).createUser();
    await countStatuses(1200, () => farmer.get('/me'));
    expect(await farmer.get('/farms')).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.any(String) },
      body: { code: 'rate_limited', message: expect.stringContaining('1200') },
    });
  });

  it('does not share the limit with another user at the same address', async () => {
    const { createUser } = await createTestServer(WITH_LIMITS);
    const [farmer, otherFarmer] = [await createUser(), await createUser()];
    await countStatuses(1200, () => otherFarmer.get('/me'));
    expect((await farmer.get('/me')).status).toBe(200);
  });
});

describe('a station', () => {
  it('does not share the limit with another station at the same address', async () => {
    const { postReadings, registerStation } = await createStationFarm(WITH_LIMITS);
    const postOtherReadings = await registerStation('RM-2');
    expect(await countStatuses(1201, () => postOtherReadings([]))).toHaveProperty('429', 1);
    expect((await postReadings({ airTempC: 30 })).status).toBe(200);
  });
});

describe('invalid tokens from one address', () => {
  it.each(['/auth/sign-out', `/stations/${SERIAL}/readings`])(
    'get 429 on %s beyond 300 a minute',
    async (url) => {
      const { createClient } = await createTestServer(WITH_LIMITS);
      const statusCounts = await countStatuses(301, (index) =>
        createClient(`invalid-${index}`).post(url, {}),
      );
      expect(statusCounts).toEqual({ 401: 300, 429: 1 });
    },
  );

  it('do not lock out a valid token at that address', async () => {
    const { createClient, createUser } = await createTestServer(WITH_LIMITS);
    await countStatuses(301, () => createClient('invalid').get('/me'));
    expect((await (await createUser()).get('/me')).status).toBe(200);
  });
});

describe('sign-in requests', () => {
  async function countSignInStatuses(serverOptions, getForwardedFor) {
    const { anonymous } = await createTestServer({ ...WITH_LIMITS, ...serverOptions });
    return countStatuses(61, (index) =>
      anonymous.post(
        '/auth/request-code',
        { phone: '1' },
        { 'x-forwarded-for': getForwardedFor(index) },
      ),
    );
  }

  it('are limited to 60 a minute per address, whatever X-Forwarded-For says', async () => {
    expect(await countSignInStatuses({}, (index) => `192.0.2.${index}`)).toEqual({
      400: 60,
      429: 1,
    });
  });

  it('are counted by the address that a trusted proxy reports', async () => {
    expect(await countSignInStatuses({ trustProxy: true }, (index) => `192.0.2.${index}`)).toEqual({
      400: 61,
    });
  });

  it('ignore the addresses that a client sent to the proxy', async () => {
    const statusCounts = await countSignInStatuses(
      { trustProxy: true },
      (index) => `192.0.2.${index}, 198.51.100.1`,
    );
    expect(statusCounts).toEqual({ 400: 60, 429: 1 });
  });

  it('share one limit within an IPv6 /64 network', async () => {
    const statusCounts = await countSignInStatuses(
      { trustProxy: true },
      (index) => `2001:db8::${index}`,
    );
    expect(statusCounts).toEqual({ 400: 60, 429: 1 });
  });

  it('are unlimited for an allowlisted address', async () => {
    const serverOptions = { trustProxy: true, rateLimitAllowlist: ['192.0.2.1'] };
    expect(await countSignInStatuses(serverOptions, () => '192.0.2.1')).toEqual({ 400: 61 });
  });
});
