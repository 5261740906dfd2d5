import type { ByteSource } from './byte-source';
import { CAMERA_ROLL_ALBUM_ID } from './fake-asset';
import type { FakeFileSystem } from './fake-file-system';
import type { FakeMediaLibrary } from './fake-media-library';
import type { Device } from '../../src/interfaces/device';
import type { MediaWriter, NewAsset } from '../../src/interfaces/media-writer';

export class FakeMediaWriter implements MediaWriter {
  /** Android never accepts several resources, and PhotoKit refuses a set that it finds invalid. */
  acceptsSeveralResources: boolean;
  /** The preview sets it, so that a saved photo has a picture. */
  createDisplayUri?: (content: ByteSource) => Promise<string>;

  constructor(
    private readonly platform: Device['platform'],
    private readonly mediaLibrary: FakeMediaLibrary,
    private readonly fileSystem: FakeFileSystem,
  ) {
    this.acceptsSeveralResources = platform === 'ios';
  }

  async createAsset({ resources, albumNames, ...metadata }: NewAsset): Promise<string> {
    const files = resources.map(({ fileUri, ...resource }) => ({
      ...resource,
      content: this.fileSystem.getContent(fileUri),
    }));
    const original = files.find(({ role }) => role === 'original');
    if (!original || (files.length > 1 && !this.acceptsSeveralResources)) {
      throw new Error(`Unsupported resource roles: ${files.map(({ role }) => role).join(', ')}`);
    }
    const displayUri =
      metadata.mediaType === 'photo' && (await this.createDisplayUri?.(original.content));
    return this.mediaLibrary.addAsset({
      ...metadata,
      ...(displayUri && { displayUri }),
      fileName: original.fileName,
      content: original.content,
      extraResources: files.filter((file) => file !== original),
      albumIds:
        this.platform === 'ios'
          ? [CAMERA_ROLL_ALBUM_ID, ...albumNames]
          : [albumNames[0] ?? CAMERA_ROLL_ALBUM_ID],
    }).id;
  }
}
