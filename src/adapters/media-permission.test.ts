import { getPermissionsAsync } from 'expo-media-library';
import { PermissionsAndroid, Platform } from 'react-native';

import { getMediaPermission } from './media-permission';

jest.mock('expo-media-library', () => ({ getPermissionsAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: {}, PermissionsAndroid: { check: jest.fn() } }));

function setResponse({ status, accessPrivileges = 'none', canAskAgain = true }) {
  getPermissionsAsync.mockResolvedValue({ status, accessPrivileges, canAskAgain });
}

function setAndroidGrants(apiLevel, grantedNames) {
  Object.assign(Platform, { OS: 'android', Version: apiLevel });
  PermissionsAndroid.check.mockImplementation(async (permission) =>
    grantedNames.includes(permission.replace('android.permission.', '')),
  );
}

describe('on iOS', () => {
  it.each([
    ['undetermined', 'none', 'undetermined'],
    ['denied', 'none', 'denied'],
    ['granted', 'limited', 'limited'],
    ['granted', 'all', 'full'],
  ])('maps status %s with privileges %s to %s', async (status, accessPrivileges, access) => {
    Platform.OS = 'ios';
    setResponse({ status, accessPrivileges });

    expect(await getMediaPermission()).toMatchObject({ access, canReadOriginals: true });
  });
});

describe('on Android', () => {
  it('can read originals with location access', async () => {
    setAndroidGrants(34, ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO', 'ACCESS_MEDIA_LOCATION']);
    setResponse({ status: 'granted', accessPrivileges: 'all' });

    expect(await getMediaPermission()).toMatchObject({ access: 'full', canReadOriginals: true });
  });

  it.each([
    [30, ['READ_EXTERNAL_STORAGE'], 'undetermined', 'none'],
    [33, ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO'], 'undetermined', 'none'],
    [34, ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO'], 'granted', 'limited'],
  ])(
    'has full access but no originals without location access at API level %i',
    async (apiLevel, grantedNames, status, accessPrivileges) => {
      setAndroidGrants(apiLevel, grantedNames);
      setResponse({ status, accessPrivileges });

      expect(await getMediaPermission()).toMatchObject({ access: 'full', canReadOriginals: false });
    },
  );

  it('has limited access to selected photos', async () => {
    setAndroidGrants(34, ['ACCESS_MEDIA_LOCATION']);
    setResponse({ status: 'granted', accessPrivileges: 'limited' });

    expect(await getMediaPermission()).toMatchObject({ access: 'limited' });
  });

  it('treats a mixed response that allows no further prompt as denied', async () => {
    setAndroidGrants(33, ['ACCESS_MEDIA_LOCATION']);
    setResponse({ status: 'undetermined', canAskAgain: false });

    expect(await getMediaPermission()).toMatchObject({ access: 'denied', canAskAgain: false });
  });
});
