import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createRevisionCache } from '../revisionCache';

let findRows;
let loadRows;

beforeEach(() => {
  findRows = vi.fn(async (requests) => requests.map(({ key }) => ({ farmId: key })));
  const loadCachedRows = createRevisionCache((row) => row.farmId);
  loadRows = (...requests) => loadCachedRows(requests, findRows);
});

describe('createRevisionCache', () => {
  it('queries only for the keys that it has not cached', async () => {
    await loadRows({ key: 'a', revision: 1 });
    const rows = await loadRows({ key: 'a', revision: 1 }, { key: 'b', revision: 1 });
    expect(rows).toEqual([{ farmId: 'a' }, { farmId: 'b' }]);
    expect(findRows).toHaveBeenLastCalledWith([{ key: 'b', revision: 1 }]);
  });

  it.each([
    ['the revision changes', { revision: 1 }, { revision: 2 }],
    [
      'the variant changes',
      { revision: 1, variant: '2026-07-15' },
      { revision: 1, variant: '2026-07-16' },
    ],
    ['there is no revision', {}, {}],
  ])('queries again when %s', async (_case, firstRequest, secondRequest) => {
    await loadRows({ key: 'a', ...firstRequest });
    await loadRows({ key: 'a', ...secondRequest });
    expect(findRows).toHaveBeenCalledTimes(2);
  });
});
