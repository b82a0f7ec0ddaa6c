import { HOUR_MS } from '@ritumitra/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { SEED_CROPS } from '../../../../../backend/seeds';
import {
  buildPage,
  buildUser,
  enterText,
  findRequestBody,
  pressControl,
  refuseWith,
  renderApp,
} from '../../../__tests__/support';
import { i18n } from '../../../i18n';

const [COTTON] = SEED_CROPS;
const IRRIGATION_RULE = COTTON.rules.find(({ id }) => id === 'cotton-sowing-irrigation');
const STAGE_ROUTE = ['StageDetail', { cropId: 'cotton', stageKey: 'growth' }];

const ARTICLE = {
  id: 'traps-en',
  translationGroupId: 'traps',
  kind: 'article',
  lang: 'en',
  cropIds: ['cotton'],
  title: 'Pheromone traps',
  body: 'Set two traps an acre.',
  url: null,
  thumbnailUrl: null,
  publishedAt: '2026-07-01T00:00:00.000Z',
};

function renderAdminApp(route, routes = {}) {
  return renderApp({
    user: buildUser({ role: 'admin' }),
    route,
    routes: { 'GET /admin/content': buildPage([]), 'GET /admin/crops/cotton': COTTON, ...routes },
  });
}

/** Returns the `condition` of the rule that is sent. */
async function submitNewInsect() {
  const { api } = await renderAdminApp(STAGE_ROUTE);
  await pressControl('Add alert');
  await pressControl('New insect');
  await enterText('Name: English', 'Red bug');
  await enterText('What to look for: English', 'Stained lint.');
  await enterText('Advice for the farmer: English', 'Check ten plants.');
  await pressControl('Save');
  return findRequestBody(api, 'POST /admin/rules').condition;
}

async function registerStation() {
  const app = await renderAdminApp(['StationRegistration'], {
    'POST /admin/stations': { serial: 'RM-1', stationKey: 'secret-key' },
  });
  await enterText('Serial number', 'rm-1');
  await pressControl('Register station');
  await screen.findByText('secret-key');
  return app;
}

describe('content', () => {
  it('opens on a list that was stored an hour ago', async () => {
    const { services, restartApp } = await renderAdminApp(['ContentGroup', { groupId: 'traps' }], {
      'GET /admin/content/groups/traps': buildPage([ARTICLE]),
    });
    await waitFor(() => expect([...services.storage.values].join()).toContain(ARTICLE.body));
    const getRealTime = Date.now;
    const nowSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + HOUR_MS);
    await restartApp().finally(() => nowSpy.mockRestore());
    expect(await screen.findByRole('button', { name: /Published/ })).toBeOnTheScreen();
  });

  it('shows a withdrawn article as a draft', async () => {
    let storedArticle = ARTICLE;
    await renderAdminApp(['ContentGroup', { groupId: 'traps' }], {
      'GET /admin/content/groups/traps': () => buildPage([storedArticle]),
      'PUT /admin/content/traps-en': ({ body }) => (storedArticle = { ...ARTICLE, ...body }),
    });
    await pressControl(/Published/);
    await pressControl('Show to farmers', 'switch');
    await pressControl('Withdraw');
    expect(await screen.findByText('Draft')).toBeOnTheScreen();
  });

  it('keeps the typed text after a network failure', async () => {
    await renderAdminApp(['ContentForm', { content: ARTICLE, groupItems: [ARTICLE] }]);
    await enterText('Text', 'Change the lure monthly.');
    await pressControl('Publish');
    expect(await screen.findByText(/This needs the internet/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Change the lure monthly.');
  });
});

describe('thresholds', () => {
  const route = ['RuleForm', { crop: COTTON, rule: IRRIGATION_RULE }];

  it('previews the litres of a threshold as it is typed', async () => {
    await renderAdminApp(route);
    await enterText('Refill point', '२९');
    expect(screen.getAllByText(/1,21,410/)).not.toHaveLength(0);
  });

  it.each([
    ['Refill point', '40', 'The refill point must be below field capacity.'],
    ['Quantity formula', 'depth * 2', 'depth is not one of the listed names.'],
  ])('refuses %s %s with its cause', async (label, text, expectedMessage) => {
    const { api } = await renderAdminApp(route);
    await enterText(label, text);
    await pressControl('Save');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(findRequestBody(api, 'POST /admin/rules')).toBeUndefined();
  });

  it("derives a new insect's key from its English name", async () => {
    expect((await submitNewInsect()).pestKey).toBe('red_bug');
  });

  it("drops a new insect's blank translations", async () => {
    expect((await submitNewInsect()).names).toEqual({ en: 'Red bug' });
  });
});

describe('templates', () => {
  it('logs a fertiliser task as fertilising by default', async () => {
    const { api } = await renderAdminApp(STAGE_ROUTE);
    await pressControl('Add task');
    await enterText('Title: English', 'Spread zinc');
    await pressControl('Fertiliser', 'radio');
    await pressControl('Publish');
    expect(findRequestBody(api, 'POST /admin/templates').activityType).toBe('fertilising');
  });

  it("converts the crop's age into an offset from the stage's start", async () => {
    const { api } = await renderAdminApp(STAGE_ROUTE);
    await pressControl('Add task');
    await enterText('Title: English', 'Spread mulch');
    await enterText('Age of the crop in days', '35');
    await pressControl('Publish');
    expect(findRequestBody(api, 'POST /admin/templates')).toMatchObject({
      stageKey: 'growth',
      stageDayOffset: 5,
    });
  });
});

describe('stations', () => {
  it('shares a new key with its serial', async () => {
    const { services } = await registerStation();

    await pressControl('Share key');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith('Key of station RM-1: secret-key');
  });

  it('does not store a new key on the phone', async () => {
    const { services } = await registerStation();

    expect([...services.storage.values].join()).not.toContain('secret-key');
  });

  it('reports a missing forecast on the first screen', async () => {
    await renderAdminApp(undefined, { 'GET /admin/forecast-status': { state: 'missing' } });
    expect(await screen.findByText(/Farmers have no weather forecast/)).toBeOnTheScreen();
  });
});

describe('people', () => {
  it('retries a page that failed to load', async () => {
    const { api } = await renderAdminApp(['AdminTabs', { screen: 'UserList' }], {
      'GET /admin/users': buildPage([buildUser()], 'next'),
    });
    await screen.findByText('Ramesh');
    api.routes['GET /admin/users'] = refuseWith(503, 'service_unavailable');
    await pressControl('Show more');
    await screen.findAllByText(/The service is down/);
    api.routes['GET /admin/users'] = buildPage([buildUser({ name: 'Lakshmi' })]);

    await pressControl('Show more');

    expect(await screen.findByText('Lakshmi')).toBeOnTheScreen();
  });

  it('names the account that already has the typed number', async () => {
    await renderAdminApp(['AppointmentForm'], { 'GET /admin/users': buildPage([buildUser()]) });
    await enterText(i18n.t('terms.phone'), '98765 43210');
    expect(await screen.findByText(/already has an account: Ramesh/)).toBeOnTheScreen();
  });

  it('explains why the last admin cannot be demoted', async () => {
    await renderAdminApp(['AppointmentForm', { user: buildUser({ role: 'admin' }) }], {
      'POST /admin/users': refuseWith(409, 'last_admin'),
    });
    await pressControl('Farmer', 'radio');
    await pressControl('Save');
    expect(await screen.findByText('Appoint another admin first.')).toBeOnTheScreen();
  });
});
