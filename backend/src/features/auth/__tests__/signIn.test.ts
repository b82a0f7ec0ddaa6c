import { HOUR_MS, MINUTE_MS } from '@ritumitra/domain';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { countStatuses, createTestServer } from '../../../__tests__/support';

const PHONE = '+919876543210';

let api;

beforeEach(async () => {
  api = await createTestServer();
});

const requestCode = (body = {}) =>
  api.anonymous.post('/auth/request-code', { phone: PHONE, ...body });
const getLatestCode = () => api.smsSender.findLatestCode(PHONE);
const verifyCode = (body = {}) =>
  api.anonymous.post('/auth/verify', { phone: PHONE, code: getLatestCode(), ...body });

describe('POST /auth/request-code', () => {
  it('sends the code in the requested language', async () => {
    expect((await requestCode({ language: 'te' })).status).toBe(204);
    expect(api.smsSender.messages[0].text).toMatch(/\p{Script=Telugu}/u);
  });

  it('names the field of an invalid phone number', async () => {
    expect(await requestCode({ phone: '12345' })).toMatchObject({
      status: 400,
      body: { code: 'invalid_phone', message: expect.stringContaining('phone') },
    });
  });

  it('sends five of eight concurrent requests', async () => {
    expect(await countStatuses(8, () => requestCode())).toEqual({ 204: 5, 429: 3 });
  });

  it('accepts requests again after an hour', async () => {
    await Promise.all(times(5, () => requestCode()));
    api.clock.advanceTime(HOUR_MS);
    expect((await requestCode()).status).toBe(204);
  });
});

describe('when the SMS gateway fails', () => {
  const failGateway = () =>
    vi.spyOn(api.smsSender, 'send').mockRejectedValue(new Error('gateway is down'));

  it('returns sms_unavailable', async () => {
    failGateway();
    expect(await requestCode()).toMatchObject({ status: 503, body: { code: 'sms_unavailable' } });
  });

  it('keeps the previous code valid', async () => {
    await requestCode();
    failGateway();
    await requestCode();
    expect((await verifyCode()).status).toBe(200);
  });

  it('does not count the failed requests', async () => {
    const send = failGateway();
    await Promise.all(times(5, () => requestCode()));
    send.mockRestore();
    expect((await requestCode()).status).toBe(204);
  });
});

describe('POST /auth/verify', () => {
  beforeEach(async () => {
    await requestCode({ language: 'mr' });
  });

  it('creates a farmer without a name on the first sign-in', async () => {
    expect((await verifyCode()).body.user).toMatchObject({
      phone: PHONE,
      name: null,
      role: 'farmer',
      language: 'mr',
    });
  });

  it.each(['+91 98765 43210', '098765-43210', '९८७६५४३२१०'])(
    'signs %s in to the same account',
    async (phone) => {
      const { user } = (await verifyCode()).body;
      await requestCode({ phone });
      expect((await verifyCode({ phone })).body.user.id).toBe(user.id);
    },
  );

  it('accepts a code typed in Gujarati digits with spaces', async () => {
    const code = [...getLatestCode()].map((digit) => '૦૧૨૩૪૫૬૭૮૯'[digit]).join(' ');
    expect((await verifyCode({ code })).status).toBe(200);
  });

  it('accepts a code once under concurrent use', async () => {
    expect(await countStatuses(3, () => verifyCode())).toEqual({ 200: 1, 400: 2 });
  });

  it('rejects a code after 10 minutes', async () => {
    api.clock.advanceTime(10 * MINUTE_MS);
    expect((await verifyCode()).body.code).toBe('invalid_code');
  });

  it('accepts the right code on the fifth attempt', async () => {
    await Promise.all(times(4, () => verifyCode({ code: '0' })));
    expect((await verifyCode()).status).toBe(200);
  });

  it('rejects the right code on the sixth attempt', async () => {
    await Promise.all(times(5, () => verifyCode({ code: '0' })));
    expect((await verifyCode()).body.code).toBe('too_many_code_attempts');
  });

  it('resets the attempt count for a new code', async () => {
    await Promise.all(times(5, () => verifyCode({ code: '0' })));

    await requestCode();

    expect((await verifyCode()).status).toBe(200);
  });

  it('stores the code as a hash', async () => {
    const { codeHash } = await api.database
      .selectFrom('signInCodes')
      .selectAll()
      .executeTakeFirst();
    expect(codeHash).toMatch(/^[0-9a-f]{64}$/);
  });
});

describe('pruneSignInCodes', () => {
  it('keeps an old row whose new code is being sent', async () => {
    await requestCode();
    api.clock.advanceTime(2 * HOUR_MS);
    vi.spyOn(api.smsSender, 'send').mockImplementation(async (message) => {
      api.smsSender.messages.push(message);
      await api.runJob('prune-sign-in-codes');
    });
    await requestCode();
    expect((await verifyCode()).status).toBe(200);
  });

  it.each([
    [30, 1],
    [120, 0],
  ])('after %d minutes leaves %d rows', async (elapsedMinutes, expectedRowCount) => {
    await requestCode();
    api.clock.advanceTime(elapsedMinutes * MINUTE_MS);
    await api.runJob('prune-sign-in-codes');
    expect(await api.database.selectFrom('signInCodes').selectAll().execute()).toHaveLength(
      expectedRowCount,
    );
  });
});
