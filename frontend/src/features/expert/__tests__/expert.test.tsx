import { screen, waitFor } from '@testing-library/react-native';
import {
  buildActivity,
  buildFarm,
  buildPage,
  buildPlot,
  buildUser,
  emitSocketEvent,
  enterText,
  pressControl,
  refuseWith,
  renderApp,
} from '../../../__tests__/support';
import {
  buildMessage,
  buildStoredQuestion,
  QUESTION_TEXT,
} from '../../../__tests__/support/questionBuilders';

const REPLY_TEXT = 'Spray magnesium sulphate.';
const user = buildUser({ role: 'expert' });
const CLAIMED_FIELDS = { state: 'claimed', expertId: user.id };

function buildThread(overrides = {}) {
  return buildStoredQuestion(buildUser(), {
    farmerName: 'Ramesh',
    district: 'Nashik',
    messages: [],
    plot: null,
    ...overrides,
  });
}

function renderQueue(items) {
  return renderApp({ user, routes: { 'GET /expert/queue': buildPage(items) } });
}

/** A test changes the server's state by changing the returned `thread`. */
async function renderThread(overrides) {
  const thread = buildThread(overrides);
  const { api } = await renderApp({
    user,
    routes: { [`GET /expert/questions/${thread.id}`]: () => ({ ...thread }) },
    route: ['ExpertThread', { questionId: thread.id }],
  });
  const setActionHandler = (action, handler) => {
    api.routes[`POST /questions/${thread.id}/${action}`] = handler;
  };
  return { api, thread, setActionHandler };
}

async function submitReply() {
  await enterText('Write your reply', REPLY_TEXT);
  await pressControl('Send');
}

describe('queue', () => {
  it('shows a new question when the socket announces it', async () => {
    const { api } = await renderQueue([]);
    await screen.findByText('No question is waiting');
    api.routes['GET /expert/queue'] = buildPage([buildThread()]);
    await emitSocketEvent('question:update');
    expect(await screen.findByText(QUESTION_TEXT)).toBeOnTheScreen();
  });

  it('requests the chosen language and crop', async () => {
    const { api } = await renderQueue([]);
    await pressControl('Language: All languages');
    await pressControl('Telugu', 'radio');
    await pressControl('Crop: All crops');
    await pressControl('Rice', 'radio');
    await waitFor(() =>
      expect(api.requests.at(-1).params).toMatchObject({ language: 'te', cropId: 'rice' }),
    );
  });
});

describe("expert's thread", () => {
  it('offers the reply box after a claim', async () => {
    const { thread, setActionHandler } = await renderThread();
    setActionHandler('claim', () => ({ ...Object.assign(thread, CLAIMED_FIELDS) }));
    await pressControl('Claim question');
    expect(await screen.findByLabelText('Write your reply')).toBeOnTheScreen();
  });

  it('explains a claim that another expert won', async () => {
    const { thread, setActionHandler } = await renderThread();
    await screen.findByText(QUESTION_TEXT);
    Object.assign(thread, { state: 'claimed', expertId: 'another expert' });
    setActionHandler('claim', refuseWith(409, 'question_already_claimed'));
    await pressControl('Claim question');
    await waitFor(() => expect(screen.queryByText('Claim question')).toBeNull());
    expect(screen.getByText('Another expert has taken this question.')).toBeOnTheScreen();
  });

  it('keeps the typed reply after a network failure', async () => {
    await renderThread(CLAIMED_FIELDS);
    await submitReply();
    expect(await screen.findByText(/This needs the internet/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Write your reply')).toHaveDisplayValue(REPLY_TEXT);
  });

  it('repeats a failed reply under the same id', async () => {
    const { api, thread, setActionHandler } = await renderThread(CLAIMED_FIELDS);
    await submitReply();
    setActionHandler('messages', ({ body }) => buildMessage(thread, body));
    await pressControl('Send');
    const [firstAttempt, secondAttempt] = api.requests.filter(({ route }) =>
      route.endsWith('/messages'),
    );
    expect(secondAttempt.body).toEqual(firstAttempt.body);
  });

  it('offers no plot details when the server withholds them', async () => {
    await renderThread({ state: 'closed', plotId: buildPlot(buildFarm()).id });
    await screen.findByText(QUESTION_TEXT);
    expect(screen.queryByText('Plot details')).toBeNull();
  });

  it("shows the plot's stage, work and readings", async () => {
    const plot = buildPlot(buildFarm());
    const station = {
      latestReading: { ts: new Date().toISOString(), soilMoistureVwc: 18 },
      rainTodayMm: 0,
    };
    await renderThread({
      plot: { ...plot, activities: [buildActivity(plot)], alerts: [], station },
    });
    await pressControl('Plot details', 'tab');
    for (const text of [/day 10/, 'Weeding', '18'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });
});
