import { type ByteReader, createRemoteReader, openFileReader } from './byte-reader';
import { exportAsset } from './export-asset';
import { TemporaryFiles } from './temporary-files';
import type { ContentOptions, ViewerItem } from './viewer-item';
import type { ApiClient } from '../../api/client';
import { NetworkError } from '../../api/errors';
import type { Adapters } from '../../interfaces/adapters';
import type { MediaSource } from '../../interfaces/media-views';
import type { DownloadCache } from '../downloads/download-cache';
import { ContentError } from '../files/content-error';

/** A larger cloud file is read by range. A smaller one is downloaded, so that it opens offline. */
const MAX_DOWNLOAD_BYTES = 5_000_000;

interface ContentDependencies {
  adapters: Pick<Adapters, 'crypto' | 'fileSystem' | 'mediaLibrary'>;
  api: ApiClient;
  downloads: Pick<DownloadCache, 'fetchFile' | 'fetchPreview' | 'findFile'>;
}

/** Turns a viewer item into what a view can show. A result is valid until its signal aborts. */
export class ContentLoader {
  readonly temporaryFiles: TemporaryFiles;

  constructor(private readonly dependencies: ContentDependencies) {
    const { fileSystem, crypto } = dependencies.adapters;
    this.temporaryFiles = new TemporaryFiles(fileSystem, crypto);
  }

  getThumbnailSource(item: ViewerItem): MediaSource | null {
    const { adapters, api } = this.dependencies;
    switch (item.source) {
      case 'library':
        return { uri: adapters.mediaLibrary.getDisplayUri(item.id) };
      case 'temporary':
        return item.thumbnailUri ? { uri: item.thumbnailUri } : null;
      case 'cloud':
        if (item.file.thumbnailState !== 'ready') return null;
        return {
          ...api.getRemoteSource(`/files/${item.id}/thumbnail?version=${item.file.version}`),
          // Access to another owner's file can end, and the disk cache cannot evict single images.
          isCacheable: item.file.role === 'owner',
        };
    }
  }

  /** Returns a URI on this phone, downloading or extracting the item first if necessary. */
  async loadLocalUri(item: ViewerItem, options: ContentOptions): Promise<string> {
    switch (item.source) {
      case 'library':
        return this.dependencies.adapters.mediaLibrary.getDisplayUri(item.id);
      case 'temporary':
        return this.temporaryFiles.createFile({ ...item, ...options }, (destinationUri) =>
          item.writeContent(destinationUri, options),
        );
      case 'cloud':
        return this.dependencies.downloads.fetchFile(item.file, options);
    }
  }

  /** Returns a file, under the item's own name, that can be handed to another app. */
  exportFile(item: ViewerItem, options: ContentOptions): Promise<string> {
    if (item.source !== 'library') return this.loadLocalUri(item, options);
    const { mediaLibrary } = this.dependencies.adapters;
    return exportAsset(mediaLibrary, this.temporaryFiles, item.id, options.signal);
  }

  /** A cloud file that is not on the phone is streamed by the player. */
  async loadPlayerSource(item: ViewerItem, options: ContentOptions): Promise<MediaSource> {
    if (await this.isOnlyInCloud(item)) {
      return this.dependencies.api.getRemoteSource(`/files/${item.id}/content`);
    }
    return { uri: await this.loadLocalUri(item, options) };
  }

  /** A player reports a failed request like an unknown codec. Reading one byte tells them apart. */
  async throwPlaybackError(item: ViewerItem, { signal }: ContentOptions): Promise<never> {
    if (await this.isOnlyInCloud(item)) {
      await this.createRemoteReader(item).readBytes({ offset: 0, length: 1 }, signal);
    }
    throw new ContentError('unplayable_media');
  }

  async openReader(item: ViewerItem, options: ContentOptions): Promise<ByteReader> {
    if (item.sizeBytes > MAX_DOWNLOAD_BYTES && (await this.isOnlyInCloud(item))) {
      return this.createRemoteReader(item);
    }
    const fileUri = await this.loadLocalUri(item, options);
    return openFileReader(this.dependencies.adapters.fileSystem, fileUri);
  }

  /** Returns the server's JPEG of an image, or its PDF of an office document. */
  async loadPreviewUri(item: ViewerItem, { signal }: ContentOptions): Promise<string> {
    if (item.source !== 'cloud') throw new ContentError('unsupported_type');
    try {
      return await this.dependencies.downloads.fetchPreview(item.file, { signal });
    } catch (error) {
      if (!(error instanceof NetworkError) || (await this.isOnlyInCloud(item))) throw error;
      throw new ContentError('preview_needs_connection');
    }
  }

  async openPreviewReader(item: ViewerItem, options: ContentOptions): Promise<ByteReader> {
    const previewUri = await this.loadPreviewUri(item, options);
    return openFileReader(this.dependencies.adapters.fileSystem, previewUri);
  }

  private async isOnlyInCloud(item: ViewerItem): Promise<boolean> {
    return item.source === 'cloud' && !(await this.dependencies.downloads.findFile(item.file));
  }

  private createRemoteReader(file: ViewerItem): ByteReader {
    const { api, adapters } = this.dependencies;
    const createTemporaryUri = () => this.temporaryFiles.createUri();
    return createRemoteReader({ api, fileSystem: adapters.fileSystem, file, createTemporaryUri });
  }
}
