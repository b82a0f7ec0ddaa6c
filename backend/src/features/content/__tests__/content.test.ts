import { beforeEach, describe, expect, it } from 'vitest';
import { createTestServer, listItems, START_TIME } from '../../../__tests__/support';

const ARTICLE = {
  kind: 'article',
  cropIds: ['cotton'],
  lang: 'en',
  title: 'Pheromone traps',
  body: 'Set two traps an acre.',
  publishedAt: START_TIME,
};

let admin;
let farmer;

beforeEach(async () => {
  const api = await createTestServer({ editsCatalog: true });
  admin = await api.createUser('admin');
  farmer = await api.createUser();
});

const postArticle = (overrides) => admin.post('/admin/content', { ...ARTICLE, ...overrides });
const listArticles = (query = '') => listItems(farmer, `/content?kind=article&${query}`);
const listTitles = async (query) => (await listArticles(query)).map(({ title }) => title);

async function listAllPages(client, url) {
  const items = [];
  let cursor = '';
  while (cursor !== null) {
    const { body } = await client.get(`${url}&cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}

describe('GET /content', () => {
  it('delivers a published article to a farmer', async () => {
    await postArticle();
    expect(await listArticles()).toMatchObject([{ ...ARTICLE, isFallback: false }]);
  });

  it('hides drafts, scheduled items and withdrawn items', async () => {
    await postArticle({ publishedAt: null });
    await postArticle({ publishedAt: '2026-07-16T00:00:00+05:30' });
    const { body: article } = await postArticle();
    await admin.put(`/admin/content/${article.id}`, { ...article, publishedAt: null });
    expect(await listArticles()).toEqual([]);
  });

  it('returns the items of the listed crops and those for every crop', async () => {
    for (const cropId of ['cotton', 'wheat', 'rice']) {
      await postArticle({ title: cropId, cropIds: [cropId] });
    }
    await postArticle({ title: 'all', cropIds: [] });
    expect((await listTitles('cropId=cotton,wheat')).sort()).toEqual(['all', 'cotton', 'wheat']);
  });

  it("falls back from the user's language to English item by item", async () => {
    await farmer.patch('/me', { language: 'te' });
    await postArticle({ translationGroupId: 'traps' });
    await postArticle({ translationGroupId: 'traps', lang: 'te', title: 'బుట్టలు' });
    await postArticle({ title: 'English only', publishedAt: '2026-07-01T00:00:00Z' });
    await postArticle({ lang: 'hi', title: 'केवल हिंदी' });
    expect(await listArticles()).toMatchObject([
      { title: 'బుట్టలు', isFallback: false },
      { title: 'English only', isFallback: true },
    ]);
  });

  it('keeps the English item while its translation is a draft', async () => {
    await postArticle({ translationGroupId: 'traps' });
    await postArticle({ translationGroupId: 'traps', lang: 'te', publishedAt: null });
    expect(await listArticles('lang=te')).toMatchObject([{ lang: 'en', isFallback: true }]);
  });

  it('pages through items of one publication time without a gap or repeat', async () => {
    for (const title of 'abcde') await postArticle({ title });
    const items = await listAllPages(farmer, '/content?kind=article&limit=2');
    expect(items.map(({ title }) => title).sort()).toEqual([...'abcde']);
  });

  it('answers 304 while the list is unchanged', async () => {
    const { headers } = await farmer.get('/content');
    const response = await farmer.get('/content', undefined, { 'if-none-match': headers.etag });
    expect(response.status).toBe(304);
  });
});

describe('GET /crops/:id/guidance', () => {
  it("returns the published languages of each template's guidance", async () => {
    const [cotton] = await listItems(farmer, '/crops');
    const guidanceIds = new Set(cotton.templates.map(({ guidanceId }) => guidanceId));
    const [withdrawnItem] = await listItems(farmer, '/crops/cotton/guidance');
    await admin.put(`/admin/content/${withdrawnItem.id}`, { ...withdrawnItem, publishedAt: null });

    const items = await listItems(farmer, '/crops/cotton/guidance');
    expect(items).toHaveLength(guidanceIds.size * 6 - 1);
    expect(items).not.toContainEqual(expect.objectContaining({ id: withdrawnItem.id }));
  });
});

describe('/admin/content', () => {
  it('lists an item once, with its missing languages', async () => {
    await postArticle({ translationGroupId: 'traps' });
    await postArticle({
      translationGroupId: 'traps',
      lang: 'mr',
      title: 'सापळे',
      publishedAt: null,
    });
    await postArticle({ title: 'Mulching' });
    expect(await listItems(admin, '/admin/content?kind=article&search=PHEROMONE')).toMatchObject([
      { translationGroupId: 'traps', missingLanguages: ['hi', 'te', 'gu', 'kn'] },
    ]);
  });

  it('pages through groups without a gap or repeat', async () => {
    for (const translationGroupId of 'abcde') await postArticle({ translationGroupId });
    const groups = await listAllPages(admin, '/admin/content?kind=article&limit=2');
    expect(groups.map((group) => group.translationGroupId).sort()).toEqual([...'abcde']);
  });

  it('takes the server time for a publishedAt of "now"', async () => {
    expect((await postArticle({ publishedAt: 'now' })).body.publishedAt).toBe(START_TIME);
  });

  it('refuses a second item in one language of a group', async () => {
    await postArticle({ translationGroupId: 'traps' });
    expect((await postArticle({ translationGroupId: 'traps' })).body.code).toBe('already_exists');
  });

  it.each([
    [{ kind: 'video', url: 'javascript:alert(1)' }, 'url: expected an http or https URL'],
    [{ kind: 'video' }, 'url: required for kind video'],
    [{ body: ' ' }, 'body: required for kind article'],
    [{ cropIds: ['mango'] }, 'no crop has the id "mango"'],
  ])('refuses %j and names the cause', async (overrides, expectedMessage) => {
    const { status, body } = await postArticle(overrides);
    expect(status).toBe(400);
    expect(body.message).toContain(expectedMessage);
  });
});
