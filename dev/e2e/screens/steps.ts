import type { Page } from '@playwright/test';
import { type ErrorCode, HTTP_STATUS_BY_ERROR_CODE } from '@ritumitra/domain';
import { fillField, getScreen } from '../support/appActions';

/** An action, or the start of the English name of the control to press. */
export type Step = ((page: Page) => Promise<unknown>) | string | RegExp;

const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch'] as const;

export function runStep(page: Page, step: Step): Promise<unknown> {
  if (typeof step === 'function') return step(page);

  const name = typeof step === 'string' ? new RegExp(`^${step}`) : step;
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name }))
    .reduce((controls, locator) => controls.or(locator))
    .first()
    .click();
}

export function typeText(fieldName: string, text: string): Step {
  return (page) => fillField(page, fieldName, text);
}

/** Presses the footer's button. As a last step, it is repeated in each language. */
export function submitForm(page: Page): Promise<void> {
  return getScreen(page).getByRole('button').last().click();
}

export function confirmDialog(page: Page): Promise<void> {
  return page.getByRole('dialog').getByRole('button').first().click();
}

export function disableNetwork(page: Page): Promise<void> {
  return page.context().setOffline(true);
}

/** Answers each later API request whose URL contains `path` with the error `code`. */
export function failRequests(path = '/', code: ErrorCode = 'service_unavailable'): Step {
  return (page) =>
    page.route(
      (url) => url.origin !== new URL(page.url()).origin && url.pathname.includes(path),
      (route) =>
        route.fulfill({
          status: HTTP_STATUS_BY_ERROR_CODE[code],
          json: { code, message: 'Stubbed failure' },
        }),
    );
}

/** Restarts the app without the stored entries whose key contains `keyPart`. */
export function restartWithout(keyPart: string): Step {
  return async (page) => {
    await page.evaluate((part) => {
      for (const key of Object.keys(localStorage))
        if (key.includes(part)) localStorage.removeItem(key);
    }, keyPart);
    await page.reload();
  };
}
