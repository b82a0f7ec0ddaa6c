import { beforeEach, describe, expect, it } from 'vitest';
import { countStatuses, createPlot, listItems } from '../../../__tests__/support';
import {
  answerQuestion,
  createQuestionServer,
  getThread,
  postAction,
  postQuestion,
} from '../../../__tests__/support/questions';

let farmer, expert, question;

beforeEach(async () => {
  ({ farmer, expert, question } = await createQuestionServer());
});

describe('POST /questions', () => {
  it("saves an open question in the farmer's language", async () => {
    await farmer.patch('/me', { language: 'mr' });
    const { body } = await postQuestion(farmer, { text: ' पाने लाल का होत आहेत? 🌱 ' });
    expect(await getThread(farmer, body)).toMatchObject({
      text: 'पाने लाल का होत आहेत? 🌱',
      state: 'open',
      language: 'mr',
      messages: [],
    });
  });

  it('returns the stored question for a repeated id', async () => {
    await postAction(expert, question, 'claim');
    const { body } = await postQuestion(farmer, { id: question.id });
    expect(body.state).toBe('claimed');
    expect(await listItems(farmer, '/questions')).toEqual([body]);
  });

  it.each([
    ['text', 'Too short'],
    ['text', 'x'.repeat(1001)],
    ['cropId', 'coffee'],
  ])('names an invalid %s', async (field, value) => {
    expect(await postQuestion(farmer, { [field]: value })).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(field) },
    });
  });

  it('saves a question without its plot when the plot was deleted first', async () => {
    const plot = await createPlot(farmer);
    await farmer.delete(`/plots/${plot.id}`);
    expect(await postQuestion(farmer, { plotId: plot.id })).toMatchObject({
      status: 200,
      body: { plotId: null },
    });
  });
});

describe('limit of open questions', () => {
  const fillLimit = () => countStatuses(4, () => postQuestion(farmer));

  it('holds under concurrent requests', async () => {
    expect(await countStatuses(7, () => postQuestion(farmer))).toEqual({ 200: 4, 409: 3 });
  });

  it('counts a claimed question', async () => {
    await fillLimit();
    await postAction(expert, question, 'claim');
    expect((await postQuestion(farmer)).body.code).toBe('question_limit_reached');
  });

  it('does not count an answered question', async () => {
    await fillLimit();
    await answerQuestion(expert, question);
    expect((await postQuestion(farmer)).status).toBe(200);
  });

  it('does not count a closed question', async () => {
    await fillLimit();
    await postAction(farmer, question, 'close');
    expect((await postQuestion(farmer)).status).toBe(200);
  });

  it('does not refuse a repeated request', async () => {
    await fillLimit();
    expect((await postQuestion(farmer, { id: question.id })).status).toBe(200);
  });
});

describe('a stored question', () => {
  it('outlives its plot', async () => {
    const plot = await createPlot(farmer);
    const { body } = await postQuestion(farmer, { plotId: plot.id });
    await farmer.delete(`/farms/${plot.farmId}`);
    expect(await getThread(farmer, body)).toMatchObject({ state: 'open', plotId: null });
  });

  it('syncs again when its plot is deleted', async () => {
    const plot = await createPlot(farmer);
    await postQuestion(farmer, { plotId: plot.id });
    const { cursor } = (await farmer.get('/sync')).body;

    await farmer.delete(`/plots/${plot.id}`);

    expect((await farmer.get(`/sync?cursor=${cursor}`)).body.questions).toMatchObject([
      { plotId: null },
    ]);
  });

  it('is unchanged by a repeated close', async () => {
    const { body } = await postAction(farmer, question, 'close');
    expect((await postAction(farmer, question, 'close')).body).toEqual({
      ...body,
      state: 'closed',
    });
  });
});
