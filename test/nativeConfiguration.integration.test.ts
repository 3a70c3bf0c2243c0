import { execFileSync } from 'node:child_process';

let ios;
let android;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  ({ ios, android } = JSON.parse(output)._internal.modResults);
});

test('iOS has no entitlements', () => {
  expect(ios.entitlements).toEqual({});
});

test('iOS has no background modes', () => {
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('iOS explains the camera, the microphone and the photo library, and nothing else', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(keys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('the Android manifest requests only what the app uses', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});

test.each([
  ['androidx.biometric', 'android.permission.USE_BIOMETRIC'],
  ['firebase-messaging', 'com.google.android.c2dm.permission.RECEIVE'],
  ['installreferrer', 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
  ['ShortcutBadger', 'android.permission.READ_APP_BADGE'],
])('the Android manifest removes what %s would merge into it', (_library, permission) => {
  expect(android.manifest.manifest['uses-permission']).toContainEqual({
    $: { 'android:name': permission, 'tools:node': 'remove' },
  });
});

test('Android runs no foreground service', () => {
  expect(android.manifest.manifest.application[0].service).toBeUndefined();
});

test("Android backups use the app's own rules", () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});
