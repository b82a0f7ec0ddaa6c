import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { getScreen, pressButton } from '../support/appActions';
import { createPlot, listItems } from '../support/testData';
import { TEN_DAYS_AGO, test, TODAY } from './fixtures';

const DESCENDANT_URLS = ['/plots', '/tasks', '/activities'];

test('11. deleting a farm removes its plots, tasks and activities', async ({
  farmer,
  farm,
  openApp,
}) => {
  const plot = await createPlot(farmer, { farmId: farm.id, sowingDate: TEN_DAYS_AGO });
  const activity = { plotId: plot.id, date: TODAY, type: 'weeding', cost: 500 };
  await farmer.request('PUT', `/activities/${randomUUID()}`, activity);
  for (const url of DESCENDANT_URLS) expect(await listItems(farmer, url)).not.toEqual([]);
  const page = await openApp(farmer);

  await pressButton(page, 'Settings');
  await pressButton(page, 'My farms');
  await pressButton(page, /^River farm/);
  await pressButton(page, 'Edit farm');
  await pressButton(page, 'Delete farm');
  await pressButton(page.getByRole('dialog'), 'Delete');

  await expect(getScreen(page)).toContainText('Add your first farm');
  for (const url of DESCENDANT_URLS) await expect.poll(() => listItems(farmer, url)).toEqual([]);
});
