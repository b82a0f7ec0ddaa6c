import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import {
  buildFarm,
  buildPlot,
  emitSocketEvent,
  getCurrentRouteName,
  pressControl,
  renderApp,
  returnFromBackground,
} from '../../../__tests__/support';

function buildPayload(overrides = {}) {
  return {
    id: randomUUID(),
    title: 'Water today',
    body: '2,06,397 litres',
    target: { kind: 'alert', id: randomUUID() },
    sentAt: new Date().toISOString(),
    ...overrides,
  };
}

/** `sentPayloads` is the server's log: a test appends to it. */
async function renderWithServerLog(sentPayloads) {
  const farm = buildFarm();
  const listPage = ({ params }) => ({
    items: sentPayloads.slice(Number(params.cursor ?? 0)),
    cursor: String(sentPayloads.length),
    nextCursor: null,
  });
  const app = await renderApp({
    records: { farms: [farm], plots: [buildPlot(farm)] },
    routes: { 'GET /notifications': listPage },
  });

  // As on the server, each notification advances the sync cursor.
  const pullChanges = app.api.routes['GET /sync'];
  app.api.routes['GET /sync'] = (request) => ({
    ...pullChanges(request),
    cursor: String(1 + sentPayloads.length),
  });
  return app;
}

const runBackgroundTask = () => act(() => defineTask.mock.lastCall[1]());
const listShownIds = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.identifier);
const buildTapResponse = (kind) => ({
  notification: { request: { content: { data: { kind, id: randomUUID() } } } },
});

beforeEach(() => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('delivery', () => {
  it('shows a notification once when the socket and the background task both report it', async () => {
    const sentPayloads = [];
    await renderWithServerLog(sentPayloads);
    sentPayloads.push(buildPayload());
    await emitSocketEvent('notification:new', sentPayloads[0]);
    await runBackgroundTask();
    expect(listShownIds()).toEqual([sentPayloads[0].id]);
  });

  it('polls on a return from the background', async () => {
    const sentPayloads = [];
    await renderWithServerLog(sentPayloads);
    sentPayloads.push(buildPayload());
    await returnFromBackground();
    await waitFor(() => expect(listShownIds()).toEqual([sentPayloads[0].id]));
  });

  it('skips what was sent before the first poll on this phone', async () => {
    await renderWithServerLog([buildPayload()]);
    await runBackgroundTask();
    expect(listShownIds()).toEqual([]);
  });

  it('skips an alert that is over a day old', async () => {
    const sentPayloads = [];
    await renderWithServerLog(sentPayloads);
    sentPayloads.push(buildPayload({ sentAt: '2026-01-01T00:00:00Z' }));
    await runBackgroundTask();
    expect(listShownIds()).toEqual([]);
  });
});

describe('a tap', () => {
  it('opens the alert while the app runs', async () => {
    await renderWithServerLog([]);
    await act(async () =>
      Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](
        buildTapResponse('alert'),
      ),
    );
    await waitFor(() => expect(getCurrentRouteName()).toBe('AlertDetail'));
  });

  it('opens the thread when it started the app', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildTapResponse('question'));
    await renderWithServerLog([]);
    await waitFor(() => expect(getCurrentRouteName()).toBe('QuestionThread'));
  });
});

describe('permission', () => {
  it('is not requested at startup', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    await renderWithServerLog([]);

    await screen.findByRole('button', { name: 'Turn on' });

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('is requested when the farmer accepts the prompt on Home', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    await renderWithServerLog([]);

    await pressControl('Turn on');

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('is explained in Settings after a denial', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    await renderApp({ route: ['Settings'] });
    expect(await screen.findByText(/Alerts still appear in the app/)).toBeOnTheScreen();
  });
});
