import { expect } from '@playwright/test';
import { selectTab } from '../support/appActions';
import { loadTranslation } from '../support/loadTranslation';
import { createUser } from '../support/testData';
import { test } from './fixtures';

test('12. an English-only video is labelled "Not in your language" in Telugu', async ({
  api,
  clock,
  farmer,
  openApp,
}) => {
  const telugu = loadTranslation('te');
  const admin = await createUser(api, 'admin');
  await admin.request('POST', '/admin/content', {
    kind: 'video',
    lang: 'en',
    translationGroupId: 'video-cotton-traps',
    cropIds: ['cotton'],
    title: 'Setting traps in cotton',
    url: `${api.server.listeningOrigin}/dev/media/cotton-traps.mp4`,
    publishedAt: clock.now(),
  });
  const page = await openApp(farmer, 'te');

  await selectTab(page, telugu.tabs.advice);
  await selectTab(page, telugu.advice.videos);

  await expect(page.getByRole('button', { name: 'Setting traps in cotton' })).toContainText(
    telugu.content.notInYourLanguage,
  );
});
