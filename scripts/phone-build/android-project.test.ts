import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { generateNativeProject } from './commands';
import { createTemporaryDirectory, readProjectFile } from './project-files';

const projectDirectory = createTemporaryDirectory();

let manifest;

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

beforeAll(async () => {
  generateNativeProject('android', projectDirectory);
  const manifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory);
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
});

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

describe('the Android project', () => {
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

describe('the Android DocumentsProvider', () => {
  let provider;

  beforeAll(() => {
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
