import { screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import {
  buildFarm,
  buildPlot,
  buildUser,
  emitSocketEvent,
  enterText,
  extendSyncReply,
  openScreen,
  pressControl,
  refuseWith,
  renderApp,
} from '../../../__tests__/support';
import {
  buildMessage,
  buildStoredQuestion,
  QUESTION_TEXT,
} from '../../../__tests__/support/questionBuilders';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: async () => null,
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: async () => ({
    assets: [{ uri: 'file:///camera', width: 4000, height: 3000 }],
  }),
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: 'file:///gallery', width: 800, height: 600 }],
  }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: { manipulate: jest.fn() },
}));

const ADVICE_ROUTE = ['FarmerTabs', { screen: 'Advice' }];
const user = buildUser();

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  // The saved file is 450 kB at full quality, and its name records the width and the quality.
  ImageManipulator.manipulate.mockImplementation((uri) => {
    let width = 'original';
    const saveAsync = async ({ compress }) => ({
      uri: `${uri}-${width}-${compress}.jpg`,
      base64: 'A'.repeat(600_000 * compress),
    });
    return {
      resize: (size) => ({ width } = size),
      renderAsync: async () => ({ saveAsync, release: jest.fn() }),
      release: jest.fn(),
    };
  });
});

function renderForm({ questions = [], plotCount = 1, routes } = {}) {
  const farm = buildFarm();
  const plots = Array.from({ length: plotCount }, () => buildPlot(farm));
  return renderApp({
    user,
    records: { farms: [farm], plots, questions },
    routes,
    route: ['QuestionForm'],
  });
}

function renderThread(question, routes) {
  return renderApp({
    user,
    records: { questions: [question] },
    routes,
    route: ['QuestionThread', { questionId: question.id }],
  });
}

async function submitQuestion(text = QUESTION_TEXT) {
  await enterText('Your question', text);
  await pressControl('Send question');
}

async function submitMessage(text) {
  await enterText('Write a message', text);
  await pressControl('Send');
}

function listRequestBodies(api, route) {
  return api.requests.filter((request) => request.route === route).map(({ body }) => body);
}

function listPhotoSources() {
  return screen
    .UNSAFE_getAllByType('Image')
    .map(({ props }) => props.source)
    .filter(({ uri }) => /^(file|http):/.test(uri));
}

describe('question form', () => {
  it('sends a queued question and its resized photo after a restart', async () => {
    const { api, services, restartApp } = await renderForm();
    await pressControl('Camera');
    await submitQuestion();
    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();

    const question = buildStoredQuestion(user, listRequestBodies(api, 'POST /questions')[0]);
    api.routes['POST /questions'] = question;
    api.routes[`POST /questions/${question.id}/photos`] = question;
    await restartApp();

    await waitFor(() =>
      expect(services.photoFiles.appendToForm).toHaveBeenCalledWith(
        expect.anything(),
        'photo',
        'file:///camera-1280-0.6.jpg',
      ),
    );
  });

  it('takes the photo from the gallery when the camera is denied', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await renderForm();
    await pressControl('Camera');
    expect(listPhotoSources()).toEqual([{ uri: 'file:///gallery-original-0.6.jpg' }]);
  });

  it('cannot be sent while a photo is being resized', async () => {
    ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => new Promise(() => {}) });
    const { api } = await renderForm();
    await pressControl('Gallery');
    await submitQuestion();
    expect(listRequestBodies(api, 'POST /questions')).toEqual([]);
    expect(screen.getByRole('button', { name: 'Send question' })).toBeBusy();
  });

  it('asks for the plot when there are several', async () => {
    await renderForm({ plotCount: 2 });
    await submitQuestion();
    expect(screen.getByText('This is needed.')).toBeOnTheScreen();
  });

  it('asks for the crop when no plot is chosen', async () => {
    await renderForm();
    await pressControl('Another crop', 'radio');
    await submitQuestion();
    expect(screen.getByText('This is needed.')).toBeOnTheScreen();
  });

  it('blocks a sixth question, counting a queued one, and keeps its text', async () => {
    const { api } = await renderForm({
      questions: Array.from({ length: 4 }, () => buildStoredQuestion(user)),
    });
    await submitQuestion();
    await openScreen('QuestionForm');
    await submitQuestion('This is the sixth question');

    expect(screen.getAllByText(/You already have 5 open questions/)).not.toHaveLength(0);
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('This is the sixth question');
    expect(new Set(listRequestBodies(api, 'POST /questions').map(({ id }) => id)).size).toBe(1);
  });

  it('sends a corrected question under the id of the refused one', async () => {
    const { api } = await renderForm({
      routes: { 'POST /questions': refuseWith(400, 'unknown_crop') },
    });
    await submitQuestion();
    await pressControl('Correct it');
    api.routes['POST /questions'] = ({ body }) => buildStoredQuestion(user, body);
    await pressControl('Another crop', 'radio');
    await pressControl('Onion', 'radio');
    await pressControl('Send question');

    expect(await screen.findByText('Waiting for expert')).toBeOnTheScreen();
    const [refusedBody, correctedBody] = listRequestBodies(api, 'POST /questions');
    expect(correctedBody).toEqual({ ...refusedBody, cropId: 'onion', plotId: null });
  });
});

describe('question list', () => {
  it('shows a reply when the socket announces it', async () => {
    const question = buildStoredQuestion(user);
    const { api } = await renderApp({
      user,
      records: { questions: [question] },
      route: ADVICE_ROUTE,
    });
    extendSyncReply(api, {
      questions: [{ ...question, state: 'answered', revision: 2 }],
      messages: [buildMessage(question)],
    });
    await emitSocketEvent('message:new');

    expect(await screen.findByText('Answered')).toBeOnTheScreen();
    expect(screen.getByText('Dr. Patil: Likely low magnesium.')).toBeOnTheScreen();
  });
});

describe('question thread', () => {
  it('requests a photo with the bearer token', async () => {
    await renderThread(buildStoredQuestion(user, { photos: ['/questions/1/photos/2'] }));
    expect(listPhotoSources()).toEqual([
      { uri: 'http://127.0.0.1/questions/1/photos/2', headers: { Authorization: 'Bearer token' } },
    ]);
  });

  it('holds later messages and the closure behind a message that is being retried', async () => {
    const { api } = await renderThread(buildStoredQuestion(user));
    await submitMessage('First');
    await submitMessage('Second');
    await pressControl('Close question');
    await pressControl('Yes, close it');

    expect(await screen.findByText('This question is closed.')).toBeOnTheScreen();
    const postedTexts = api.requests
      .filter(({ route }) => route.startsWith('POST'))
      .map(({ body }) => body.text);
    expect(new Set(postedTexts)).toEqual(new Set(['First']));
  });
});
