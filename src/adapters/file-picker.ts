import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';

import { DirectoryTree } from '../../modules/directory-tree/directory-tree';
import type { FilePicker, PickedDirectory, PickedFile } from '../interfaces/file-picker';

/** `pickDirectoryAsync` reports a cancellation as an error: iOS's code, then Android's. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

export function createFilePicker(): FilePicker {
  return {
    pickMedia: Platform.OS === 'android' ? pickAndroidMedia : pickIosMedia,
    pickDocuments: ({ mimeType = '*/*', isMultiple }) => pickDocuments([mimeType], isMultiple),
    pickDirectoryTree,
  };
}

/** With any other quality or representation mode, the library re-encodes the image. */
async function pickIosMedia(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'livePhotos', 'videos'],
    allowsMultipleSelection: true,
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).flatMap((asset) =>
    asset.pairedVideoAsset
      ? [toPickedFile(asset), { ...toPickedFile(asset.pairedVideoAsset), stillUri: asset.uri }]
      : [toPickedFile(asset)],
  );
}

function toPickedFile({ uri, fileName, fileSize, mimeType }: ImagePickerAsset): PickedFile {
  return {
    uri,
    name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    sizeBytes: fileSize ?? 0,
    mimeType: mimeType ?? null,
    isTemporary: true,
  };
}

/**
 * Android's photo picker strips the location and replaces the name. The document picker keeps the
 * name, and keeps the location for an app that holds ACCESS_MEDIA_LOCATION.
 */
async function pickAndroidMedia(): Promise<PickedFile[]> {
  await PermissionsAndroid.request('android.permission.ACCESS_MEDIA_LOCATION');
  return pickDocuments(['image/*', 'video/*'], true);
}

async function pickDocuments(mimeTypes: string[], multiple: boolean): Promise<PickedFile[]> {
  // The library copies on the main thread: a clone on iOS, but every byte on Android.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const { assets } = await getDocumentAsync({ type: mimeTypes, multiple, copyToCacheDirectory });
  return (assets ?? []).map(({ uri, name, size, mimeType }) => ({
    uri,
    name,
    sizeBytes: size ?? 0,
    mimeType: mimeType ?? null,
    isTemporary: copyToCacheDirectory,
  }));
}

async function pickDirectoryTree(): Promise<PickedDirectory[]> {
  try {
    const { uri } = await Directory.pickDirectoryAsync();
    const directories = await DirectoryTree.listDirectories(uri);
    return directories.map(({ pathSegments, files }) => ({
      pathSegments,
      files: files.map((file) => ({ ...file, mimeType: null, isTemporary: false })),
    }));
  } catch (error) {
    const isCancellation =
      error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code);
    if (isCancellation) return [];
    throw error;
  }
}
