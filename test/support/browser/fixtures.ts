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

  /** `count` is the number of touches that began, across reloads. It may be reset. */
  tapCounter: async ({ page }, runTest) => {
    const counter = { count: 0 };
    await page.exposeFunction('recordTap', () => void counter.count++);
    await page.addInitScript(() =>
      addEventListener('pointerdown', (event) => event.isPrimary && window.recordTap(), true),
    );
    await runTest(counter);
  },
});
