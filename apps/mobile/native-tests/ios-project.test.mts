import { existsSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { project } from 'xcode';
import { z } from 'zod';
import {
  APP_DIRECTORY,
  findMatches,
  findProjectFiles,
  readProjectFile,
} from './support/project-files.mts';

const PBXPROJ_PATH = path.join(APP_DIRECTORY, 'ios/CareerVault.xcodeproj/project.pbxproj');
const PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

describe('Info.plist', () => {
  const info = plist.parse(readProjectFile('ios/CareerVault/Info.plist'));

  it('adopts the scene life cycle', () => {
    expect(info).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
  });

  it('receives shared PDFs as copies', () => {
    expect(info).toMatchObject({
      CFBundleDocumentTypes: [{ LSItemContentTypes: ['com.adobe.pdf'] }],
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  it('allows HTTP only on the local network', () => {
    expect(info).toHaveProperty('NSAppTransportSecurity', {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('explains exactly the permissions that the app uses', () => {
    expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      PERMISSION_KEYS,
    );
  });

  it.each(['en', 'de'])('has each permission text in %s', (language) => {
    const strings = readProjectFile(`ios/CareerVault/${language}.lproj/InfoPlist.strings`);

    expect(findMatches(strings, /^"(\w+)" = "[^"]+";$/gm)).toEqual(PERMISSION_KEYS);
  });
});

describe('privacy manifest', () => {
  const manifest = plist.parse(readProjectFile('ios/CareerVault/PrivacyInfo.xcprivacy'));

  it('declares no tracking', () => {
    expect(manifest).toHaveProperty('NSPrivacyTracking', false);
  });

  it.each(['EmailAddress', 'Name', 'OtherUserContent', 'PurchaseHistory'])(
    'declares that %s is collected',
    (dataType) => {
      expect(manifest).toHaveProperty(
        'NSPrivacyCollectedDataTypes',
        expect.arrayContaining([
          expect.objectContaining({
            NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
          }),
        ]),
      );
    },
  );
});

describe('Xcode project', () => {
  const { objects } = z
    .object({
      project: z.object({ objects: z.record(z.string(), z.record(z.string(), z.unknown())) }),
    })
    .parse(project(PBXPROJ_PATH).parseSync().hash).project;

  function getObjects<Shape>(section: string, schema: z.ZodType<Shape>): Shape[] {
    // The parser stores each object's comment as a string beside it.
    const values = Object.values(objects[section] ?? {}).filter(
      (value) => typeof value !== 'string',
    );
    return z.array(schema).min(1).parse(values);
  }

  function getPhaseFileNames(section: string): string[] {
    return getObjects(section, z.object({ files: z.array(z.object({ comment: z.string() })) }))
      .flatMap(({ files }) => files.map(({ comment }) => comment.replace(/ in \w+$/, '')))
      .sort();
  }

  it('defines every object that it references', () => {
    const definedIds = Object.values(objects).flatMap((section) => Object.keys(section));
    const referencedIds = findMatches(readProjectFile(PBXPROJ_PATH), /\b([0-9A-F]{24})\b/g);

    expect(referencedIds.filter((id) => !definedIds.includes(id))).toEqual([]);
  });

  it('references only app files that exist', () => {
    const missingPaths = getObjects('PBXFileReference', z.object({ path: z.string() }))
      .map((reference) => reference.path)
      .filter((filePath) => filePath.startsWith('CareerVault/'))
      .filter((filePath) => !existsSync(path.join(APP_DIRECTORY, 'ios', filePath)));

    expect(missingPaths).toEqual([]);
  });

  it('compiles every Swift file of the app', () => {
    const fileNames = findProjectFiles('ios/CareerVault', '.swift').map((filePath) =>
      path.basename(filePath),
    );

    expect(getPhaseFileNames('PBXSourcesBuildPhase')).toEqual(fileNames.sort());
  });

  it('bundles the assets, the permission texts and the privacy manifest', () => {
    expect(getPhaseFileNames('PBXResourcesBuildPhase')).toEqual([
      'Images.xcassets',
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ]);
  });

  it('checks the release settings in a build phase', () => {
    const targetSchema = z.object({ buildPhases: z.array(z.object({ comment: z.string() })) });
    const [target] = getObjects('PBXNativeTarget', targetSchema);

    expect(target?.buildPhases).toContainEqual({ comment: 'Check release settings' });
  });

  it.each([
    ['Debug', 'ENTRY_FILE', 'dev/index.js'],
    ['Release', 'ENTRY_FILE', 'index.js'],
    ['Release', 'PRODUCT_BUNDLE_IDENTIFIER', 'eu.careervault.app'],
    ['Release', 'DEVELOPMENT_TEAM', '"$(APPLE_TEAM_ID)"'],
  ])('in %s sets %s to %s', (configurationName, setting, expected) => {
    const schema = z.object({ name: z.string(), buildSettings: z.record(z.string(), z.unknown()) });
    const values = getObjects('XCBuildConfiguration', schema)
      .filter(({ name }) => name === configurationName)
      .flatMap(({ buildSettings }) => buildSettings[setting] ?? []);

    expect(values).toEqual([expected]);
  });
});

it('compiles the camera permission handler', () => {
  expect(readProjectFile('ios/Podfile')).toMatch(/^setup_permissions\(\['Camera'\]\)$/m);
});

it('has an opaque app icon of 1024 pixels, as the App Store requires', async () => {
  const iconPath = 'ios/CareerVault/Images.xcassets/AppIcon.appiconset/app-icon.png';

  const metadata = await sharp(path.join(APP_DIRECTORY, iconPath)).metadata();

  expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});
