import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { buildDatabaseUrl, createMissingDatabase, dropDatabase } from '@ritumitra/dev-server';

/** Provides one empty database per test worker, and drops them after the run. */
export default async function createWorkerDatabases(project) {
  const runId = randomUUID().slice(0, 8);
  const databaseUrls = Array.from({ length: availableParallelism() }, (_, workerIndex) =>
    buildDatabaseUrl(`ritumitra_test_${runId}_${workerIndex}`),
  );
  await Promise.all(databaseUrls.map(createMissingDatabase));
  project.provide('workerDatabaseUrls', databaseUrls);

  return () => Promise.all(databaseUrls.map(dropDatabase));
}
