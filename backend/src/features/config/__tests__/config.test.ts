import { beforeEach, describe, expect, it } from 'vitest';
import { createTestServer } from '../../../__tests__/support';

let api;
let admin;

beforeEach(async () => {
  api = await createTestServer({ editsCatalog: true });
  admin = await api.createUser('admin');
});

describe('/admin/config', () => {
  it('gives farmers the care number in the form that a phone dials', async () => {
    await admin.put('/admin/config', { customerCareNumber: '1800-180-1551' });
    const farmer = await api.createUser();
    expect((await farmer.get('/config')).body).toEqual({ customerCareNumber: '18001801551' });
  });

  it('refuses an incomplete number', async () => {
    expect((await admin.put('/admin/config', { customerCareNumber: '98765' })).status).toBe(400);
  });
});
