import { beforeEach, describe, expect, it } from 'vitest';
import { createTestServer, listItems } from '../../../__tests__/support';

let api;
let admin;

beforeEach(async () => {
  api = await createTestServer();
  admin = await api.createUser('admin');
});

const searchUsers = (text) => listItems(admin, `/admin/users?search=${encodeURIComponent(text)}`);

const demoteUser = (client, { user }) =>
  client.post('/admin/users', { phone: user.phone, role: 'farmer' });

describe('/admin/users', () => {
  it.each(['PATIL', 'ati', 'il', 'dr. patil', '098765-43210', '४३२१०', '765 43'])(
    'finds an appointed expert by %s',
    async (search) => {
      await admin.post('/admin/users', {
        phone: '+91 98765 43210',
        name: 'Dr. Patil',
        role: 'expert',
      });
      expect(await searchUsers(search)).toMatchObject([{ phone: '+919876543210', role: 'expert' }]);
    },
  );

  it('finds a name in an Indic script by a part of it', async () => {
    const farmer = await api.createUser();
    await farmer.patch('/me', { name: 'सुनीता जाधव' });
    expect(await searchUsers('नीता')).toMatchObject([{ id: farmer.user.id }]);
  });

  it('does not find a name that has only the start and the end of the search text', async () => {
    await admin.patch('/me', { name: 'Ramesh Baburao Patil' });
    expect(await searchUsers('ramesh patil')).toEqual([]);
  });

  it('lists each match once across pages', async () => {
    const farmers = [await api.createUser(), await api.createUser(), await api.createUser()];
    const url = '/admin/users?search=user&role=farmer&limit=2';

    const firstPage = (await admin.get(url)).body;
    const secondPage = (await admin.get(`${url}&cursor=${firstPage.nextCursor}`)).body;

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(ids).toEqual(farmers.map(({ user }) => user.id).sort());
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
