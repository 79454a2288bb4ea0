import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageLock from '../package-lock.json';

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

test("the manifest removes every permission that a library's manifest would merge in", () => {
  const libraryPermissions = Object.keys(packageLock.packages)
    .map(directory => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(file => readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? []);
  const removedPermissions = androidManifest['uses-permission'].map(
    element => element.$['android:name']
  );

  expect(libraryPermissions).toContain('android.permission.VIBRATE');
  expect(removedPermissions).toEqual(expect.arrayContaining(libraryPermissions));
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
