import { beforeEach, describe, expect, it } from 'vitest';
import { createTestServer } from '../../../__tests__/support';

let api;
let farmer;

beforeEach(async () => {
  api = await createTestServer();
  farmer = await api.createUser();
});

describe('PATCH /me', () => {
  it('saves a trimmed name and district', async () => {
    await farmer.patch('/me', { name: ' रमेश पाटील ', district: 'Nashik ' });
    expect((await farmer.get('/me')).body).toMatchObject({ name: 'रमेश पाटील', district: 'Nashik' });
  });

  it('names a blank field and saves nothing', async () => {
    const response = await farmer.patch('/me', { name: 'Ramesh', district: ' ' });
    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('district') },
    });
    expect((await farmer.get('/me')).body.name).toBe(farmer.user.name);
  });

  it('keeps the toggles that a patch omits', async () => {
    await farmer.patch('/me', { alertToggles: { pest: false } });
    const { body } = await farmer.patch('/me', { alertToggles: { weather: false } });
    expect(body.alertToggles).toEqual({
      irrigation: true,
      pest: false,
      nutrition: true,
      weather: false,
    });
  });

  it('ignores a role in the body', async () => {
    expect((await farmer.patch('/me', { role: 'admin' })).body.role).toBe('farmer');
  });
});
