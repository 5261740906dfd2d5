import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from './commands';
import { copyPrebuildInputs, createTemporaryDirectory } from './project-files';

const projectDirectory = createTemporaryDirectory();

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

beforeAll(() => {
  copyPrebuildInputs(projectDirectory);
  runExpo(['prebuild', '--no-install'], { directory: projectDirectory });
});

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

describe('the Android project', () => {
  let manifest;

  beforeAll(async () => {
    const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  });

  it('requests exactly the permissions that features use', () => {
    const permissionNames = manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_MEDIA_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'VIBRATE',
    ]);
  });

  it('is excluded from system backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('is excluded from a transfer to a new phone', () => {
    const rulesPath = manifest.application[0].$['android:dataExtractionRules'].replace('@', '');

    const rules = readGeneratedFile(`android/app/src/main/res/${rulesPath}.xml`);

    expect(rules).toMatch(/<device-transfer>[^]*<exclude domain="sharedpref" path="\." \/>/);
  });

  it('supports picture-in-picture', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest });

    expect(activity.$['android:supportsPictureInPicture']).toBe('true');
  });

  it('allows no clear-text traffic in a release build', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).not.toBe('true');
  });

  it('requires Android 11', () => {
    expect(readGeneratedFile('android/gradle.properties')).toMatch(/^android\.minSdkVersion=30$/m);
  });
});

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
