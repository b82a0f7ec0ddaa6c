import { MINUTE_MS } from '@ritumitra/domain';
import { Cron } from 'croner';
import type { ServerContext } from '../context';
import { acquireLease, insertMissingJobs, updateJob } from './leases';

const POLL_PATTERN = '*/5 * * * * *';
const LEASE_DURATION_MS = MINUTE_MS;
const LEASE_RENEWAL_INTERVAL_MS = LEASE_DURATION_MS / 3;

/** Work that one of the processes on a database runs once per interval. */
export interface ScheduledJob {
  name: string;
  intervalMs: number;
  /** A long job returns early when `signal` aborts, and then stays due. */
  run(context: ServerContext, signal: AbortSignal): Promise<void>;
}

export interface Scheduler {
  /** Stops polling and resolves when the running jobs have returned. */
  stop(): Promise<void>;
}

export async function startScheduler(
  context: ServerContext,
  jobs: ScheduledJob[],
): Promise<Scheduler> {
  await insertMissingJobs(
    context.database,
    jobs.map((job) => job.name),
    context.clock.now(),
  );
  const abortController = new AbortController();
  const latestRuns = new Map<string, Promise<void>>();

  const timers = jobs.map(
    (job) =>
      new Cron(POLL_PATTERN, { protect: true }, () => {
        const run = runJobIfDue(context, job, abortController.signal).catch((error: unknown) => {
          context.logger.error({ err: error, job: job.name }, 'scheduled job failed');
        });
        latestRuns.set(job.name, run);
        return run;
      }),
  );

  return {
    async stop() {
      timers.forEach((timer) => timer.stop());
      abortController.abort();
      await Promise.all(latestRuns.values());
    },
  };
}

/** Runs `job` under a lease. A job that fails, or whose process dies, reruns when the lease expires. */
export async function runJobIfDue(
  context: ServerContext,
  job: ScheduledJob,
  signal: AbortSignal,
): Promise<void> {
  const { database, clock, logger } = context;
  const getLeaseExpiry = () => new Date(clock.now().getTime() + LEASE_DURATION_MS);
  const startedAt = clock.now();
  if (!(await acquireLease(database, job.name, startedAt, getLeaseExpiry()))) return;

  const renewalTimer = setInterval(() => {
    updateJob(database, job.name, { leaseExpiresAt: getLeaseExpiry() }).catch((error: unknown) => {
      logger.error({ err: error, job: job.name }, 'lease renewal failed');
    });
  }, LEASE_RENEWAL_INTERVAL_MS);
  try {
    await job.run(context, signal);
  } finally {
    clearInterval(renewalTimer);
  }

  const dueAt = signal.aborted ? startedAt : new Date(startedAt.getTime() + job.intervalMs);
  await updateJob(database, job.name, { dueAt, leaseExpiresAt: clock.now() });
}
