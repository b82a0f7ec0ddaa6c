import { describe, expect, it } from 'vitest';
import { createTestServer } from './support';

describe('HTTP errors', () => {
  it('returns not_found for an unknown path', async () => {
    const { anonymous } = await createTestServer();
    expect(await anonymous.get('/unknown')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });

  it('returns 400 for malformed JSON', async () => {
    const { anonymous } = await createTestServer();
    const response = await anonymous.post('/auth/verify', '{"phone":', {
      'content-type': 'application/json',
    });
    expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
  });

  it('names the limit for a body over 1 MB', async () => {
    const { anonymous } = await createTestServer();
    const response = await anonymous.post('/auth/verify', { phone: '9'.repeat(1024 * 1024) });
    expect(response).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('1048576') },
    });
  });
});

describe('public routes', () => {
  it.each(['/health', '/docs', '/docs/json'])('serves %s without a session', async (path) => {
    const { anonymous } = await createTestServer();
    expect((await anonymous.get(path)).status).toBe(200);
  });
});
