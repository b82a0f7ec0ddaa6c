import { describe, expect, it } from 'vitest';
import { readServerSettings, readSettings } from '../settings';

const DATABASE_URL = 'mysql://app@127.0.0.1:3306/ritumitra';
const SMS_GATEWAY_URL = 'http://127.0.0.1:13013/send?to={phone}&text={text}';

describe('readSettings', () => {
  it('names a missing DATABASE_URL', () => {
    expect(() => readSettings({})).toThrow('DATABASE_URL');
  });

  it.each([
    ['DATABASE_URL', 'mysql://127.0.0.1:3306'],
    ['PORT', 'http'],
    ['LOG_LEVEL', 'loud'],
    ['REDIS_URL', 'localhost'],
    ['TRUST_PROXY', 'maybe'],
    ['RATE_LIMIT_ALLOWLIST', '127.0.0.1;::1'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => readSettings({ DATABASE_URL, [name]: value })).toThrow(name);
  });

  it('treats an empty variable as unset', () => {
    expect(readSettings({ DATABASE_URL, PORT: '' }).PORT).toBe(3000);
  });

  it('ignores the carriage return of a file saved on Windows', () => {
    expect(readSettings({ DATABASE_URL, HOST: '127.0.0.1\r' }).HOST).toBe('127.0.0.1');
  });

  it('ignores spaces in the allowlist', () => {
    const settings = readSettings({ DATABASE_URL, RATE_LIMIT_ALLOWLIST: '127.0.0.1, ::1' });
    expect(settings.RATE_LIMIT_ALLOWLIST).toEqual(['127.0.0.1', '::1']);
  });
});

describe('readServerSettings', () => {
  it('names every missing or invalid setting at once', () => {
    expect(() => readServerSettings({ PORT: 'http' })).toThrow(
      /DATABASE_URL.*\n.*PORT.*\n.*SMS_GATEWAY_URL/,
    );
  });

  it('names the missing placeholder', () => {
    const environment = { DATABASE_URL, SMS_GATEWAY_URL: 'http://127.0.0.1/send?to={phone}' };
    expect(() => readServerSettings(environment)).toThrow('{text}');
  });

  it('reads the template id of each language', () => {
    const environment = { DATABASE_URL, SMS_GATEWAY_URL, SMS_TEMPLATE_ID_MR: '1107' };
    expect(readServerSettings(environment).smsGateway.templateIds.mr).toBe('1107');
  });
});
