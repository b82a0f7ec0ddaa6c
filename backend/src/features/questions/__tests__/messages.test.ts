import { beforeEach, describe, expect, it } from 'vitest';
import { connectSocket, waitForEvent } from '../../../__tests__/support';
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

describe("an expert's reply", () => {
  it("reaches the farmer's next pull with the answered question", async () => {
    const { cursor } = (await farmer.get('/sync')).body;
    await answerQuestion(expert, question);
    expect((await farmer.get(`/sync?cursor=${cursor}`)).body).toMatchObject({
      questions: [{ id: question.id, state: 'answered' }],
      messages: [{ text: 'Likely low magnesium.', senderName: expert.user.name }],
    });
  });

  it('notifies the farmer once when it is repeated', async () => {
    const reply = await answerQuestion(expert, question);
    await postText(expert, question, reply.text, reply.id);
    expect(api.pushSender.sends).toMatchObject([
      { userId: farmer.user.id, payload: { target: { kind: 'question', id: question.id } } },
    ]);
  });

  it('needs a claim', async () => {
    expect((await postText(expert, question)).body.code).toBe('question_not_claimed');
  });

  it("is refused under another expert's claim", async () => {
    await postAction(await api.createUser('expert'), question, 'claim');
    expect((await postText(expert, question)).body.code).toBe('question_already_claimed');
  });
});

describe("a farmer's follow-up", () => {
  it('keeps the question answered and marks it as needing a reply', async () => {
    await answerQuestion(expert, question);
    await postText(farmer, question, 'How much per acre?');
    expect(await getThread(farmer, question)).toMatchObject({
      state: 'answered',
      needsReply: true,
    });
  });

  it('sends no notification', async () => {
    await postText(farmer, question);
    expect(api.pushSender.sends).toEqual([]);
  });

  it('is refused in a closed thread', async () => {
    await postAction(farmer, question, 'close');
    expect((await postText(farmer, question)).body.code).toBe('question_closed');
  });

  it('succeeds when repeated after the thread was closed', async () => {
    const { body: message } = await postText(farmer, question);
    await postAction(farmer, question, 'close');
    expect(await postText(farmer, question, message.text, message.id)).toMatchObject({
      status: 200,
      body: message,
    });
  });
});

describe('GET /questions/:id/messages', () => {
  it('pages messages of the same instant in the order of arrival', async () => {
    for (const text of ['a', 'b', 'c', 'd']) await postText(farmer, question, text);
    const url = `/questions/${question.id}/messages?limit=3`;
    const firstPage = (await farmer.get(url)).body;
    const secondPage = (await farmer.get(`${url}&cursor=${firstPage.nextCursor}`)).body;
    expect([...firstPage.items, ...secondPage.items].map(({ text }) => text).join('')).toBe('abcd');
  });
});

describe('socket events', () => {
  it('tell experts of a new question', async () => {
    const event = waitForEvent(await connectSocket(api.server, expert.token), 'question:update');
    const { body } = await postQuestion(farmer);
    expect(await event).toEqual(body);
  });

  it('tell the farmer of a reply', async () => {
    const event = waitForEvent(await connectSocket(api.server, farmer.token), 'message:new');
    const reply = await answerQuestion(expert, question);
    expect(await event).toEqual(reply);
  });

  it('tell the expert of a follow-up', async () => {
    await answerQuestion(expert, question);
    const event = waitForEvent(await connectSocket(api.server, expert.token), 'message:new');
    const { body } = await postText(farmer, question, 'How much per acre?');
    expect(await event).toEqual(body);
  });
});
