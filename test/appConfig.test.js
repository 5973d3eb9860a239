import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import spanishTexts from '../assets/locales/es.json';
import { dependencies } from '../package.json';

let nativeConfig;

beforeAll(() => {
  const json = execFileSync(process.execPath, [
    require.resolve('expo/bin/cli'),
    'config',
    '--type',
    'introspect',
    '--json',
  ]);
  nativeConfig = JSON.parse(json)._internal.modResults;
});

function listLibraryPermissions(packageName) {
  const manifestPath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  const manifest = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : '';
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name]) => name);
}

/** Merges the libraries' permissions into the app's, as Gradle does. */
function listAndroidPermissions() {
  const permissions = new Set(Object.keys(dependencies).flatMap(listLibraryPermissions));
  for (const { $: attributes } of nativeConfig.android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

function listUsageDescriptionKeys(texts) {
  return Object.keys(texts)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

test('Android declares only the permissions that the app uses', () => {
  expect(listAndroidPermissions()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS has only the usage descriptions that the app or the App Store needs', () => {
  expect(listUsageDescriptionKeys(nativeConfig.ios.infoPlist)).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('each iOS usage description has a Spanish translation', () => {
  expect(listUsageDescriptionKeys(spanishTexts.ios)).toEqual(listUsageDescriptionKeys(nativeConfig.ios.infoPlist));
});
