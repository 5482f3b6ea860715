import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

/** Help tips quote these from the system's print dialog. */
const SYSTEM_LABELS = ['actual size', 'taille réelle'];

/** `[dottedKey, message]` pairs. The key of a tip includes its index. */
function listMessages(tree, keyPrefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listMessages(value, `${keyPrefix}${key}.`),
  );
}

function listKeys(catalogue) {
  return listMessages(catalogue)
    .map(([key]) => key)
    .sort();
}

/** A singular may spell out its count, and a description may use either number of its feature. */
function listPlaceholders(catalogue) {
  return listMessages(catalogue)
    .flatMap(([key, message]) => (message.match(/%\{\w+\}/g) ?? []).map((name) => `${key} ${name}`))
    .filter((placeholder) => !placeholder.endsWith('.one %{count}'))
    .map((placeholder) => placeholder.replace('%{features}', '%{feature}'))
    .sort();
}

function isTipKey(key) {
  return key.includes('.tips.');
}

test('French has the same message keys as English', () => {
  const isMessageKey = (key) => !isTipKey(key);
  expect(listKeys(fr).filter(isMessageKey)).toEqual(listKeys(en).filter(isMessageKey));
});

test('every help sheet has as many tips in French as in English', () => {
  expect(listKeys(fr).filter(isTipKey)).toEqual(listKeys(en).filter(isTipKey));
});

test('every French message has the placeholders of the English one', () => {
  expect(listPlaceholders(fr)).toEqual(listPlaceholders(en));
});

describe.each([
  ['English', en],
  ['French', fr],
])('%s', (_language, catalogue) => {
  const messages = listMessages(catalogue);

  test('no message is empty', () => {
    expect(messages.filter(([, message]) => message.trim() === '')).toEqual([]);
  });

  test('quotation marks, apostrophes and ellipses are typographic', () => {
    expect(messages.filter(([, message]) => /['"]|\.\.\./.test(message))).toEqual([]);
  });

  test('every name that a help tip quotes is a label in the app', () => {
    // A tip omits a label's count, as in "To fix (3)", and writes its plus icon as "+".
    const labels = messages.map(([, message]) => message.replace(/ \(%\{\w+\}\)$/, ''));
    const quotedNames = messages
      .filter(([key]) => isTipKey(key))
      .flatMap(([, message]) => [...message.matchAll(/(?:“|« )(?:\+ )?(.+?)(?:”| »)/g)])
      .map(([, name]) => name.replace(/^[A-C] /, '%{letter} '));
    const knownNames = new Set([...labels, ...SYSTEM_LABELS]);
    expect(quotedNames.filter((name) => !knownNames.has(name))).toEqual([]);
  });
});
