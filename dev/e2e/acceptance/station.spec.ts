import { expect, type Locator, type Page } from '@playwright/test';
import { HOUR_MS, MINUTE_MS } from '@ritumitra/domain';
import { fillField, getScreen, pressButton, selectOption } from '../support/appActions';
import { createFarm, createPlot, createStation, createUser, listItems } from '../support/testData';
import { TEN_DAYS_AGO, test, TODAY } from './fixtures';

/** Opens the alert list from Home, and returns its irrigation alerts. */
async function openIrrigationAlerts(page: Page): Promise<Locator> {
  await pressButton(page, /^Alerts, \d+ unread/);
  await selectOption(page, 'Irrigation');
  return getScreen(page).getByRole('button', { name: /^Irrigation/ });
}

test('4. soil moisture of 18% raises one irrigation alert a day, in litres', async ({
  api,
  farmer,
  farm,
  openApp,
}) => {
  await createPlot(farmer, {
    farmId: farm.id,
    sowingDate: TEN_DAYS_AGO,
    lastIrrigationDate: TODAY,
  });
  const station = await createStation(api, farmer, farm);
  const page = await openApp(farmer);
  const alerts = await openIrrigationAlerts(page);
  await expect(getScreen(page)).toContainText('No alerts of this kind');

  await station.postReading({ soilMoistureVwc: 18 }, MINUTE_MS);
  await expect(alerts).toHaveText([/2,06,397 litres/]);

  await station.postReading({ soilMoistureVwc: 18 });
  expect(await listItems(farmer, '/alerts?type=irrigation')).toHaveLength(1);
  await expect(alerts).toHaveText([/2,06,397 litres/]);
});

test('5. a station last seen 3 hours ago is stale, and advice uses the forecast', async ({
  api,
  farmer,
  farm,
  openApp,
}) => {
  const station = await createStation(api, farmer, farm);
  await station.postReading({ soilMoistureVwc: 18 }, 3 * HOUR_MS + 5 * MINUTE_MS);
  await createPlot(farmer, { farmId: farm.id, sowingDate: TEN_DAYS_AGO });
  const page = await openApp(farmer);

  await pressButton(page, /^Station/);
  await expect(getScreen(page)).toContainText(/Stale.*Last seen 3 hours ago/);

  await pressButton(page, 'Back');
  await expect(await openIrrigationAlerts(page)).toHaveText([/Forecast-based/]);
});

test('6. a serial that is linked to another farm is refused', async ({ api, farmer, openApp }) => {
  const neighbour = await createUser(api, 'farmer');
  const { serial } = await createStation(api, neighbour, await createFarm(neighbour));
  await createFarm(farmer);
  const page = await openApp(farmer);

  await pressButton(page, /^Station/);
  await fillField(page, 'Station serial number', serial);
  await pressButton(page, 'Link station');

  await expect(page.getByRole('alert')).toContainText('Station already in use');
});
