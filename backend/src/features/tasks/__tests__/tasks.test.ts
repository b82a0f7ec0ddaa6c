import { addDays, buildTemplateTasks } from '@ritumitra/domain';
import sortBy from 'lodash/sortBy.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { createPlot, createTask, createTestServer, listItems } from '../../../__tests__/support';

let farmer;
let plot;
let initialTasks;

beforeEach(async () => {
  farmer = await (await createTestServer()).createUser();
  plot = await createPlot(farmer);
  initialTasks = await listTasks();
});

const listTasks = () => listItems(farmer, `/tasks?plotId=${plot.id}`);
const getTask = async (id) => (await farmer.get(`/tasks/${id}`)).body;
const editPlot = (changes) => farmer.put(`/plots/${plot.id}`, { ...plot, ...changes });
const editTask = (task, changes) => farmer.put(`/tasks/${task.id}`, { ...task, ...changes });

describe('template tasks', () => {
  it('equal the calendar that the app builds from GET /crops', async () => {
    const cotton = (await listItems(farmer, '/crops')).find((crop) => crop.id === 'cotton');
    const expectedTasks = sortBy(buildTemplateTasks(plot, cotton, 'en'), 'id');
    expect(initialTasks).not.toHaveLength(0);
    expect(initialTasks).toEqual(
      expectedTasks.map((task) => ({ ...task, revision: plot.revision })),
    );
  });

  it('are completed by a body that holds only done', async () => {
    expect((await farmer.put(`/tasks/${initialTasks[0].id}`, { done: true })).body.done).toBe(true);
  });

  it("are titled in the user's current language", async () => {
    await farmer.patch('/me', { language: 'te' });
    expect((await listTasks())[0].title).toMatch(/\p{Script=Telugu}/u);
  });

  it('move with the sowing date', async () => {
    await editPlot({ sowingDate: addDays(plot.sowingDate, 3) });
    expect((await listTasks()).map((task) => task.dueDate)).toEqual(
      initialTasks.map((task) => addDays(task.dueDate, 3)),
    );
  });

  it('stay done when the sowing date changes', async () => {
    await editTask(initialTasks[0], { done: true });
    await editPlot({ sowingDate: '2026-07-01' });
    expect((await getTask(initialTasks[0].id)).done).toBe(true);
  });

  it('are replaced when the crop changes', async () => {
    await editPlot({ cropId: 'soybean' });
    expect((await listTasks()).map((task) => task.id)).not.toContain(initialTasks[0].id);
  });

  it('are restored with their state when the crop changes back', async () => {
    await editTask(initialTasks[0], { done: true });
    await editPlot({ cropId: 'soybean' });
    await editPlot({ cropId: 'cotton' });
    expect(await getTask(initialTasks[0].id)).toMatchObject({ done: true, isSuperseded: false });
  });

  it('accept only done from a write', async () => {
    const [task] = initialTasks;
    const { body } = await editTask(task, { done: true, title: 'Renamed', dueDate: '2026-12-01' });
    expect(body).toMatchObject({ done: true, title: task.title, dueDate: task.dueDate });
  });

  it('accept an edit made offline before the plot reached the server', async () => {
    const { body } = await editTask(initialTasks[0], {
      done: true,
      updatedAt: '2026-07-10T00:00:00Z',
    });
    expect(body.done).toBe(true);
  });

  it('cannot be deleted alone', async () => {
    expect((await farmer.delete(`/tasks/${initialTasks[0].id}`)).status).toBe(409);
  });
});

describe("a user's task", () => {
  it('keeps its date when the sowing date changes', async () => {
    const task = await createTask(farmer, plot.id);
    await editPlot({ sowingDate: '2026-07-01' });
    expect(await getTask(task.id)).toEqual(task);
  });

  it('can be deleted', async () => {
    const task = await createTask(farmer, plot.id);
    await farmer.delete(`/tasks/${task.id}`);
    expect(await listTasks()).toEqual(initialTasks);
  });

  it('is refused without a title', async () => {
    const task = await createTask(farmer, plot.id);
    expect((await editTask(task, { title: undefined })).body.message).toMatch(/^title: /);
  });
});
