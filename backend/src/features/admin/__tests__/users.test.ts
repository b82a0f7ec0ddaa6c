import { beforeEach, describe, expect, it } from 'vitest';
import { createTestServer, listItems } from '../../../__tests__/support';

let api;
let admin;

beforeEach(async () => {
  api = await createTestServer();
  admin = await api.createUser('admin');
});

const demoteUser = (client, { user }) =>
  client.post('/admin/users', { phone: user.phone, role: 'farmer' });

describe('/admin/users', () => {
  it.each(['PATIL', '098765-43210', '४३२१०'])('finds an appointed expert by %s', async (search) => {
    await admin.post('/admin/users', {
      phone: '+91 98765 43210',
      name: 'Dr. Patil',
      role: 'expert',
    });
    expect(
      await listItems(admin, `/admin/users?search=${encodeURIComponent(search)}`),
    ).toMatchObject([{ phone: '+919876543210', role: 'expert' }]);
  });

  it('refuses to demote the last admin', async () => {
    expect((await demoteUser(admin, admin)).body.code).toBe('last_admin');
  });

  it('keeps one of two admins who demote each other at once', async () => {
    const otherAdmin = await api.createUser('admin');
    const responses = await Promise.all([
      demoteUser(admin, otherAdmin),
      demoteUser(otherAdmin, admin),
    ]);
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});
