import { existsSync } from 'node:fs';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { getAttributeValues, readAndroidXml } from './support/android-xml.mts';
import { runReactNativeScript } from './support/project-files.mts';

const configSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({
      platforms: z.object({
        ios: z.object({ podspecPath: z.string() }).nullable(),
        android: z.object({ sourceDir: z.string() }).nullable(),
      }),
    }),
  ),
});

const { dependencies } = configSchema.parse(JSON.parse(runReactNativeScript('cli.js', ['config'])));

function getLinkedPlatforms(packageName: string): string[] {
  return (['android', 'ios'] as const).filter((name) => dependencies[packageName]?.platforms[name]);
}

function getMergedAndroidPermissions(): string[] {
  const libraryManifestPaths = Object.values(dependencies)
    .flatMap(({ platforms }) => platforms.android ?? [])
    .map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const elements = ['android/app/src/main/AndroidManifest.xml', ...libraryManifestPaths].flatMap(
    (manifestPath) => readAndroidXml(manifestPath, 'uses-permission'),
  );
  const removedNames = getAttributeValues(
    elements.filter((element) => element.getAttribute('tools:node') === 'remove'),
    'android:name',
  );
  const names = new Set(getAttributeValues(elements, 'android:name'));
  return [...names].filter((name) => !removedNames.includes(name)).sort();
}

it.each([
  '@op-engineering/op-sqlite',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-blob-util',
  'react-native-config',
  'react-native-document-scanner-plugin',
  'react-native-get-random-values',
  'react-native-iap',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-modules',
  'react-native-notify-kit',
  'react-native-pdf-renderer',
  'react-native-permissions',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-svg',
  'vault-native',
])('links %s on both platforms', (packageName) => {
  expect(getLinkedPlatforms(packageName)).toEqual(['android', 'ios']);
});

it('links ML Kit only on Android', () => {
  expect(getLinkedPlatforms('@react-native-ml-kit/text-recognition')).toEqual(['android']);
});

it('gets no unexpected Android permission from a linked package', () => {
  expect(getMergedAndroidPermissions()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.CAMERA',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
    'com.android.vending.BILLING',
  ]);
});
