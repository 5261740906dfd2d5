import {
  getPermissionsAsync,
  type GranularPermission,
  type PermissionResponse,
  requestPermissionsAsync,
} from 'expo-media-library';
import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import type { MediaPermission } from '../interfaces/media-library';

const IS_WRITE_ONLY = false;
const MEDIA_TYPES: GranularPermission[] = ['photo', 'video'];
const ANDROID_13_API_LEVEL = 33;

export async function getMediaPermission(): Promise<MediaPermission> {
  return toMediaPermission(await getPermissionsAsync(IS_WRITE_ONLY, MEDIA_TYPES));
}

export async function requestMediaPermission(): Promise<MediaPermission> {
  return toMediaPermission(await requestPermissionsAsync(IS_WRITE_ONLY, MEDIA_TYPES));
}

async function toMediaPermission(response: PermissionResponse): Promise<MediaPermission> {
  const { canAskAgain } = response;
  if (Platform.OS !== 'android') {
    return { access: toAccess(response), canAskAgain, canReadOriginals: true };
  }
  // `response` merges ACCESS_MEDIA_LOCATION with the read permissions, so full access without
  // location access looks undetermined or limited.
  const [hasFullAccess, canReadOriginals] = await Promise.all([
    hasAndroidPermissions(getAndroidReadPermissions(Platform.Version)),
    hasAndroidPermissions(['android.permission.ACCESS_MEDIA_LOCATION']),
  ]);
  return { access: hasFullAccess ? 'full' : toAccess(response), canAskAgain, canReadOriginals };
}

function toAccess(response: PermissionResponse): MediaPermission['access'] {
  const { status, accessPrivileges, canAskAgain } = response;
  if (accessPrivileges === 'all') return 'full';
  if (accessPrivileges === 'limited') return 'limited';
  return status === 'undetermined' && canAskAgain ? 'undetermined' : 'denied';
}

function getAndroidReadPermissions(apiLevel: number): Permission[] {
  return apiLevel >= ANDROID_13_API_LEVEL
    ? ['android.permission.READ_MEDIA_IMAGES', 'android.permission.READ_MEDIA_VIDEO']
    : ['android.permission.READ_EXTERNAL_STORAGE'];
}

async function hasAndroidPermissions(permissions: Permission[]): Promise<boolean> {
  const grants = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
  return grants.every(Boolean);
}
