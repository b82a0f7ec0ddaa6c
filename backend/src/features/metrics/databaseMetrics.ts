import { Gauge, Registry } from 'prom-client';
import type { ServerContext } from '../../common/context';
import { listJobs } from '../../common/jobs/leases';
import { isDatabaseReachable } from '../health';
import { getForecastStatus } from '../weather';

/** Reads the gauges of one scrape. While the database is down, only `database_up` is reported. */
export async function collectDatabaseMetrics(context: ServerContext): Promise<Registry> {
  const registry = new Registry();
  const createGauge = (name: string, help: string, labelNames: string[] = []) =>
    new Gauge({ name: `ritumitra_${name}`, help, labelNames, registers: [registry] });
  const getSecondsSince = (time: Date) =>
    Math.max(0, context.clock.now().getTime() - time.getTime()) / 1000;

  const isReachable = await isDatabaseReachable(context.database);
  createGauge('database_up', '1 when the database answers, else 0.').set(Number(isReachable));
  if (!isReachable) return registry;

  const { newestFetchedAt, outdatedCellCount } = await getForecastStatus(context);
  createGauge('forecast_age_seconds', 'Age of the newest forecast; +Inf without one.').set(
    newestFetchedAt === null ? Infinity : getSecondsSince(new Date(newestFetchedAt)),
  );
  createGauge('forecast_outdated_cells', 'Cells that are served an outdated forecast.').set(
    outdatedCellCount,
  );

  const jobLag = createGauge('job_lag_seconds', 'Time for which a job has been due.', ['job_name']);
  for (const { name, dueAt } of await listJobs(context.database)) {
    jobLag.labels(name).set(getSecondsSince(dueAt));
  }
  return registry;
}
