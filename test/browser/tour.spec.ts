import { expect, test } from '@/test/support/browser';

import {
  countAnimationFrameRequests,
  listAxeViolations,
  listControls,
  listOverflowingElements,
} from './tour/page-audits';
import { TOUR_SEGMENTS } from './tour/segments';
import { createTourDriver, waitUntilIdle } from './tour/tour-driver';
import { listYogaDifferences } from './tour/yoga-audit';

const MIN_TARGET_SIZE = 44;

function isAccessible({ hasRole, name, size }) {
  return hasRole && name !== '' && size >= MIN_TARGET_SIZE;
}

for (const [segmentName, runSegment] of Object.entries(TOUR_SEGMENTS)) {
  test.describe(segmentName, () => {
    test('axe reports nothing serious, light or dark', async ({ page }) => {
      // Switching is slow, so each checkpoint begins in the scheme that the previous one ended in.
      let colorScheme = 'light';
      const inspectCheckpoint = async (checkpointName) => {
        expect.soft(await listAxeViolations(page), `${checkpointName}, ${colorScheme}`).toEqual([]);
        colorScheme = colorScheme === 'light' ? 'dark' : 'light';
        await page.emulateMedia({ colorScheme });
        await waitUntilIdle(page);
        const contrastViolations = await listAxeViolations(page, ['color-contrast']);
        expect.soft(contrastViolations, `${checkpointName}, ${colorScheme}`).toEqual([]);
      };
      await runSegment(createTourDriver(page, { language: 'en', inspectCheckpoint }));
    });

    test('no request leaves the app', async ({ page, context, baseURL }) => {
      const hosts = new Set();
      const recordHost = (connection) => hosts.add(new URL(connection.url()).host);
      context.on('request', recordHost);
      page.on('websocket', recordHost);
      await runSegment(createTourDriver(page, { language: 'en', inspectCheckpoint: () => {} }));
      // Blob and data URLs have no host.
      expect([...hosts].filter(Boolean)).toEqual([new URL(baseURL).host]);
    });

    test('a screen at rest requests no animation frames', async ({ page }) => {
      const inspectCheckpoint = (checkpointName) =>
        expect.poll(() => countAnimationFrameRequests(page), checkpointName).toBe(0);
      await runSegment(createTourDriver(page, { language: 'en', inspectCheckpoint }));
    });

    test("controls keep their size under the phones' layout engine", async ({ page }) => {
      const inspectCheckpoint = async (checkpointName) => {
        expect.soft(await listYogaDifferences(page), checkpointName).toEqual([]);
      };
      await runSegment(createTourDriver(page, { language: 'en', inspectCheckpoint }));
    });

    test.describe('in French at 320 × 568', () => {
      test.use({ locale: 'fr-FR', viewport: { width: 320, height: 568 } });

      test('controls are labelled, large enough and inside the window', async ({ page }) => {
        const inspectCheckpoint = async (checkpointName) => {
          const controls = await listControls(page);
          const inaccessibleControls = controls.filter((control) => !isAccessible(control));
          expect(controls, checkpointName).not.toEqual([]);
          expect.soft(inaccessibleControls, checkpointName).toEqual([]);
          expect.soft(await listOverflowingElements(page), checkpointName).toEqual([]);
        };
        await runSegment(createTourDriver(page, { language: 'fr', inspectCheckpoint }));
      });
    });
  });
}
