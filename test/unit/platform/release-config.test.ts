import { execSync } from 'node:child_process';

function generateConfig(variant) {
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = JSON.parse(execSync('npx expo config --type introspect --json', { env }));
  const { android, ios } = config._internal.modResults;
  return { config, manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

function listPermissions(manifest, { isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('the default configuration', () => {
  const { config, manifest, infoPlist } = generateConfig(undefined);

  test('requests only vibration and the storage that Android 12 needs for photos', () => {
    expect(listPermissions(manifest, { isRemoved: false })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  // Libraries' own manifests are merged later, so being absent is not enough.
  test.each([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'RECORD_AUDIO',
    'READ_MEDIA_VISUAL_USER_SELECTED',
  ])('removes the %s permission', (permission) => {
    expect(listPermissions(manifest, { isRemoved: true })).toContain(permission);
  });

  test("disables Android's cloud backup", () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test.each(['en', 'fr'])('asks iOS only for photos, with texts in %s', (language) => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    const expectedKeys = ['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription'];
    expect(usageKeys.sort()).toEqual(expectedKeys);
    expect(Object.keys(config.locales[language].ios).sort()).toEqual(expectedKeys);
  });

  test('supports every orientation on phones and tablets', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
  });
});

test('the development variant can reach Metro', () => {
  const { manifest } = generateConfig('development');
  expect(listPermissions(manifest, { isRemoved: false })).toContain('INTERNET');
});
