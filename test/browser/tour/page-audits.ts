import axe from 'axe-core';

const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

/** Serious and critical violations. `ruleIds` limits the run to those rules. */
export async function listAxeViolations(page, ruleIds = undefined) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (runOnly) => window.axe.run({ runOnly, resultTypes: ['violations'] }),
    ruleIds,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** The role, name and size of everything that can be tapped or typed into. */
export function listControls(page) {
  return page.evaluate((selector) => {
    // react-native-web gives every Pressable this cursor, whether or not it has a role.
    const hasPointer = (element) => getComputedStyle(element).cursor === 'pointer';
    const isPressable = (element) => hasPointer(element) && !hasPointer(element.parentElement);
    return [...document.querySelectorAll('#root *')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .filter((element) => element.matches(selector) || isPressable(element))
      .map((element) => ({
        hasRole: element.matches(selector),
        // Icons are characters of the Private Use Area.
        name: (element.ariaLabel ?? element.textContent).replace(/\p{Co}/gu, '').trim(),
        size: Math.min(element.offsetWidth, element.offsetHeight),
      }));
  }, CONTROL_SELECTOR);
}

/** Texts and controls that cross a side of the window, outside canvases and horizontal ScrollViews. */
export function listOverflowingElements(page) {
  return page.evaluate((selector) => {
    const isInScrollContainer = ({ parentElement }) =>
      parentElement !== null &&
      (/auto|scroll/.test(getComputedStyle(parentElement).overflowX) ||
        isInScrollContainer(parentElement));
    return [...document.querySelectorAll(`${selector}, [dir=auto]`)]
      .filter((element) => !element.closest('[aria-hidden=true], [role=img]'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return Math.round(left) < 0 || Math.round(right) > document.documentElement.clientWidth;
      })
      .filter((element) => !isInScrollContainer(element))
      .map((element) => element.ariaLabel ?? element.textContent);
  }, CONTROL_SELECTOR);
}

/** Request ids are consecutive, so a gap between two of ours counts the app's own requests. */
export function countAnimationFrameRequests(page) {
  return page.evaluate(async () => {
    const waitForFrame = () =>
      new Promise((resolve) => {
        const requestId = requestAnimationFrame(() => resolve(requestId));
      });
    await waitForFrame();
    const firstId = await waitForFrame();
    return (await waitForFrame()) - firstId - 1;
  });
}
