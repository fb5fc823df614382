import path from 'node:path';
import { expect, it } from 'vitest';
import { findMatches, NODE_MODULES, readProjectFile } from './support/project-files.mts';

const LIBRARY_DIRECTORY = path.join(NODE_MODULES, 'react-native-document-scanner-plugin/android');
const LIBRARY_MODULE_PATH = `${LIBRARY_DIRECTORY}/src/main/java/com/documentscanner/DocumentScannerModule.kt`;
const RECEIVER_PATH = 'android/app/src/main/java/eu/careervault/app/InterruptedScanReceiver.kt';

it.each([
  ['the library', LIBRARY_MODULE_PATH, /activityResultRegistry\.register\(\s*"(.+)"/g],
  ['the app', RECEIVER_PATH, /RESULT_KEY = "(.+)"/g],
])('registers for the scan result under the same key in %s', (_name, filePath, pattern) => {
  expect(findMatches(readProjectFile(filePath), pattern)).toEqual(['document-scanner']);
});

it.each([
  ['the library', `${LIBRARY_DIRECTORY}/build.gradle`],
  ['the app', 'android/app/build.gradle'],
])("depends on the same version of ML Kit's scanner in %s", (_name, filePath) => {
  const versions = findMatches(readProjectFile(filePath), /mlkit-document-scanner:(.+)"/g);

  expect(versions).toEqual(['16.0.0']);
});

it.each([
  ['Kotlin', RECEIVER_PATH, /DIRECTORY_NAME = "(.+)"/g],
  ['TypeScript', 'src/platform/native/temporary-files.ts', /CacheDir\}\/([\w-]+)`/g],
])('names the same directory for scanned pages in %s', (_language, filePath, pattern) => {
  expect(findMatches(readProjectFile(filePath), pattern)).toEqual(['scanned-pages']);
});

it.each([
  ['DOCUMENT_SCAN_', 'react-native-document-scanner-plugin/ios/DocScanner/FileUtil.swift'],
  [
    'rn_image_picker_lib_temp_',
    'react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java',
  ],
])('looks for the file name prefix %s that %s writes', (prefix, libraryPath) => {
  expect(readProjectFile(path.join(NODE_MODULES, libraryPath))).toContain(`"${prefix}`);
  expect(readProjectFile('src/platform/native/camera-files.ts')).toContain(`'${prefix}'`);
});
