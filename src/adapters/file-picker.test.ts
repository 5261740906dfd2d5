import { Directory } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createFilePicker } from './file-picker';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

it('returns the still image and the video of a Live Photo', async () => {
  const video = { uri: 'file:///1.mov', fileName: 'IMG.MOV' };
  launchImageLibraryAsync.mockImplementation(async ({ mediaTypes }) => {
    const pairedVideoAsset = mediaTypes.includes('livePhotos') ? video : null;
    return { assets: [{ uri: 'file:///1.heic', fileName: 'IMG.HEIC', pairedVideoAsset }] };
  });

  expect(await createFilePicker().pickMedia()).toMatchObject([
    { name: 'IMG.HEIC' },
    { name: 'IMG.MOV', stillUri: 'file:///1.heic' },
  ]);
});

it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'treats %s from the folder picker as a cancellation',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(code), { code }));

    expect(await createFilePicker().pickDirectoryTree()).toEqual([]);
  },
);
