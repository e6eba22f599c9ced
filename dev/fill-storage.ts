import type { Page } from '@playwright/test';

/** Fills a page's local storage to the last character. */
export function fillStorage(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (let step = 2 ** 23; step >= 1; step /= 2) {
      try {
        localStorage.setItem('x', (localStorage.getItem('x') ?? '') + 'x'.repeat(step));
      } catch (error) {
        if ((error as Error).name !== 'QuotaExceededError') throw error;
      }
    }
  });
}
