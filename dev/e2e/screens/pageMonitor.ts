import { expect, type Page, type Request } from '@playwright/test';

/** What Chromium logs for `disableNetwork`, `failRequests` and the station that is in use. */
const EXPECTED_ERROR_PATTERN = /ERR_INTERNET_DISCONNECTED|status of (409|410|503)/;
const STABLE_FRAME_COUNT = 4;

/** Collects a page's errors, and knows when it has finished loading and rendering. */
export class PageMonitor {
  readonly errors: string[] = [];
  private readonly pendingRequests = new Set<Request>();

  constructor(private readonly page: Page) {
    page.on('pageerror', (error) => this.errors.push(`uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error' && !EXPECTED_ERROR_PATTERN.test(message.text()))
        this.errors.push(`console error: ${message.text()} (${message.location().url})`);
    });
    page.on('request', (request) => {
      if (request.isNavigationRequest()) this.pendingRequests.clear();
      // A video player keeps its request open.
      if (request.resourceType() !== 'media') this.pendingRequests.add(request);
    });
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

  async waitUntilIdle(): Promise<void> {
    await expect.poll(() => this.isIdle(), { intervals: [20] }).toBe(true);
  }

  private async isIdle(): Promise<boolean> {
    if (this.pendingRequests.size > 0) return false;
    const isStable = await this.page.evaluate(isRenderStable, STABLE_FRAME_COUNT);
    return isStable && this.pendingRequests.size === 0;
  }
}

/** Runs in the page. True when a screen with no spinner stays unchanged for `frameCount` frames. */
async function isRenderStable(frameCount: number): Promise<boolean> {
  const html = document.body.innerHTML;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++)
    await new Promise(requestAnimationFrame);
  return (
    html === document.body.innerHTML &&
    html.includes('role="main"') &&
    !html.includes('role="progressbar"')
  );
}
