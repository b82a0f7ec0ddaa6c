import { expect } from '@playwright/test';
import { fillField, getScreen, pressButton, selectOption, selectTab } from '../support/appActions';
import { loadTranslation } from '../support/loadTranslation';
import { test } from './fixtures';

test('1. a new user who chooses Marathi reaches the first-farm card in Marathi', async ({
  api,
  openApp,
}) => {
  const marathi = loadTranslation('mr');
  const phone = '9876543210';
  const page = await openApp();

  await selectOption(page, 'मराठी');
  await pressButton(page, marathi.common.continue);
  await fillField(page, marathi.terms.phone, phone);
  await pressButton(page, marathi.session.sendCode);
  await expect(page.getByRole('heading', { name: marathi.session.codeTitle })).toBeVisible();
  await fillField(page, marathi.session.code, api.smsSender.findLatestCode(phone) ?? '');
  await pressButton(page, marathi.session.signIn);
  await fillField(page, marathi.profile.name, 'रमेश');
  await fillField(page, marathi.terms.district, 'नाशिक');
  await pressButton(page, marathi.common.continue);
  await pressButton(page, marathi.farms.skip);

  await expect(page.getByRole('tab', { name: marathi.tabs.home, selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: marathi.farms.firstFarmTitle })).toBeVisible();
});

test('2. a farm added with a map pin has current weather and 7 daily cards', async ({
  farmer,
  openApp,
}) => {
  const page = await openApp(farmer);

  await pressButton(page, 'Add farm');
  await fillField(page, 'Farm name', 'River farm');
  await fillField(page, 'Area', '3');
  await pressButton(page, 'Choose on the map');
  await pressButton(page, 'My farm is here');
  await pressButton(page, 'Save farm');
  await expect(page.getByRole('heading', { name: 'My farms' })).toBeVisible();
  await pressButton(page, 'Back');
  await selectTab(page, 'Weather');

  await expect(getScreen(page).getByTestId('current-weather')).toContainText(
    /\d+°.*\d+%Humidity.*\d+%Rain chance.*0mmRain so far/,
  );
  await expect(page.getByRole('button', { name: /Lowest \d+°, highest \d+°/ })).toHaveCount(7);
});
