import { execFileSync } from 'node:child_process';

let androidManifest;
let iosConfig;

beforeAll(() => {
  const cliArguments = [
    require.resolve('expo/bin/cli'),
    'config',
    '--type',
    'introspect',
    '--json',
  ];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = JSON.parse(execFileSync(process.execPath, cliArguments, { env, stdio: 'pipe' }));
  androidManifest = config._internal.modResults.android.manifest.manifest;
  iosConfig = config._internal.modResults.ios;
});

test('the Android manifest asks for no permission', () => {
  const permissions = androidManifest['uses-permission'].map(element => element.$);
  expect(permissions.filter(permission => permission['tools:node'] !== 'remove')).toEqual([]);
});

test('the iOS app has no usage description and no entitlement', () => {
  expect(Object.keys(iosConfig.infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual(
    []
  );
  expect(iosConfig.entitlements).toEqual({});
});

test('cloud backup is off on both platforms', () => {
  expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
  expect(iosConfig.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('both platforms register the mazeline scheme', () => {
  expect(JSON.stringify(androidManifest)).toContain('"android:scheme":"mazeline"');
  expect(iosConfig.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('mazeline');
});
