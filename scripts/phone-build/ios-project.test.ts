import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { generateNativeProject } from './commands';
import { createTemporaryDirectory, readProjectFile } from './project-files';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const APP_ENTITLEMENTS = 'ios/Tuckaway/Tuckaway.entitlements';
const EXTENSION_ENTITLEMENTS = 'ios/.targets/TuckawayFileProvider/generated.entitlements';
const EXTENSION_INFO_PLIST = 'targets/file-provider/Info.plist';

const projectDirectory = createTemporaryDirectory();

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** Returns the string, or the array of strings, that a property list has under `key`. */
function readPlistStrings(relativePath, key) {
  const plist = readGeneratedFile(relativePath);
  const [value] = plist.split(`<key>${key}</key>`)[1].split('<key>');
  return value.match(/(?<=<string>)[^<]+/g);
}

beforeAll(() => generateNativeProject('ios', projectDirectory));

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

describe('the iOS project', () => {
  let infoPlist;

  beforeAll(() => {
    infoPlist = readGeneratedFile('ios/Tuckaway/Info.plist');
  });

  it('explains why it reads photos', () => {
    expect(infoPlist).toMatch(/NSPhotoLibraryUsageDescription<\/key>\s*<string>Tuckaway reads/);
  });

  it('explains why the share sheet saves photos', () => {
    expect(infoPlist).toMatch(/NSPhotoLibraryAddUsageDescription<\/key>\s*<string>Tuckaway adds/);
  });

  it("has none of the libraries' default purpose strings", () => {
    expect(infoPlist).not.toContain('Allow $(PRODUCT_NAME)');
  });

  it('keeps App Transport Security on', () => {
    expect(infoPlist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  it('adopts the scene life cycle', () => {
    expect(infoPlist).toContain('<key>UIApplicationSceneManifest</key>');
  });

  it.each([
    { mode: 'processing', feature: 'backup' },
    { mode: 'audio', feature: 'picture-in-picture' },
  ])('has the background mode $mode for $feature', ({ mode }) => {
    const [modes] = infoPlist.match(/UIBackgroundModes<\/key>[^]*?<\/array>/);

    expect(modes).toContain(`<string>${mode}</string>`);
  });

  it('permits the identifier of the periodic task', () => {
    expect(infoPlist).toContain('<string>com.expo.modules.backgroundtask.processing</string>');
  });

  it('starts JavaScript on a launch without a scene', () => {
    expect(readGeneratedFile('ios/Tuckaway/AppDelegate.swift')).toContain('initializeReactHost(');
  });

  it('excludes Documents from system backups', () => {
    const appDelegate = readGeneratedFile('ios/Tuckaway/AppDelegate.swift');

    expect(appDelegate).toContain('isExcludedFromBackup = true');
  });

  it('declares no tracking in its privacy manifest', () => {
    const privacyManifest = readGeneratedFile('ios/Tuckaway/PrivacyInfo.xcprivacy');

    expect(privacyManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  it('has no push entitlement', () => {
    const entitlements = readGeneratedFile('ios/Tuckaway/Tuckaway.entitlements');

    expect(entitlements).not.toContain('aps-environment');
  });
});

describe('the iOS File Provider extension', () => {
  let xcodeProject;

  beforeAll(() => {
    xcodeProject = readGeneratedFile('ios/Tuckaway.xcodeproj/project.pbxproj');
  });

  it('is embedded in the app', () => {
    expect(xcodeProject).toContain('TuckawayFileProvider.appex in Embed Foundation Extensions');
  });

  it("has the app's deployment target", () => {
    const versions = xcodeProject.match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[^;]+/g);

    expect([...new Set(versions)]).toHaveLength(1);
  });

  it('names a principal class that the target defines', () => {
    const [qualifiedName] = readPlistStrings(EXTENSION_INFO_PLIST, 'NSExtensionPrincipalClass');
    const className = qualifiedName.split('.').pop();

    const source = readProjectFile(`targets/file-provider/${className}.swift`);

    expect(source).toContain(`class ${className}: NSObject, NSFileProviderReplicatedExtension`);
  });

  describe.each([APP_ENTITLEMENTS, EXTENSION_ENTITLEMENTS])('%s', (entitlementsPath) => {
    it("grants the extension's app group", () => {
      const [group] = readPlistStrings(
        EXTENSION_INFO_PLIST,
        'NSExtensionFileProviderDocumentGroup',
      );

      expect(readPlistStrings(entitlementsPath, APP_GROUPS_KEY)).toEqual([group]);
    });

    it('grants the keychain group that holds the token', () => {
      const [group] = readPlistStrings('ios/Tuckaway/Info.plist', 'SharedKeychainGroup');

      expect(readPlistStrings(entitlementsPath, 'keychain-access-groups')).toContain(group);
    });
  });

  it("cannot read the app's default keychain group", () => {
    const [defaultGroup] = readPlistStrings(APP_ENTITLEMENTS, 'keychain-access-groups');

    const extensionGroups = readPlistStrings(EXTENSION_ENTITLEMENTS, 'keychain-access-groups');

    expect(extensionGroups).not.toContain(defaultGroup);
  });
});
