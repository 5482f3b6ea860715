import { expect } from '@playwright/test';

import { tapImagePoint } from '@/dev/automation/canvas';
import { readSavedMap } from '@/dev/automation/library';
import { buildDocumentWithCourse, MAP_ID } from '@/test/fixtures/documents';

import { openMap, tapButton } from './app';

/** An assertion on the fixture map's file. It polls, because saving is debounced. */
export function pollSavedMap(page, selectValue = (document) => document) {
  return expect.poll(async () => {
    const document = await readSavedMap(page, MAP_ID);
    return document && selectValue(document);
  });
}

/** Opens the map and shows its first course, which must not be in a set. */
export async function openFirstCourse(page, document, image = undefined) {
  await openMap(page, document, image);
  await page.getByRole('tab', { name: document.courses[0].name }).tap();
}

export function openBlueCourse(page, courseFields = {}, documentFields = {}) {
  return openFirstCourse(page, buildDocumentWithCourse(courseFields, documentFields));
}

export async function placeItems(page, toolName, positions) {
  await tapButton(page, toolName);
  for (const position of positions) await tapImagePoint(page, position);
}
