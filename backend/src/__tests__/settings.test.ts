import { describe, expect, it } from 'vitest';
import { readSettings, readSmsSettings } from '../settings';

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

  it('ignores spaces in the allowlist', () => {
    const settings = readSettings({ DATABASE_URL, RATE_LIMIT_ALLOWLIST: '127.0.0.1, ::1' });
    expect(settings.RATE_LIMIT_ALLOWLIST).toEqual(['127.0.0.1', '::1']);
  });
});

describe('readSmsSettings', () => {
  it('names a missing SMS_GATEWAY_URL', () => {
    expect(() => readSmsSettings({})).toThrow('SMS_GATEWAY_URL');
  });

  it('names the missing placeholder', () => {
    expect(() => readSmsSettings({ SMS_GATEWAY_URL: 'http://127.0.0.1/send?to={phone}' })).toThrow(
      '{text}',
    );
  });

  it('reads the template id of each language', () => {
    const { templateIds } = readSmsSettings({ SMS_GATEWAY_URL, SMS_TEMPLATE_ID_MR: '1107' });
    expect(templateIds.mr).toBe('1107');
  });
});
