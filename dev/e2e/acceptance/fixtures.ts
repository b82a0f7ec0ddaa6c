import { test as baseTest, type Page } from '@playwright/test';
import type { Clock } from '@ritumitra/backend';
import type { ApiClient } from '@ritumitra/dev-server';
import type { Farm, Language } from '@ritumitra/domain';
import { storeSession } from '../support/appActions';
import { runServers, type TestApi } from '../support/servers';
import { createFarm, createUserWithProfile } from '../support/testData';

/** The server's and the browsers' clocks run from here, so no test depends on the real date. */
const START_TIME = '2026-07-15T10:00:00+05:30';

export const TODAY = '2026-07-15';
export const TEN_DAYS_AGO = '2026-07-05';

interface TestFixtures {
  farmer: ApiClient;
  farm: Farm;
  /** Opens the app on a new device. Without `user`, it is a fresh install. */
  openApp: (user?: ApiClient, language?: Language) => Promise<Page>;
}

function createRunningClock(startTime: string): Clock {
  const offsetMs = Date.parse(startTime) - Date.now();
  return { now: () => new Date(Date.now() + offsetMs) };
}

export const test = baseTest.extend<TestFixtures, { clock: Clock; api: TestApi }>({
  clock: [createRunningClock(START_TIME), { scope: 'worker' }],
  api: [({ clock }, use) => runServers(clock, use), { scope: 'worker' }],
  farmer: async ({ api }, use) => use(await createUserWithProfile(api, 'farmer')),
  farm: async ({ farmer }, use) => use(await createFarm(farmer)),
  openApp: async ({ api, browser, clock }, use) => {
    await use(async (user, language) => {
      const page = await browser.newPage();
      await page.clock.setSystemTime(clock.now());
      if (user) await storeSession(page, user, language);
      await page.goto(api.appUrl);
      return page;
    });
    for (const context of browser.contexts()) await context.close();
  },
});
