import { MINUTE_MS } from '@ritumitra/domain';
import { describe, expect, it } from 'vitest';
import { buildMetricsServer } from '..';
import {
  createFarm,
  createTestServer,
  createUnreachableDatabase,
} from '../../../__tests__/support';
import { insertMissingJobs } from '../../../common/jobs/leases';

async function createMeasuredServer(serverOptions) {
  const api = await createTestServer(serverOptions);
  const metricsServer = buildMetricsServer(api.server, api.context);
  const scrapeLines = async () => (await metricsServer.inject('/metrics')).body.split('\n');
  return { ...api, scrapeLines };
}

describe('GET /metrics', () => {
  it('counts a request under its route pattern', async () => {
    const { createUser, scrapeLines } = await createMeasuredServer();
    await createFarm(await createUser());
    expect(await scrapeLines()).toContain(
      'ritumitra_http_request_duration_seconds_count{method="PUT",route="/farms/:id",status="200"} 1',
    );
  });

  it('reports the age of the newest forecast', async () => {
    const { createUser, clock, scrapeLines } = await createMeasuredServer();
    await createFarm(await createUser());
    clock.advanceTime(MINUTE_MS);
    expect(await scrapeLines()).toContain('ritumitra_forecast_age_seconds 60');
  });

  it('reports an infinite age without a forecast', async () => {
    const { scrapeLines } = await createMeasuredServer();
    expect(await scrapeLines()).toContain('ritumitra_forecast_age_seconds +Inf');
  });

  it('reports how long a job has been due', async () => {
    const { database, clock, scrapeLines } = await createMeasuredServer();
    await insertMissingJobs(database, ['evaluate-farms'], clock.now());
    clock.advanceTime(2 * MINUTE_MS);
    expect(await scrapeLines()).toContain(
      'ritumitra_job_lag_seconds{job_name="evaluate-farms"} 120',
    );
  });

  it('reports a database that is down', async () => {
    const { scrapeLines } = await createMeasuredServer({
      database: await createUnreachableDatabase(),
    });
    expect(await scrapeLines()).toContain('ritumitra_database_up 0');
  });
});
