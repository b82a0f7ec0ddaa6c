import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  connectSocket,
  countStatuses,
  createActivity,
  createPlot,
  waitForEvent,
} from '../../../__tests__/support';
import {
  answerQuestion,
  createQuestionServer,
  getThread,
  listPhotoFiles,
  postAction,
  postPhoto,
  postQuestion,
  postText,
} from '../../../__tests__/support/questions';
import { appointUser } from '../../profile';

let api, farmer, expert, question;

beforeEach(async () => {
  ({ api, farmer, expert, question } = await createQuestionServer());
});

describe('DELETE /me by a farmer', () => {
  it('removes their rows from every table', async () => {
    const plot = await createPlot(farmer);
    await createActivity(farmer, plot.id);
    const { body: plotQuestion } = await postQuestion(farmer, { plotId: plot.id });
    await answerQuestion(expert, plotQuestion);
    await postText(farmer, plotQuestion);
    await api.anonymous.post('/auth/request-code', { phone: farmer.user.phone });

    expect((await farmer.delete('/me')).status).toBe(204);

    const tableNames = [
      'farms',
      'plots',
      'tasks',
      'activities',
      'alerts',
      'questions',
      'messages',
      'notifications',
      'signInCodes',
    ];
    for (const tableName of tableNames) {
      expect(await api.database.selectFrom(tableName).selectAll().execute(), tableName).toEqual([]);
    }
  });

  it('removes their name and number from the search index', async () => {
    await farmer.delete('/me');
    const terms = api.database.selectFrom('userTerms').where('recordId', '=', farmer.user.id);
    expect(await terms.selectAll().execute()).toEqual([]);
  });

  it("removes their photo files and no one else's", async () => {
    const otherFarmer = await api.createUser();
    await postPhoto(otherFarmer, (await postQuestion(otherFarmer)).body);
    await postPhoto(farmer, question);
    await farmer.delete('/me');
    expect(await listPhotoFiles(api)).toEqual([expect.stringContaining(otherFarmer.user.id)]);
  });

  it('tells experts that their open question has left the queue', async () => {
    const event = waitForEvent(await connectSocket(api.server, expert.token), 'question:update');
    await farmer.delete('/me');
    expect(await event).toMatchObject({ id: question.id, state: 'closed' });
  });

  it('ends their session', async () => {
    await farmer.delete('/me');
    expect((await farmer.get('/me')).status).toBe(401);
  });
});

describe('the prune-photos job', () => {
  beforeEach(async () => {
    await postPhoto(farmer, question);
  });

  it('deletes the photos that an interrupted account deletion left', async () => {
    vi.spyOn(api.photoStore, 'deleteDirectory').mockRejectedValueOnce(new Error('I/O error'));
    await farmer.delete('/me');

    await api.runJob('prune-photos');

    expect(await listPhotoFiles(api)).toEqual([]);
  });

  it('keeps the photos of a user whose deletion was refused', async () => {
    await appointUser(api.context, { phone: farmer.user.phone, role: 'admin' });
    await farmer.delete('/me');

    await api.runJob('prune-photos');

    expect(await listPhotoFiles(api)).toHaveLength(1);
  });

  it('keeps the photos when the server runs on an empty database', async () => {
    await api.database.deleteFrom('users').execute();

    await api.runJob('prune-photos');

    expect(await listPhotoFiles(api)).toHaveLength(1);
  });
});

describe('DELETE /me by an expert', () => {
  async function pullAfterDeletion() {
    const { cursor } = (await farmer.get('/sync')).body;
    await expert.delete('/me');
    return (await farmer.get(`/sync?cursor=${cursor}`)).body;
  }

  it('returns their claims to the queue', async () => {
    await postAction(expert, question, 'claim');
    expect((await pullAfterDeletion()).questions).toMatchObject([
      { state: 'open', expertId: null },
    ]);
  });

  it('keeps their replies without their name', async () => {
    const { text } = await answerQuestion(expert, question);
    await postAction(expert, question, 'close');
    expect(await pullAfterDeletion()).toMatchObject({
      questions: [{ state: 'closed', expertId: null }],
      messages: [{ text, senderId: null, senderName: null }],
    });
  });

  it('sends a later follow-up to the queue', async () => {
    await answerQuestion(expert, question);
    await expert.delete('/me');
    await postText(farmer, question);
    expect((await getThread(farmer, question)).state).toBe('open');
  });
});

describe('DELETE /me by an admin', () => {
  it('refuses the last admin', async () => {
    const admin = await api.createUser('admin');
    expect((await admin.delete('/me')).body.code).toBe('last_admin');
  });

  it('keeps one of two admins who delete at the same time', async () => {
    const admins = [await api.createUser('admin'), await api.createUser('admin')];
    expect(await countStatuses(2, (index) => admins[index].delete('/me'))).toEqual({
      204: 1,
      409: 1,
    });
  });
});
