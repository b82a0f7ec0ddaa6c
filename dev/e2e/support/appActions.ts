import type { Locator, Page } from '@playwright/test';
import type { Language, SignInResult } from '@ritumitra/domain';

/** Fills the browser's storage as a sign-in does. Call it before `page` loads the app. */
export async function storeSession(
  page: Page,
  { token, user }: SignInResult,
  language: Language = 'en',
): Promise<void> {
  const preferences = { language, hasAnsweredNotificationPrompt: true };
  await page.addInitScript((entries) => Object.assign(localStorage, entries), {
    'v1.session': JSON.stringify({ token, user }),
    'v1/device/preferences': JSON.stringify(preferences),
  });
}

export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function selectOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Returns the content of the focused screen. The screens under it stay in the DOM. */
export function getScreen(page: Page): Locator {
  return page.getByRole('main');
}
