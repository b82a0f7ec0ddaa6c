// Saves each screen of the table to `screenshots/<language>-<width>/`, and fails on its defects.
// To narrow the run: SCREENSHOT_LANGUAGES=te,kn npm run screenshots -- --grep weather
import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, type Page } from '@playwright/test';
import { type Clock, systemClock } from '@ritumitra/backend';
import { storeSession } from '../support/appActions';
import { loadTranslation } from '../support/loadTranslation';
import { runServers, type TestApi } from '../support/servers';
import { ACCOUNT_NAMES, type Accounts, createAccounts } from './accounts';
import { findTextDefects } from './findTextDefects';
import { FINDING_TYPE } from './findingsReporter';
import { PageMonitor } from './pageMonitor';
import { SCREEN_TABLE } from './screenTable';
import { runStep, submitForm } from './steps';
import { applyVariant, fitViewportToContent, getVariants } from './variants';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../../screenshots', import.meta.url));
const TRANSLATION_SECTIONS = Object.keys(loadTranslation('en'));
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const test = baseTest.extend<object, { clock: Clock; api: TestApi; accounts: Accounts }>({
  clock: [systemClock, { scope: 'worker' }],
  api: [({ clock }, use) => runServers(clock, use), { scope: 'worker' }],
  accounts: [async ({ api }, use) => use(await createAccounts(api)), { scope: 'worker' }],
});

async function findWcagViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ runOnly: WCAG_TAGS, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html}`));
}

for (const accountName of ACCOUNT_NAMES) {
  for (const [screenName, steps] of Object.entries(SCREEN_TABLE[accountName])) {
    test(`${accountName}-${screenName}`, async ({ api, accounts, page }, {
      title,
      annotations,
    }) => {
      const monitor = new PageMonitor(page);
      const account = accounts[accountName];
      if (account) await storeSession(page, account);
      await page.goto(api.appUrl);
      await monitor.waitUntilIdle();
      for (const step of steps) {
        await runStep(page, step);
        await monitor.waitUntilIdle();
      }

      // Roles, labels and colours are the same in every language.
      const findings = await findWcagViolations(page);
      for (const variant of getVariants()) {
        const variantName = `${variant.language}-${variant.width}`;
        await applyVariant(page, variant);
        if (steps.at(-1) === submitForm) await submitForm(page);
        await monitor.waitUntilIdle();
        await fitViewportToContent(page, variant);
        await monitor.waitUntilIdle();

        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${title}.png` });
        const defects = await page.evaluate(findTextDefects, TRANSLATION_SECTIONS);
        findings.push(...defects.map((defect) => `${variantName} ${defect}`));
      }

      for (const description of new Set([...findings, ...monitor.errors]))
        annotations.push({ type: FINDING_TYPE, description });
    });
  }
}
