import { existsSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { findElements, getAttributeValues, readAndroidXml } from './support/android-xml.mts';
import {
  APP_DIRECTORY,
  findMatches,
  findProjectFiles,
  NODE_MODULES,
  readProjectFile,
  readProjectFiles,
} from './support/project-files.mts';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

describe('manifest', () => {
  it.each([
    ['android:allowBackup', 'false'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
    ['android:usesCleartextTraffic', '${usesCleartextTraffic}'],
  ])('sets %s to %s', (attributeName, expected) => {
    const applications = readAndroidXml(MANIFEST_PATH, 'application');

    expect(getAttributeValues(applications, attributeName)).toEqual([expected]);
  });

  it.each(['android.intent.action.SEND', 'android.intent.action.VIEW'])(
    'receives PDFs by %s',
    (action) => {
      const dataElements = readAndroidXml(MANIFEST_PATH, 'intent-filter')
        .filter((filter) =>
          getAttributeValues(findElements(filter, 'action'), 'android:name').includes(action),
        )
        .flatMap((filter) => findElements(filter, 'data'));

      expect(getAttributeValues(dataElements, 'android:mimeType')).toEqual(['application/pdf']);
    },
  );

  it('launches through a standard activity, which leaves an open scanner in the task', () => {
    const launcherActivities = readAndroidXml(MANIFEST_PATH, 'activity').filter((activity) =>
      getAttributeValues(findElements(activity, 'category'), 'android:name').includes(
        'android.intent.category.LAUNCHER',
      ),
    );

    expect(getAttributeValues(launcherActivities, 'android:name')).toEqual(['.LaunchActivity']);
    expect(launcherActivities[0]?.hasAttribute('android:launchMode')).toBe(false);
  });

  it('removes the service through which ML Kit reports its usage', () => {
    const removedServices = readAndroidXml(MANIFEST_PATH, 'service').filter(
      (service) => service.getAttribute('tools:node') === 'remove',
    );

    expect(getAttributeValues(removedServices, 'android:name')).toEqual([
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    ]);
  });
});

describe('resources', () => {
  function getResourceNames(filePath: string): string[] {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    if (type !== 'values') return [`${String(type)}/${path.parse(filePath).name}`];
    return readAndroidXml(filePath, '*').map(
      (element) => `${element.tagName}/${String(element.getAttribute('name'))}`,
    );
  }

  const resourceNames = findProjectFiles(`${MAIN_DIRECTORY}/res`, '.xml').flatMap(getResourceNames);
  // Names that start with abc_ belong to AppCompat.
  const references = findMatches(readProjectFiles(MAIN_DIRECTORY, '.xml'), /@(\w+\/(?!abc_)\w+)/g);

  it.each([...new Set(references)])('defines the referenced resource %s', (reference) => {
    expect(resourceNames).toContain(reference);
  });

  it('defines the icon that notifications name', () => {
    const adapter = readProjectFile('src/platform/native/notifications.ts');
    const [iconName] = findMatches(adapter, /smallIcon: '(\w+)'/g);

    expect(resourceNames).toContain(`drawable/${String(iconName)}`);
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', (tagName) => {
    const exclusions = readAndroidXml(
      `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
      tagName,
    ).flatMap((rules) => findElements(rules, 'exclude'));

    expect(getAttributeValues(exclusions, 'domain')).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });
});

describe('Gradle', () => {
  const appScript = readProjectFile('android/app/build.gradle');

  it.each(['android/settings.gradle', 'android/app/build.gradle'])(
    'finds the hoisted packages from %s',
    (scriptPath) => {
      const directories = findMatches(readProjectFile(scriptPath), /\("([./]+node_modules)/g).map(
        (directory) => path.resolve(APP_DIRECTORY, path.dirname(scriptPath), directory),
      );

      expect(new Set(directories)).toEqual(new Set([NODE_MODULES]));
    },
  );

  it.each([
    '@react-native/codegen',
    'hermes-compiler/hermesc/%OS-BIN%/hermesc',
    'react-native/cli.js',
    'react-native-config/android/dotenv.gradle',
  ])('uses the installed %s', (packagePath) => {
    expect(appScript).toContain(`"$nodeModulesDirectory/${packagePath}"`);
    expect(existsSync(path.join(NODE_MODULES, packagePath.replace('%OS-BIN%', 'osx-bin')))).toBe(
      true,
    );
  });

  it('rebuilds the release bundle when the domain package or a dependency changes', () => {
    const inputPaths = findMatches(appScript, /task\.inputs\.\w+\("(.+)"\)/g).map((inputPath) =>
      path.posix.join('apps/mobile/android/app', inputPath),
    );

    expect(inputPaths).toEqual(['packages/domain/src', 'package-lock.json']);
  });

  it('never signs a release with the debug key', () => {
    expect(findMatches(appScript, /signingConfig = signingConfigs\.(\w+)/g)).toEqual(['release']);
  });

  it('enables edge-to-edge display', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  });
});
