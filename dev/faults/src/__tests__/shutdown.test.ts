import { describe, expect, it } from 'vitest';
import { connectSocket, createClient } from './support/clients';
import { startDeployment } from './support/deployment';

describe('SIGTERM', () => {
  it('finishes a request in progress and then exits with 0', async () => {
    const { server, smsGateway } = await startDeployment();
    const gatewayCall = new Promise((resolve) => (smsGateway.respond = resolve));
    const request = createClient(server).post('/auth/request-code', { phone: '9876543210' });
    const gatewayResponse = await gatewayCall;

    const exitCode = server.stop('SIGTERM');
    const getHealthStatus = () =>
      createClient(server)
        .get('/health')
        .then(
          ({ status }) => status,
          () => null,
        );
    await expect.poll(getHealthStatus).not.toBe(200);
    gatewayResponse.end();

    expect((await request).status).toBe(204);
    expect(await exitCode).toBe(0);
  });

  it('does not wait for an open socket', async () => {
    const { server, createFarmer } = await startDeployment();
    await connectSocket(server, (await createFarmer()).token);
    expect(await server.stop('SIGTERM')).toBe(0);
  });

  it('does not wait for a job whose forecast server never answers', async () => {
    const { server, forecastFeed, database, createFarmer } = await startDeployment();
    await createFarmer();
    const feedCall = new Promise((resolve) => (forecastFeed.respond = resolve));
    await database.deleteFrom('forecastCells').execute();
    await database.updateTable('jobs').set({ dueAt: new Date() }).execute();
    await feedCall;
    expect(await server.stop('SIGTERM')).toBe(0);
  });
});
