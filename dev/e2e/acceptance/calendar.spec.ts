import { expect } from '@playwright/test';
import { getScreen, selectTab } from '../support/appActions';
import { createPlot } from '../support/testData';
import { TEN_DAYS_AGO, test } from './fixtures';

test("3. the calendar dates the current stage's tasks from the sowing date", async ({
  farmer,
  farm,
  openApp,
}) => {
  await createPlot(farmer, { farmId: farm.id, sowingDate: TEN_DAYS_AGO });
  const page = await openApp(farmer);

  await selectTab(page, 'Calendar');

  await expect(getScreen(page)).toContainText('Day 10 of 165');
  // Cotton's template has these tasks on days 0, 10 and 20.
  await expect(page.getByRole('button', { name: 'Sow cotton' })).toContainText('Sun 5 Jul');
  await expect(page.getByRole('button', { name: 'Fill the gaps' })).toContainText('Wed 15 Jul');
  await expect(page.getByRole('button', { name: 'first weeding' })).toContainText('Sat 25 Jul');
});
