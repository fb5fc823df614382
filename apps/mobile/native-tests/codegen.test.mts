import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { findMatches, readProjectFiles, runReactNativeScript } from './support/project-files.mts';

const IOS_DIRECTORY = 'modules/vault-native/ios';
const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  '@Nullable String': 'String?',
};

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'vault-codegen-'));

beforeAll(() => {
  const options = ['--path=.', '--targetPlatform=all', `--outputPath=${outputDirectory}`];
  runReactNativeScript('scripts/generate-codegen-artifacts.js', options);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function removeFormatting(source: string): string {
  return source.replace(/\s/g, '').replace(/,\)/g, ')');
}

/** Converts `name(double count)` to `name(count: Double)`. */
function convertJavaToKotlin(signature: string): string {
  return signature.replace(
    /((?:@Nullable )?\w+) (\w+)(?=[,)])/g,
    (_parameter, type: string, name: string) => `${name}: ${KOTLIN_TYPES[type] ?? type}`,
  );
}

/** Converts `name(_ first: A, second: B)` to `name:second:`. */
function getSwiftSelector(declaration: string): string {
  const labels = [
    ...findMatches(declaration, /^(\w+)/g),
    ...findMatches(declaration, /,\s+(\w+):/g),
  ];
  return `${labels.join(':')}:`;
}

it('overrides every method of the generated Java class in Kotlin', () => {
  const javaSource = readProjectFiles(outputDirectory, 'NativeVaultSpec.java');
  const kotlinSource = readProjectFiles('modules/vault-native/android/src', 'VaultModule.kt');
  const expected = findMatches(javaSource, /abstract void (.+);/g).map(convertJavaToKotlin);

  const overrides = findMatches(kotlinSource, /override fun (\w+\([^)]+\))/g);

  expect(expected).toContain('setPrivacyScreen(isEnabled: Boolean)');
  expect(overrides.map(removeFormatting).sort()).toEqual(expected.map(removeFormatting).sort());
});

it.each([
  ['NativeVaultSpec', 'VaultModule.mm'],
  ['NativeVaultVisionIOSSpec', 'VaultVisionModule.mm'],
])('implements every method of the generated protocol %s in %s', (protocolName, fileName) => {
  const header = readProjectFiles(outputDirectory, 'VaultNativeSpec.h');
  const [protocol = ''] = findMatches(
    header,
    new RegExp(`@protocol ${protocolName} (.+?)@end`, 'gs'),
  );
  const expected = findMatches(protocol, /^- \(void\)([^;]+);/gm);

  const methods = findMatches(readProjectFiles(IOS_DIRECTORY, fileName), /^- \(void\)([^{]+)\{/gm);

  expect(methods.map(removeFormatting).sort()).toEqual(expected.map(removeFormatting).sort());
});

it('forwards from Objective-C exactly the selectors that Swift exposes', () => {
  const swiftSource = readProjectFiles(IOS_DIRECTORY, '.swift');
  const expected = findMatches(swiftSource, /@objc public (?:static )?func ([^{]+)\{/g).map(
    getSwiftSelector,
  );

  const selectors = findMatches(
    readProjectFiles(IOS_DIRECTORY, '.mm'),
    /^ {2}\[\w+mplementation (.+?)\];\n\}/gms,
  )
    .map((call) => call.replace(/\{.*\}/s, ''))
    .map((call) => findMatches(call, /(\w+:)/g).join(''));

  expect(expected).toContain('inspectPdf:resolve:reject:');
  expect(selectors.sort()).toEqual(expected.sort());
});

it.each([
  ['Vault', 'VaultModule'],
  ['VaultVisionIOS', 'VaultVisionModule'],
])('provides the iOS module %s by the class %s', (moduleName, className) => {
  expect(readProjectFiles(outputDirectory, 'RCTModuleProviders.mm')).toContain(
    `@"${moduleName}": @"${className}"`,
  );
  expect(readProjectFiles(IOS_DIRECTORY, '.mm')).toContain(`@implementation ${className}`);
});
