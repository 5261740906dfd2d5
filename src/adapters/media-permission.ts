import {
  getPermissionsAsync,
  type GranularPermission,
  type PermissionResponse,
  requestPermissionsAsync,
} from 'expo-media-library';
import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import { getReadPermission } from './android-permissions';
import type { MediaPermission } from '../interfaces/media-library';

const IS_WRITE_ONLY = false;
const MEDIA_TYPES: GranularPermission[] = ['photo', 'video'];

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
    hasAndroidPermissions([getReadPermission('IMAGES'), getReadPermission('VIDEO')]),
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

async function hasAndroidPermissions(permissions: Permission[]): Promise<boolean> {
  const grants = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
  return grants.every(Boolean);
}
