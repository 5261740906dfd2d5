import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from './commands';
import { copyPrebuildInputs, createTemporaryDirectory, readProjectFile } from './project-files';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const APP_ENTITLEMENTS = 'ios/Tuckaway/Tuckaway.entitlements';
const EXTENSION_ENTITLEMENTS = 'ios/.targets/TuckawayFileProvider/generated.entitlements';
const EXTENSION_INFO_PLIST = 'targets/file-provider/Info.plist';

const outputDirectory = createTemporaryDirectory();

/** Returns the string, or the array of strings, that a property list has under `key`. */
function readPlistStrings(relativePath, key) {
  const plist = readFileSync(path.join(outputDirectory, relativePath), 'utf8');
  const [value] = plist.split(`<key>${key}</key>`)[1].split('<key>');
  return value.match(/(?<=<string>)[^<]+/g);
}

beforeAll(() => {
  copyPrebuildInputs(outputDirectory);
  runExpo(['prebuild', '--no-install'], { directory: outputDirectory });
});

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe('the Android DocumentsProvider', () => {
  let provider;

  beforeAll(async () => {
    const manifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(outputDirectory);
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    provider = manifest.application[0].provider.find(
      (element) => element.$['android:authorities'] === '${applicationId}.documents',
    );
  });

  it('is offered to the system picker', () => {
    const [action] = provider['intent-filter'][0].action;

    expect(action.$['android:name']).toBe('android.content.action.DOCUMENTS_PROVIDER');
  });

  it('is open to other apps only through grants from the picker', () => {
    expect(provider.$).toMatchObject({
      'android:exported': 'true',
      'android:grantUriPermissions': 'true',
      'android:permission': 'android.permission.MANAGE_DOCUMENTS',
    });
  });

  it('names a class that the module defines', () => {
    const classPath = provider.$['android:name'].replaceAll('.', '/');

    const source = readProjectFile(`modules/file-provider/android/src/main/java/${classPath}.kt`);

    expect(source).toContain(`class ${path.basename(classPath)} : DocumentsProvider()`);
  });
});

describe('the iOS File Provider extension', () => {
  let xcodeProject;

  beforeAll(() => {
    const projectPath = path.join(outputDirectory, 'ios/Tuckaway.xcodeproj/project.pbxproj');
    xcodeProject = readFileSync(projectPath, 'utf8');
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
