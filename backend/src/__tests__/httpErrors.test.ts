import { describe, expect, it } from 'vitest';
import { createTestServer, createUnreachableDatabase } from './support';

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

  it('returns 400 for a path with a malformed escape', async () => {
    const { anonymous } = await createTestServer();
    expect(await anonymous.get('/farms/%FF')).toMatchObject({
      status: 400,
      body: { code: 'validation_failed' },
    });
  });

  it.each(['/health', '/me'])('returns 503 on %s when the database is down', async (path) => {
    const { createClient } = await createTestServer({
      database: await createUnreachableDatabase(),
    });
    expect(await createClient('token').get(path)).toMatchObject({
      status: 503,
      body: { code: 'service_unavailable' },
    });
  });
});

describe('public routes', () => {
  it.each(['/health', '/docs', '/docs/json'])('serves %s without a session', async (path) => {
    const { anonymous } = await createTestServer();
    expect((await anonymous.get(path)).status).toBe(200);
  });
});

describe('response headers', () => {
  it("keep a user's records out of the phone's HTTP cache", async () => {
    const farmer = await (await createTestServer()).createUser();
    expect((await farmer.get('/sync')).headers['cache-control']).toBe('no-store');
  });

  it.each(['/health', '/me', '/unknown'])('keep a browser from running %s', async (path) => {
    const { anonymous } = await createTestServer();
    expect((await anonymous.get(path)).headers).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'x-content-type-options': 'nosniff',
    });
  });

  it('let the API reference load its own scripts', async () => {
    const { anonymous } = await createTestServer();
    const { headers } = await anonymous.get('/docs');
    expect(headers['content-security-policy']).toContain("script-src 'self'");
  });

  it('let the phone cache the crop catalogue', async () => {
    const farmer = await (await createTestServer()).createUser();
    expect((await farmer.get('/crops')).headers['cache-control']).toBe('private, no-cache');
  });
});
