import type { Browser, Page } from 'playwright-core';
import { launchChromium } from '../../scripts/chromium';

/** Gives a test file one Chromium. `openPage` returns a phone-sized page with JavaScript disabled and no cookies. */
export function setUpBrowser() {
  let browser: Browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());

  return {
    async openPage(url: string, locale = 'en'): Promise<Page> {
      const page = await browser.newPage({ viewport: { width: 360, height: 740 }, locale, javaScriptEnabled: false });
      await page.goto(url);
      return page;
    },
  };
}
