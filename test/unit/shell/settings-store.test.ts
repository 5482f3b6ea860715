import { createSettingsStore } from '@/store/settings-store';
import { createTestServices } from '@/test/support/test-services';

async function loadStore(services) {
  const store = createSettingsStore(services);
  await store.getState().loadSettings();
  return store;
}

test.each([
  [['fr-CA'], 'fr'],
  [['de-CH', 'fr-CH', 'en-GB'], 'fr'],
  [['sv-SE'], 'en'],
])('the device locales %j select %s', async (locales, expected) => {
  const services = createTestServices();
  services.system.getPreferredLocales.mockReturnValue(locales);
  expect((await loadStore(services)).getState().translator.language).toBe(expected);
});

test.each([
  [['en-US'], 'Mar 5, 2027'],
  [['en-GB'], '5 Mar 2027'],
  [['fr-FR', 'en-US'], '5 mars 2027'],
  [['sv-SE'], '5 Mar 2027'],
])('the device locales %j format a date as %s', async (locales, expected) => {
  const services = createTestServices();
  services.system.getPreferredLocales.mockReturnValue(locales);
  const { translator } = (await loadStore(services)).getState();
  expect(translator.formatDate(new Date(2027, 2, 5))).toBe(expected);
});

test('a chosen language overrides the device language after a restart', async () => {
  const services = createTestServices({ locale: 'en-GB' });
  await (await loadStore(services)).getState().chooseLanguage('fr');
  expect((await loadStore(services)).getState().translator.language).toBe('fr');
});

test('a damaged settings file gives the defaults', async () => {
  const services = createTestServices();
  await services.files.writeText('documents/settings.json', '{"languageChoice": "f');
  expect((await loadStore(services)).getState()).toMatchObject({
    isLoaded: true,
    languageChoice: 'system',
  });
});

test('recent symbols are unique and ordered by last use', async () => {
  const store = await loadStore(createTestServices());
  for (const symbolId of ['1.1', '2.4', '1.1']) store.getState().recordSymbolUse(symbolId);
  expect(store.getState().recentSymbolIds).toEqual(['1.1', '2.4']);
});
