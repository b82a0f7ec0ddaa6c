import { describe, expect, it, vi } from 'vitest';
import { createGroupCommit } from '../groupCommit';

describe('group commit', () => {
  it('commits requests that arrive together as one group', async () => {
    const commitGroup = vi.fn(async (requests) => requests);
    const commitRequest = createGroupCommit(commitGroup);
    await Promise.all(['a', 'b', 'c'].map(commitRequest));
    expect(commitGroup.mock.calls).toEqual([[['a', 'b', 'c']]]);
  });

  it('commits a request while earlier commits are blocked', async () => {
    const commitGroup = vi.fn(async (requests) =>
      requests.includes('blocked') ? new Promise(() => {}) : requests,
    );
    const commitRequest = createGroupCommit(commitGroup);
    for (let commitCount = 1; commitCount <= 5; commitCount += 1) {
      commitRequest('blocked');
      await vi.waitUntil(() => commitGroup.mock.calls.length === commitCount);
    }
    expect(await commitRequest('free')).toBe('free');
  });
});
