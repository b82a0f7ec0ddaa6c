import { beforeEach, describe, expect, it } from 'vitest';
import {
  connectSocket,
  createTestServer,
  listItems,
  waitForEvent,
} from '../../../__tests__/support';

let api;
let admin;

beforeEach(async () => {
  api = await createTestServer({ editsCatalog: true });
  admin = await api.createUser('admin');
});

const demoteUser = (client, { user }) =>
  client.post('/admin/users', { phone: user.phone, role: 'farmer' });

describe('/admin/', () => {
  it.each(['farmer', 'expert'])('refuses every route to the role %s', async (role) => {
    const client = await api.createUser(role);
    await api.server.ready();
    const requests = Object.entries(api.server.swagger().paths)
      .filter(([path]) => path.startsWith('/admin/'))
      .flatMap(([path, operations]) =>
        Object.keys(operations).map((method) => client[method](path)),
      );
    const statuses = (await Promise.all(requests)).map(({ status }) => status);
    expect(new Set(statuses)).toEqual(new Set([403]));
  });
});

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

  it("drops a demoted expert's socket", async () => {
    const expert = await api.createUser('expert');
    const disconnection = waitForEvent(await connectSocket(api.server, expert.token), 'disconnect');
    await demoteUser(admin, expert);
    expect(await disconnection).toBe('io server disconnect');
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
