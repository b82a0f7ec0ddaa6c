import times from 'lodash/times.js';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createActivity,
  createFarm,
  createPlot,
  createTestServer,
  listItems,
} from '../../../__tests__/support';

let api;
let farmer;

beforeEach(async () => {
  api = await createTestServer();
  farmer = await api.createUser();
});

const pullPage = async (cursor = '', limit = 500) =>
  (await farmer.get(`/sync?cursor=${cursor}&limit=${limit}`)).body;

async function pullAllPages(cursor, limit) {
  const pages = [await pullPage(cursor, limit)];
  while (pages.at(-1).hasMore) pages.push(await pullPage(pages.at(-1).cursor, limit));
  return pages;
}

const getSortedIds = (records) => records.map((record) => record.id).sort();

describe('GET /sync', () => {
  it('returns the profile and every record on the first pull', async () => {
    const plot = await createPlot(farmer);
    const activity = await createActivity(farmer, plot.id);
    expect(await pullPage()).toMatchObject({
      profile: farmer.user,
      farms: [{ id: plot.farmId }],
      plots: [plot],
      activities: [activity],
      hasMore: false,
    });
  });

  it('returns only what changed after the cursor', async () => {
    const plot = await createPlot(farmer);
    const { cursor } = await pullPage();
    const activity = await createActivity(farmer, plot.id);
    expect(await pullPage(cursor)).toMatchObject({
      profile: null,
      farms: [],
      plots: [],
      tasks: [],
      activities: [activity],
    });
  });

  it("omits other users' records", async () => {
    await createFarm(await api.createUser());
    await farmer.patch('/me', { name: 'Ramesh' });
    expect((await pullPage()).farms).toEqual([]);
  });

  it('returns each record once when one revision spans pages', async () => {
    await createPlot(farmer);
    const pages = await pullAllPages('', 3);
    expect(getSortedIds(pages.flatMap((page) => page.tasks))).toEqual(
      getSortedIds(await listItems(farmer, '/tasks')),
    );
  });

  it("returns tombstones for a deleted farm's children", async () => {
    const plot = await createPlot(farmer);
    await createActivity(farmer, plot.id);
    const { cursor, farms, plots, tasks, activities, alerts } = await pullPage();
    await farmer.delete(`/farms/${plot.farmId}`);
    expect(getSortedIds((await pullPage(cursor)).tombstones)).toEqual(
      getSortedIds([...farms, ...plots, ...tasks, ...activities, ...alerts]),
    );
  });

  it('skips no record that is committed during a pull', async () => {
    const plot = await createPlot(farmer);
    const pages = [await pullPage()];
    const pullNewPages = async () => pages.push(...(await pullAllPages(pages.at(-1).cursor, 2)));

    const writes = times(30, () => createActivity(farmer, plot.id));
    for (const write of writes) {
      await write;
      await pullNewPages();
    }
    expect(getSortedIds(pages.flatMap((page) => page.activities))).toEqual(
      getSortedIds(await Promise.all(writes)),
    );
  });

  it('names a malformed cursor', async () => {
    expect(await farmer.get('/sync?cursor=abc')).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('cursor') },
    });
  });
});
