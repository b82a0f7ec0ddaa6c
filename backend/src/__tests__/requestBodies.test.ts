import { describe, expect, it } from 'vitest';
import { createFarm, createTestServer } from './support';

const JSON_HEADERS = { 'content-type': 'application/json' };

const createFarmer = async () => (await createTestServer()).createUser();

describe('an empty body', () => {
  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'is accepted on a POST of type %s',
    async (contentType) => {
      const farmer = await createFarmer();
      const response = await farmer.post('/auth/sign-out', '', { 'content-type': contentType });
      expect(response.status).toBe(204);
    },
  );

  it('is accepted on a DELETE of type application/json', async () => {
    const farmer = await createFarmer();
    const { id } = await createFarm(farmer);
    expect((await farmer.delete(`/farms/${id}`, undefined, JSON_HEADERS)).status).toBe(204);
  });

  it('is refused where the route needs a body', async () => {
    const farmer = await createFarmer();
    expect((await farmer.patch('/me', '', JSON_HEADERS)).body.message).toMatch(/^body: /);
  });
});

describe('a body', () => {
  it('is refused when it is not JSON', async () => {
    const farmer = await createFarmer();
    const response = await farmer.patch('/me', 'name=Asha', { 'content-type': 'text/plain' });
    expect(response).toMatchObject({ status: 415, body: { code: 'unsupported_media_type' } });
  });

  it('is refused when it has a __proto__ key', async () => {
    const farmer = await createFarmer();
    const response = await farmer.patch('/me', '{"__proto__":{"role":"admin"}}', JSON_HEADERS);
    expect(response.status).toBe(400);
  });

  it.each([
    [String.raw`Maize \ud83c`, 'Maize \uFFFD'],
    [String.raw`Maize \ud83c\udf3d`, 'Maize 🌽'],
    [String.raw`Maize \\ud83c`, String.raw`Maize \ud83c`],
  ])('stores the JSON text "%s" as "%s"', async (jsonText, expectedName) => {
    const admin = await (await createTestServer({ editsCatalog: true })).createUser('admin');
    await admin.patch('/admin/crops/maize', `{"names":{"en":"${jsonText}"}}`, JSON_HEADERS);
    expect((await admin.get('/admin/crops/maize')).body.names.en).toBe(expectedName);
  });
});
