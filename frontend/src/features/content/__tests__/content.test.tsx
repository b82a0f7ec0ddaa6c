import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { useVideoPlayer } from 'expo-video';
import { useState } from 'react';
import {
  buildFarm,
  buildPage,
  buildPlot,
  pressControl,
  renderApp,
} from '../../../__tests__/support';
import { TRANSLATIONS } from '../../../i18n';
import { savePreferences } from '../../../store/persistence/deviceStorage';

const farm = buildFarm();

function buildContent(overrides) {
  return {
    id: randomUUID(),
    translationGroupId: 'sample',
    cropIds: ['cotton'],
    lang: 'en',
    body: null,
    url: null,
    thumbnailUrl: null,
    publishedAt: '2026-07-05T04:30:00.000Z',
    isFallback: false,
    ...overrides,
  };
}

const video = buildContent({
  kind: 'video',
  title: 'Find bollworm',
  url: 'http://127.0.0.1/clip.mp4',
});
const article = buildContent({
  kind: 'article',
  title: 'Clean picking',
  body: 'Wait for the dew.\r\n\r\nUse cloth bags.',
});

function renderAdvice(reply, language = 'en') {
  return renderApp({
    language,
    records: { farms: [farm], plots: [buildPlot(farm, { cropId: 'wheat' }), buildPlot(farm)] },
    route: ['FarmerTabs', { screen: 'Advice' }],
    routes: { 'GET /content': reply },
  });
}

const getLastQuery = (api) => api.requests.findLast(({ route }) => route === 'GET /content').params;

/** Opens the player screen. Each new player takes the next of `statuses`. */
async function renderPlayer(statuses) {
  const play = jest.fn();
  useVideoPlayer.mockImplementation(function useFakePlayer() {
    const [player] = useState(() => ({
      status: statuses.shift(),
      play,
      addListener: () => ({ remove: jest.fn() }),
    }));
    return player;
  });
  await renderApp({ route: ['VideoPlayer', { video }] });
  return { play };
}

describe('videos', () => {
  it('labels an English video for a Telugu user', async () => {
    await renderAdvice(buildPage([video]), 'te');
    await pressControl(TRANSLATIONS.te.advice.videos, 'tab');
    expect(await screen.findByText('మీ భాషలో లేదు')).toBeOnTheScreen();
  });

  it('requests the chosen crop and language', async () => {
    const { api } = await renderAdvice(buildPage([video]));
    await pressControl('Videos', 'tab');
    await pressControl('Crop: My crops');
    await pressControl('Onion', 'radio');
    await pressControl('Language: English');
    await pressControl('मराठी', 'radio');
    expect(getLastQuery(api)).toMatchObject({ kind: 'video', cropId: 'onion', lang: 'mr' });
  });

  it('appends the next page', async () => {
    const nextVideo = buildContent({ kind: 'video', title: 'Find whitefly' });
    await renderAdvice(({ params }) =>
      params.cursor ? buildPage([nextVideo]) : buildPage([video], 'next'),
    );
    await pressControl('Videos', 'tab');
    await pressControl('Show more');
    expect(await screen.findByText(nextVideo.title)).toBeOnTheScreen();
    expect(screen.getByText(video.title)).toBeOnTheScreen();
  });

  it('plays only after a press', async () => {
    const { play } = await renderPlayer(['readyToPlay']);
    expect(play).not.toHaveBeenCalled();
    await pressControl('Play video');
    expect(play).toHaveBeenCalledTimes(1);
  });

  it('offers a retry with a new player after a failed load', async () => {
    await renderPlayer(['error', 'readyToPlay']);
    expect(screen.getByText(/The video did not load/)).toBeOnTheScreen();
    await pressControl('Try again');
    expect(await screen.findByRole('button', { name: 'Play video' })).toBeOnTheScreen();
  });
});

describe('news', () => {
  it('requests the articles on the crops of the plots', async () => {
    const { api } = await renderAdvice(buildPage([]));
    await pressControl('News', 'tab');
    expect(getLastQuery(api)).toMatchObject({ kind: 'article', cropId: 'cotton,wheat' });
  });

  it('keeps a listed article readable, and labelled, after a change of language offline', async () => {
    const { api, services, restartApp } = await renderAdvice(buildPage([article]));
    await pressControl('News', 'tab');
    await screen.findByText(article.title);

    api.isOffline = true;
    await savePreferences(services.storage, { language: 'te' });
    await restartApp();
    await pressControl(TRANSLATIONS.te.advice.news, 'tab');
    await pressControl(/Clean picking/);

    expect(await screen.findByText('Use cloth bags.')).toBeOnTheScreen();
    expect(screen.getByText('మీ భాషలో లేదు')).toBeOnTheScreen();
  });

  it('says that it needs the network when nothing is cached', async () => {
    const { api } = await renderAdvice(buildPage([article]));
    api.isOffline = true;
    await pressControl('News', 'tab');
    expect(await screen.findByText(/This needs the internet/)).toBeOnTheScreen();
  });

  it('opens the link of an article', async () => {
    const url = 'http://127.0.0.1/article';
    await renderApp({ route: ['Article', { article: { ...article, body: null, url } }] });
    await pressControl('Read on the website');
    expect(openURL).toHaveBeenCalledWith(url);
  });
});
