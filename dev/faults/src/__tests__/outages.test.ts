import { HOUR_MS } from '@ritumitra/domain';
import { describe, expect, it } from 'vitest';
import { createClient } from './support/clients';
import { startDeployment } from './support/deployment';

const PHONE = '9876543210';

const respondWith = (respond) => (stub) => (stub.respond = respond);

const FAULTS = {
  'is down': (stub) => stub.stop(),
  'never answers': respondWith(() => {}),
  'does not speak HTTP': respondWith((response) => response.socket.end('220 ready\r\n')),
  'returns HTML': respondWith((response) => response.end('<h1>Maintenance</h1>')),
  'returns other JSON': respondWith((response) => response.end('{"hourly":{"time":[1]}}')),
};

describe('an SMS gateway', () => {
  it.each(['is down', 'never answers', 'does not speak HTTP'])(
    'that %s gives sms_unavailable and leaves the earlier code valid',
    async (faultName) => {
      const { server, smsGateway, requestCode } = await startDeployment();
      const client = createClient(server);
      const code = await requestCode(PHONE);
      FAULTS[faultName](smsGateway);

      expect((await client.post('/auth/request-code', { phone: PHONE })).body.code).toBe(
        'sms_unavailable',
      );
      expect((await client.post('/auth/verify', { phone: PHONE, code })).status).toBe(200);
    },
  );
});

describe('a forecast server', () => {
  it.each(['is down', 'returns HTML', 'returns other JSON'])(
    'that %s is logged and leaves the stored forecast in use',
    async (faultName) => {
      const { server, forecastFeed, database, createFarmer, runJob } = await startDeployment();
      const farmer = await createFarmer();
      FAULTS[faultName](forecastFeed);
      const fetchedAt = new Date(Date.now() - 4 * HOUR_MS);
      await database.updateTable('forecastCells').set({ fetchedAt, version: 'aged' }).execute();

      await runJob('refresh-forecasts');

      expect(server.readLog()).toContain('forecast refresh failed');
      expect((await farmer.get(`/farms/${farmer.farm.id}/weather`)).body.fetchedAt).toBe(
        fetchedAt.toISOString(),
      );
    },
  );

  it('that never answers leaves a new farm saved, with forecast_unavailable', async () => {
    const { forecastFeed, createFarmer } = await startDeployment();
    FAULTS['never answers'](forecastFeed);
    const farmer = await createFarmer();
    expect((await farmer.get(`/farms/${farmer.farm.id}/weather`)).body.code).toBe(
      'forecast_unavailable',
    );
  });
});

describe('a MySQL server that stops answering', () => {
  it('makes /health 503 until it answers again', async () => {
    const { server, mysql } = await startDeployment();
    mysql.sendSignal('SIGSTOP');
    const responseWhileStopped = await createClient(server).get('/health');
    mysql.sendSignal('SIGCONT');

    expect(responseWhileStopped.status).toBe(503);
    expect((await createClient(server).get('/health')).status).toBe(200);
  });
});
