import { expect, type Page } from '@playwright/test';
import { fillField, getScreen, pressButton, selectOption, selectTab } from '../support/appActions';
import { createPlot, listItems } from '../support/testData';
import { TEN_DAYS_AGO, test, TODAY } from './fixtures';

async function logActivity(page: Page, crop: RegExp, type: string, cost: string): Promise<void> {
  await pressButton(page, 'Add work or expense');
  await expect(page.getByRole('heading', { name: 'Add work or expense' })).toBeVisible();
  await pressButton(page, /River farm/);
  await selectOption(page, crop);
  await selectOption(page, type);
  await fillField(page, 'Cost (₹)', cost);
  await pressButton(page, 'Save entry');
}

test('7. the summary totals three activities by crop', async ({ farmer, farm, openApp }) => {
  for (const cropId of ['cotton', 'soybean'])
    await createPlot(farmer, { farmId: farm.id, sowingDate: TEN_DAYS_AGO, cropId });
  const page = await openApp(farmer);

  await selectTab(page, 'Tracker');
  await logActivity(page, /Cotton/, 'Weeding', '500');
  await logActivity(page, /Cotton/, 'Spraying', '300');
  await logActivity(page, /Soybean/, 'Weeding', '200');
  await selectTab(page, 'Summary');

  await expect(page.getByRole('img', { name: 'Cotton: ₹800' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Soybean: ₹200' })).toBeVisible();
  await expect(getScreen(page)).toContainText('Total spent₹1,000');
});

test('8. an activity added offline shows at once and reaches the server later', async ({
  farmer,
  farm,
  openApp,
}) => {
  await createPlot(farmer, { farmId: farm.id, sowingDate: TEN_DAYS_AGO });
  const page = await openApp(farmer);
  await selectTab(page, 'Tracker');
  const activity = page.getByRole('button', { name: 'Weeding ₹450' });

  await page.context().setOffline(true);
  await logActivity(page, /Cotton/, 'Weeding', '450');
  await expect(activity).toContainText('Waiting to send');
  expect(await listItems(farmer, '/activities')).toEqual([]);

  await page.context().setOffline(false);
  await expect(activity).not.toContainText('Waiting to send');
  expect(await listItems(farmer, '/activities')).toMatchObject([
    { type: 'weeding', cost: 450, date: TODAY },
  ]);
});
