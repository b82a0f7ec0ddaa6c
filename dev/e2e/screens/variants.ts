import type { Page } from '@playwright/test';
import { type Language, LANGUAGES, languageSchema } from '@ritumitra/domain';

declare global {
  interface Window {
    /** Provided by `dev/app`. */
    changeLanguage(language: Language): Promise<unknown>;
  }
}

const PHONE_HEIGHT = 780;
const MAX_HEIGHT = 3600;

export interface Variant {
  language: Language;
  width: number;
}

const ALL_VARIANTS: Variant[] = [
  ...LANGUAGES.map((language) => ({ language, width: 360 })),
  // Kannada has the longest words.
  { language: 'kn', width: 320 },
];

/** Returns the variants of the languages in `SCREENSHOT_LANGUAGES`, such as "te,kn", or all. */
export function getVariants(): Variant[] {
  const languages = languageSchema
    .array()
    .parse(process.env.SCREENSHOT_LANGUAGES?.split(',') ?? LANGUAGES);
  return ALL_VARIANTS.filter(({ language }) => languages.includes(language));
}

export async function applyVariant(page: Page, { language, width }: Variant): Promise<void> {
  await page.setViewportSize({ width, height: PHONE_HEIGHT });
  await page.evaluate(async (code) => void (await window.changeLanguage(code)), language);
}

/** Lengthens the viewport until the screen need not scroll. A dialog keeps the phone's height. */
export async function fitViewportToContent(page: Page, { width }: Variant): Promise<void> {
  if (await page.getByRole('dialog').isVisible()) return;

  const hiddenHeight = await page.getByRole('main').evaluate((main) => {
    const scrollViews = [...main.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
  await page.setViewportSize({ width, height: Math.min(PHONE_HEIGHT + hiddenHeight, MAX_HEIGHT) });
}
