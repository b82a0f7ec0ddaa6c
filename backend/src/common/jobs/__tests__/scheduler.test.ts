import { HOUR_MS, MINUTE_MS } from '@ritumitra/domain';
import { describe, expect, it, vi } from 'vitest';
import { createTestServer } from '../../../__tests__/support';
import { insertMissingJobs } from '../leases';
import { runJobIfDue } from '../scheduler';

async function createHourlyJob() {
  const { context, clock } = await createTestServer();
  const job = { name: 'hourly', intervalMs: HOUR_MS, run: vi.fn() };
  await insertMissingJobs(context.database, [job.name], clock.now());
  const pollJob = (signal = new AbortController().signal) => runJobIfDue(context, job, signal);
  return { job, clock, pollJob };
}

describe('runJobIfDue', () => {
  it('runs a job once when several processes poll together', async () => {
    const { job, pollJob } = await createHourlyJob();
    await Promise.all([pollJob(), pollJob(), pollJob()]);
    expect(job.run).toHaveBeenCalledTimes(1);
  });

  it('does not run a job again before its interval', async () => {
    const { job, clock, pollJob } = await createHourlyJob();
    await pollJob();

    clock.advanceTime(HOUR_MS - 1);
    await pollJob();

    expect(job.run).toHaveBeenCalledTimes(1);
  });

  it('runs a job again after its interval', async () => {
    const { job, clock, pollJob } = await createHourlyJob();
    await pollJob();
    clock.advanceTime(HOUR_MS);
    await pollJob();
    expect(job.run).toHaveBeenCalledTimes(2);
  });

  it('retries a failed job when its lease expires', async () => {
    const { job, clock, pollJob } = await createHourlyJob();
    job.run.mockRejectedValueOnce(new Error('feed is down'));
    await expect(pollJob()).rejects.toThrow('feed is down');
    clock.advanceTime(MINUTE_MS);
    await pollJob();
    expect(job.run).toHaveBeenCalledTimes(2);
  });

  it('leaves a job due when a shutdown interrupted it', async () => {
    const { job, pollJob } = await createHourlyJob();
    await pollJob(AbortSignal.abort());
    await pollJob();
    expect(job.run).toHaveBeenCalledTimes(2);
  });
});
