import { type Permission, Platform } from 'react-native';

const ANDROID_13_API_LEVEL = 33;

/** Before Android 13, one permission covers every media type. */
export function getReadPermission(mediaType: 'AUDIO' | 'IMAGES' | 'VIDEO'): Permission {
  return Number(Platform.Version) >= ANDROID_13_API_LEVEL
    ? `android.permission.READ_MEDIA_${mediaType}`
    : 'android.permission.READ_EXTERNAL_STORAGE';
}
