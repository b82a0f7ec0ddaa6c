import { beforeEach, describe, expect, it } from 'vitest';
import { createPlot, createTestServer, listItems, START_TIME } from '../../../__tests__/support';
import { prepareDatabase } from '../../../prepareDatabase';

const STAGE_BODY = { names: { en: 'Squaring' }, illustration: 'growth', dayCount: 10, index: 1 };

let api;
let admin;
let farmer;

beforeEach(async () => {
  api = await createTestServer({ editsCatalog: true });
  admin = await api.createUser('admin');
  farmer = await api.createUser();
});

const getCrop = async (id) => (await admin.get(`/admin/crops/${id}`)).body;

describe('crops', () => {
  it('lists a new crop last for farmers', async () => {
    await admin.post('/admin/crops', { ...(await getCrop('maize')), id: 'sorghum' });
    expect((await listItems(farmer, '/crops')).at(-1)).toMatchObject({
      id: 'sorghum',
      templates: [],
    });
  });

  it('creates a crop from only its id, names and stage days', async () => {
    const stages = [{ key: 'fruit_set', startDay: 0, endDay: 90 }];
    const { body } = await admin.post('/admin/crops', {
      id: 'okra',
      names: { en: 'Okra' },
      stages,
    });
    expect(body.stages).toMatchObject([{ names: { en: 'Fruit set' } }]);
  });

  it('refuses a new crop with the id of another', async () => {
    expect((await admin.post('/admin/crops', await getCrop('maize'))).body.code).toBe(
      'already_exists',
    );
  });

  it('refuses stages that leave a gap', async () => {
    const [firstStage, , thirdStage] = (await getCrop('cotton')).stages;
    const { body } = await admin.patch('/admin/crops/cotton', { stages: [firstStage, thirdStage] });
    expect(body.message).toBe('stages.1.startDay: expected 30, received 55');
  });

  it('refuses to delete the crop of a plot', async () => {
    await createPlot(farmer);
    expect((await admin.delete('/admin/crops/cotton')).body.code).toBe('record_in_use');
  });

  it('withdraws the content that concerned only a deleted crop', async () => {
    await admin.post('/admin/content', {
      kind: 'article',
      lang: 'en',
      cropIds: ['onion'],
      title: 'Curing',
      body: 'Dry in shade.',
      publishedAt: START_TIME,
    });
    await admin.delete('/admin/crops/onion');
    expect(await listItems(farmer, '/content?kind=article')).toEqual([]);
  });

  it('keeps an edit over a restart', async () => {
    await admin.patch('/admin/crops/cotton', { names: { en: 'Bt cotton' } });

    await prepareDatabase(api.database, api.clock.now());

    expect((await getCrop('cotton')).names.en).toBe('Bt cotton');
  });

  it('keeps a deletion over a restart', async () => {
    await admin.delete('/admin/crops/onion');

    await prepareDatabase(api.database, api.clock.now());

    expect((await admin.get('/admin/crops/onion')).status).toBe(404);
  });

  it('keeps both of two concurrent edits', async () => {
    await Promise.all(
      ['first', 'second'].map((key) => admin.put(`/admin/crops/cotton/stages/${key}`, STAGE_BODY)),
    );
    expect((await getCrop('cotton')).stages).toHaveLength(7);
  });
});

describe('stages', () => {
  it('shifts the later stages after an inserted one', async () => {
    const { body } = await admin.put('/admin/crops/cotton/stages/squaring', STAGE_BODY);
    expect(body.stages.slice(0, 3)).toMatchObject([
      { key: 'sowing', startDay: 0, endDay: 29 },
      { key: 'squaring', startDay: 30, endDay: 39 },
      { key: 'growth', startDay: 40, endDay: 64 },
    ]);
  });

  it("gives a new stage the crop's irrigation thresholds", async () => {
    const { body } = await admin.put('/admin/crops/onion/stages/early', STAGE_BODY);
    expect(body.rules.filter((rule) => rule.stageKey === 'early')).toMatchObject([
      { type: 'irrigation', condition: { refillPointPct: 27 } },
    ]);
  });

  it('keeps templates inside a shortened stage', async () => {
    const { body } = await admin.put('/admin/crops/cotton/stages/sowing', {
      ...STAGE_BODY,
      index: 0,
      dayCount: 3,
    });
    const offsets = body.templates
      .filter(({ stageKey }) => stageKey === 'sowing')
      .map(({ stageDayOffset }) => stageDayOffset);
    expect(Math.max(...offsets)).toBe(2);
  });

  it('leaves no template, rule or task in a removed stage', async () => {
    await createPlot(farmer);
    await admin.delete('/admin/crops/cotton/stages/sowing');
    const { templates, rules } = await getCrop('cotton');
    const tasks = await listItems(farmer, '/tasks');
    expect([...templates, ...rules, ...tasks].map(({ stageKey }) => stageKey)).not.toContain(
      'sowing',
    );
  });
});
