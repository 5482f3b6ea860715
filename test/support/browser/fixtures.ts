import { test as base, expect } from '@playwright/test';

/** The tap in the system's picker, which `tapCounter` cannot observe. */
export const SYSTEM_PICKER_TAP_COUNT = 1;

export const test = base.extend({
  page: async ({ page }, runTest) => {
    // The first listener enables interception asynchronously, which could lose a race with a tap.
    page.on('filechooser', () => {});
    await runTest(page);
  },

  /** Any entry left here fails the test. A test that provokes an error removes it. */
  pageErrors: [
    async ({ page }, runTest) => {
      const errors = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error')
          errors.push(`${message.text()} (${message.location().url})`);
      });
      await runTest(errors);
      expect(errors, 'page errors and console errors').toEqual([]);
    },
    { auto: true },
  ],

  /** Counts the touches that began. sessionStorage keeps the count across reloads. */
  tapCounter: async ({ page }, runTest) => {
    await page.addInitScript(() => {
      const recordTap = (event) => {
        if (event.isPrimary) sessionStorage.tapCount = Number(sessionStorage.tapCount ?? 0) + 1;
      };
      // Playwright stops a tap that missed a moving target at the window, and then repeats it.
      document.addEventListener('pointerdown', recordTap, true);
    });
    await runTest({
      // NaN until the first tap, so a counter that never ran fails every comparison.
      getCount: () => page.evaluate(() => Number(sessionStorage.tapCount)),
      resetCount: () => page.evaluate(() => sessionStorage.removeItem('tapCount')),
    });
  },
});
