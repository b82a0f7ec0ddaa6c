import { ASSIGNMENT_GROUPS, HOUR_MS } from '@ritumitra/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { countStatuses, listItems } from '../../../__tests__/support';
import { appointUser } from '../../profile';
import {
  answerQuestion,
  createQuestionServer,
  getThread,
  postAction,
  postQuestion,
  postText,
} from '../../../__tests__/support/questions';

let api, farmer, expert, question;

beforeEach(async () => {
  ({ api, farmer, expert, question } = await createQuestionServer());
});

async function listIds(url) {
  return (await listItems(expert, url)).map(({ id }) => id);
}

describe('GET /expert/queue', () => {
  it('pages from the oldest without skipping questions of the same instant', async () => {
    api.clock.advanceTime(HOUR_MS);
    const laterIds = [
      (await postQuestion(farmer)).body.id,
      (await postQuestion(farmer)).body.id,
    ].sort();
    const { items, nextCursor } = (await expert.get('/expert/queue?limit=2')).body;
    expect(items.map(({ id }) => id)).toEqual([question.id, laterIds[0]]);
    expect(await listIds(`/expert/queue?cursor=${nextCursor}`)).toEqual([laterIds[1]]);
  });

  it.each(['language=te', 'cropId=rice'])('filters by %s', async (filter) => {
    await farmer.patch('/me', { language: 'te' });
    const { body } = await postQuestion(farmer, { cropId: 'rice' });
    expect(await listIds(`/expert/queue?${filter}`)).toEqual([body.id]);
  });

  it('omits a claimed question', async () => {
    await postAction(expert, question, 'claim');
    expect(await listIds('/expert/queue')).toEqual([]);
  });
});

describe('GET /expert/questions', () => {
  async function listMatchingGroups() {
    const idLists = await Promise.all(
      ASSIGNMENT_GROUPS.map((group) => listIds(`/expert/questions?group=${group}`)),
    );
    return ASSIGNMENT_GROUPS.filter((_group, index) => idLists[index].includes(question.id));
  }

  it('lists a thread under answered after a reply', async () => {
    await answerQuestion(expert, question);

    expect(await listMatchingGroups()).toEqual(['answered']);
  });

  it('lists a thread under needs_reply after a follow-up', async () => {
    await answerQuestion(expert, question);
    await postText(farmer, question);

    expect(await listMatchingGroups()).toEqual(['needs_reply']);
  });

  it('lists a thread under closed although it had no reply', async () => {
    await postAction(expert, question, 'claim');
    await postAction(expert, question, 'close');

    expect(await listMatchingGroups()).toEqual(['closed']);
  });

  it('pages from the most recently changed', async () => {
    await postAction(expert, question, 'claim');
    api.clock.advanceTime(HOUR_MS);
    await postAction(expert, (await postQuestion(farmer)).body, 'claim');
    const { nextCursor } = (await expert.get('/expert/questions?limit=1')).body;
    expect(await listIds(`/expert/questions?cursor=${nextCursor}`)).toEqual([question.id]);
  });

  it("omits another expert's questions", async () => {
    await postAction(await api.createUser('expert'), question, 'claim');
    expect(await listIds('/expert/questions')).toEqual([]);
  });
});

describe('a claim', () => {
  async function runExpiryAfter(durationMs) {
    api.clock.advanceTime(durationMs);
    await api.runJob('release-expired-claims');
    return (await getThread(farmer, question)).state;
  }

  it('has one winner among concurrent experts', async () => {
    const experts = [expert, await api.createUser('expert'), await api.createUser('expert')];
    expect(
      await countStatuses(3, (index) => postAction(experts[index], question, 'claim')),
    ).toEqual({ 200: 1, 409: 2 });
  });

  it('returns to the queue when released', async () => {
    await postAction(expert, question, 'claim');
    await postAction(expert, question, 'release');
    expect(await listIds('/expert/queue')).toEqual([question.id]);
  });

  it('expires at 24 hours', async () => {
    await postAction(expert, question, 'claim');
    expect(await runExpiryAfter(24 * HOUR_MS - 1)).toBe('claimed');
    expect(await runExpiryAfter(1)).toBe('open');
  });

  it('is not extended by a repeat', async () => {
    await postAction(expert, question, 'claim');
    api.clock.advanceTime(23 * HOUR_MS);
    expect((await postAction(expert, question, 'claim')).status).toBe(200);
    expect(await runExpiryAfter(HOUR_MS)).toBe('open');
  });

  it('does not expire after a reply', async () => {
    await answerQuestion(expert, question);
    expect(await runExpiryAfter(48 * HOUR_MS)).toBe('answered');
  });

  it("is released, in the farmer's next pull, when its expert is demoted", async () => {
    await postAction(expert, question, 'claim');
    const { cursor } = (await farmer.get('/sync')).body;
    await appointUser(api.context, { phone: expert.user.phone, role: 'farmer' });
    expect((await farmer.get(`/sync?cursor=${cursor}`)).body.questions).toMatchObject([
      { state: 'open', expertId: null },
    ]);
  });
});
