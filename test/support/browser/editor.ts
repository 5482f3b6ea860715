import { expect } from '@playwright/test';

import { readSavedMap } from '@/dev/automation/library';
import { MAP_ID } from '@/test/fixtures/documents';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** An assertion on the fixture map's file. It polls, because saving is debounced. */
export function pollSavedMap(page, selectValue = (document) => document) {
  return expect.poll(async () => {
    const document = await readSavedMap(page, MAP_ID);
    return document && selectValue(document);
  });
}
