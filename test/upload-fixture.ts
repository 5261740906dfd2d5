import { createPatternSource, hashSource } from './fakes/byte-source';
import { createFakeAdapters } from './fakes/create-fake-adapters';
import { createTestApi } from './test-api';
import { createInMemoryServer } from '../dev/in-memory-server/server';
import { generateUuid } from '../src/lib/uuid';
import { createMediaSource } from '../src/services/uploads/upload-source';
import { createUploader } from '../src/services/uploads/uploader';

export const EMAIL = 'ada@example.com';

/** An uploader on a fake phone that is signed in to an in-memory server. */
export function createUploadFixture(uploaderOptions = {}) {
  const server = createInMemoryServer();
  const { token } = server.signIn(EMAIL);
  return { server, ...createUploadClient({ ...server, token }, uploaderOptions) };
}

export function createUploadClient({ baseUrl, fetch, token }, uploaderOptions = {}) {
  const adapters = createFakeAdapters({ fetch });
  const { crypto, fileSystem, httpClient, mediaLibrary } = adapters;
  const api = createTestApi({ baseUrl, httpClient, token });
  const relaunchUploader = () =>
    createUploader({ api, fileSystem, retryDelaysMs: [0, 0, 0], ...uploaderOptions });

  async function createUploadRequest({ sizeBytes = 2_000, sha256 = null, ...assetOptions } = {}) {
    const id = generateUuid(crypto);
    const content = createPatternSource(id, sizeBytes);
    const asset = mediaLibrary.addAsset({ content, ...assetOptions });
    return {
      metadata: {
        id,
        name: 'IMG_0001.JPG',
        sizeBytes,
        sha256: sha256 ?? (await hashSource(content)).sha256,
      },
      source: createMediaSource(mediaLibrary, asset.resources[0].id),
      signal: new AbortController().signal,
    };
  }

  return { ...adapters, api, uploader: relaunchUploader(), relaunchUploader, createUploadRequest };
}
