import { expect, it } from 'vitest';
import { findMatches, readProjectFile } from './support/project-files.mts';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/eu/careervault/app';

it.each([
  ['app.json', /"name": "(\w+)"/g],
  [`${KOTLIN_DIRECTORY}/MainActivity.kt`, /getMainComponentName\(\): String = "(\w+)"/g],
  ['ios/CareerVault/AppDelegate.swift', /withModuleName: "(\w+)"/g],
])('names the registered root component in %s', (filePath, pattern) => {
  expect(findMatches(readProjectFile(filePath), pattern)).toEqual(['CareerVault']);
});

it.each([
  [`${KOTLIN_DIRECTORY}/MainApplication.kt`, /jsMainModulePath = "(.+)"/g],
  ['ios/CareerVault/AppDelegate.swift', /forBundleRoot: "(.+)"/g],
])('requests the development entry point from Metro in %s', (filePath, pattern) => {
  expect(findMatches(readProjectFile(filePath), pattern)).toEqual(['dev/index']);
});

it('points debug builds at the development server', () => {
  expect(readProjectFile('.env.development')).toMatch(/^API_URL=http:\/\/127\.0\.0\.1:3000$/m);
});

it('compiles op-sqlite with SQLCipher', () => {
  expect(JSON.parse(readProjectFile('package.json'))).toHaveProperty('op-sqlite.sqlcipher', true);
});
