import { createTranslator } from '@/locales/translator';
import { chooseFile, openMap, tapImagePoint } from '@/test/support/browser';

import { buildTourMap, createLongestName } from './tour-map';

const IDLE_FRAME_COUNT = 5;

/** Reanimated animates by writing styles, so frames without a DOM change mean that it has finished. */
export async function waitUntilIdle(page) {
  await page.locator('[aria-busy=true]:visible').first().waitFor({ state: 'hidden' });
  await page.evaluate(async (requiredFrameCount) => {
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => (idleFrameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (idleFrameCount++ < requiredFrameCount) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}

/**
 * The actions that tour segments are written in. Controls are addressed by message key, so a segment
 * runs in either language. `inspectCheckpoint(name)` is called on each screen, sheet and wizard step.
 */
export function createTourDriver(
  page,
  { language, inspectCheckpoint, createName = createLongestName },
) {
  const { t } = createTranslator(language);
  const map = buildTourMap(createName);

  /** Matches the whole label or the title of a row. The last match is in the topmost sheet. */
  const getControl = (label, role = 'button') =>
    page
      .getByRole(role, { name: label, exact: true })
      .or(page.getByRole(role).filter({ has: page.getByText(label, { exact: true }) }))
      .last();
  const tapLabel = (label, role = 'button') => getControl(label, role).tap();
  const tapControl = (key, role = 'button') => tapLabel(t(key), role);
  const recordCheckpoint = async (name) => {
    await waitUntilIdle(page);
    await inspectCheckpoint(name);
  };
  const openCheckpoint = async (key, role = 'button') => {
    await tapControl(key, role);
    await recordCheckpoint(key);
  };

  return {
    page,
    map,
    t,
    tapLabel,
    tapControl,
    recordCheckpoint,
    openCheckpoint,
    waitForControl: (key) => getControl(t(key)).waitFor(),
    openTourMap: () => openMap(page, map),
    pickFile: (key, file) => chooseFile(page, file, () => tapControl(key)),
    closeSheet: () => tapControl('common.close'),
    goBack: () => tapControl('common.back'),
    fillField: (key, text) => page.getByRole('textbox', { name: t(key), exact: true }).fill(text),
    tapCanvas: async (point, canvasKey = 'editor.canvas') => {
      await waitUntilIdle(page);
      await tapImagePoint(page, point, page.getByRole('img', { name: t(canvasKey), exact: true }));
    },
  };
}
