import { beforeEach, describe, expect, it } from 'vitest';
import { createFarm, createPlot, createTestServer, listItems } from '../../../__tests__/support';
import { PLOTS_PER_BATCH } from '../calendarUpdates';

/** Due on 25 July on the test plot, ten days from now. */
const TEMPLATE = {
  id: 'mulching',
  cropId: 'cotton',
  stageKey: 'sowing',
  stageDayOffset: 20,
  category: 'intercultural',
  activityType: 'other',
  titles: { en: 'Spread mulch' },
  guidanceId: null,
  appliesStageDose: false,
};

let api;
let admin;
let farmer;
let plot;

beforeEach(async () => {
  api = await createTestServer({ editsCatalog: true });
  admin = await api.createUser('admin');
  farmer = await api.createUser();
  plot = await createPlot(farmer);
});

const publishTemplate = (overrides) =>
  admin.post('/admin/templates', { ...TEMPLATE, ...overrides });

async function findTask() {
  return (await listItems(farmer, `/tasks?plotId=${plot.id}`)).find(
    (task) => task.templateId === TEMPLATE.id,
  );
}

async function countTasks() {
  const query = api.database.selectFrom('tasks').select('id').where('templateId', '=', TEMPLATE.id);
  return (await query.execute()).length;
}

describe('a published template', () => {
  it("reaches an existing plot through the farmer's next sync", async () => {
    const { cursor } = (await farmer.get('/sync')).body;
    await publishTemplate();
    expect((await farmer.get(`/sync?cursor=${cursor}`)).body.tasks).toMatchObject([
      { title: 'Spread mulch', dueDate: '2026-07-25' },
    ]);
  });

  it('gets an id when the body has none', async () => {
    expect((await publishTemplate({ id: undefined })).body.id).toEqual(expect.any(String));
  });

  it('adds no task in the past', async () => {
    expect((await publishTemplate({ stageDayOffset: 9 })).status).toBe(200);
    expect(await findTask()).toBeUndefined();
  });

  it('skips a harvested plot', async () => {
    await farmer.put(`/plots/${plot.id}`, { ...plot, status: 'harvested' });
    await publishTemplate();
    expect(await findTask()).toBeUndefined();
  });

  it('moves an upcoming task', async () => {
    await publishTemplate();
    await publishTemplate({ stageDayOffset: 25 });
    expect((await findTask()).dueDate).toBe('2026-07-30');
  });

  it('does not move a completed task', async () => {
    await publishTemplate();
    const task = await findTask();
    await farmer.put(`/tasks/${task.id}`, { ...task, done: true });
    await publishTemplate({ stageDayOffset: 25 });
    expect(await findTask()).toMatchObject({ dueDate: '2026-07-25', done: true });
  });

  it('does not move an overdue task', async () => {
    await publishTemplate();
    await farmer.put(`/plots/${plot.id}`, { ...plot, sowingDate: '2026-06-22' });
    await publishTemplate({ stageDayOffset: 29 });
    expect((await findTask()).dueDate).toBe('2026-07-12');
  });

  it('removes its upcoming task when it is deleted', async () => {
    await publishTemplate();
    await admin.delete(`/admin/templates/${TEMPLATE.id}`);
    expect(await findTask()).toBeUndefined();
  });

  it('resumes from the stored cursor after its first batch', async () => {
    const { id: farmId } = await createFarm(farmer);
    for (let index = 0; index < PLOTS_PER_BATCH; index += 1) await createPlot(farmer, { farmId });
    await publishTemplate();
    expect(await countTasks()).toBe(PLOTS_PER_BATCH);

    await api.runJob('update-calendars');
    expect(await countTasks()).toBe(PLOTS_PER_BATCH + 1);
  });

  it('protects the last language of its guidance from deletion', async () => {
    const { body: guidance } = await admin.post('/admin/content', {
      kind: 'guidance',
      lang: 'en',
      title: 'Mulch',
      body: 'Use straw.',
    });
    await publishTemplate({ guidanceId: guidance.translationGroupId });
    expect((await admin.delete(`/admin/content/${guidance.id}`)).body.code).toBe('record_in_use');
  });

  it.each([
    [{ stageKey: 'tillering' }, 'has no stage "tillering"'],
    [{ stageDayOffset: 30 }, 'stageDayOffset: expected less than 30'],
    [{ guidanceId: 'unknown' }, 'guidanceId: no guidance'],
  ])('is refused with %j', async (overrides, expectedMessage) => {
    expect((await publishTemplate(overrides)).body.message).toContain(expectedMessage);
  });
});
