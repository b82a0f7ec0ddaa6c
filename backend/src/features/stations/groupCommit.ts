import { setTimeout } from 'node:timers/promises';
import DataLoader from 'dataloader';

const MAX_REQUESTS_PER_COMMIT = 200;

/** Lets a burst of requests join one group. */
const COMMIT_DELAY_MS = 2;

/** With this many commits running, the next group keeps growing until one of them ends. */
const TARGET_RUNNING_COMMITS = 3;

/** Bounds that wait, so that commits blocked on a row lock do not hold up other stations. */
const MAX_QUEUE_DELAY_MS = 50;

/**
 * Returns a function that passes its request to `commitGroup` with those that arrive at about the
 * same time. A busy server makes larger groups instead of more.
 */
export function createGroupCommit<Request, Result>(
  commitGroup: (requests: readonly Request[]) => Promise<(Result | Error)[]>,
): (request: Request) => Promise<Result> {
  const runningCommits = new Set<Promise<unknown>>();

  function startCommit(requests: readonly Request[]) {
    const commit = commitGroup(requests).finally(() => runningCommits.delete(commit));
    runningCommits.add(commit);
    return commit;
  }

  async function waitForGroup(): Promise<void> {
    if (runningCommits.size >= TARGET_RUNNING_COMMITS) {
      await Promise.any([...runningCommits, setTimeout(MAX_QUEUE_DELAY_MS)]);
    }
    await setTimeout(COMMIT_DELAY_MS);
  }

  const loader = new DataLoader(startCommit, {
    cache: false,
    maxBatchSize: MAX_REQUESTS_PER_COMMIT,
    batchScheduleFn: (dispatch) => void waitForGroup().then(dispatch),
  });
  return (request) => loader.load(request);
}
