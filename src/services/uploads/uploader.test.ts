import { MAX_BATCHED_FILE_BYTES } from './batch-limits';
import { PART_SIZE_BYTES } from './parts';
import { createFileSource } from './upload-source';
import { createPatternSource } from '../../../test/fakes/byte-source';
import { dropRequest } from '../../../test/fakes/request-handlers';
import { createUploadFixture, EMAIL } from '../../../test/upload-fixture';
import { unwrapResponse } from '../../api/client';

describe('sending', () => {
  it.each([0, 1, PART_SIZE_BYTES])('sends a file of %i bytes in one request', async (sizeBytes) => {
    const { uploader, httpClient, createUploadRequest } = createUploadFixture();

    const outcome = await uploader.uploadFile(await createUploadRequest({ sizeBytes }));

    expect(outcome).toMatchObject({ status: 'verified', result: { file: { sizeBytes } } });
    expect(httpClient.requestLines).toEqual(['POST /uploads/direct']);
  });

  it('sends a larger file in parts', async () => {
    const { uploader, httpClient, createUploadRequest } = createUploadFixture();
    const request = await createUploadRequest({ sizeBytes: PART_SIZE_BYTES + 1 });

    const outcome = await uploader.uploadFile(request);

    expect(outcome.status).toBe('verified');
    expect(httpClient.countRequests(/^PUT/)).toBe(2);
  });

  it('uploads a local file and leaves it in place', async () => {
    const { uploader, fileSystem, createUploadRequest } = createUploadFixture();
    const fileUri = 'file:///documents/archive.zip';
    fileSystem.writeFile(fileUri, createPatternSource('archive', PART_SIZE_BYTES + 1));
    const { metadata, signal } = await createUploadRequest();

    const outcome = await uploader.uploadFile({
      metadata: { ...metadata, ...(await fileSystem.hashFile(fileUri)) },
      source: createFileSource(fileSystem, fileUri),
      signal,
    });

    expect(outcome.status).toBe('verified');
    expect(fileSystem.listFileUris()).toEqual([fileUri]);
  });

  it('shares 4 connections among all uploads', async () => {
    const { uploader, httpClient, createUploadRequest } = createUploadFixture();
    const requests = await Promise.all(
      Array.from({ length: 10 }, () =>
        createUploadRequest({ sizeBytes: MAX_BATCHED_FILE_BYTES + 1 }),
      ),
    );
    let activeCount = 0;
    let peakCount = 0;
    httpClient.interceptRequests(/direct/, (request, forward) => {
      peakCount = Math.max(peakCount, ++activeCount);
      return forward(request).finally(() => activeCount--);
    });

    await Promise.all(requests.map((request) => uploader.uploadFile(request)));

    expect(peakCount).toBe(4);
  });

  it.each([2_000, MAX_BATCHED_FILE_BYTES + 1])(
    'sends a %i-byte file ahead of waiting files of low priority',
    async (sizeBytes) => {
      const { uploader, createUploadRequest } = createUploadFixture();
      const [userRequest, ...backupRequests] = await Promise.all(
        Array.from({ length: 100 }, () => createUploadRequest({ sizeBytes })),
      );
      const startedIds = new Set();
      const startUpload = (request, priority) =>
        uploader.uploadFile({
          ...request,
          priority,
          onProgress: () => startedIds.add(request.metadata.id),
        });

      await Promise.all([
        ...backupRequests.map((request) => startUpload(request, 'low')),
        startUpload(userRequest, 'normal'),
      ]);

      expect([...startedIds].indexOf(userRequest.metadata.id)).toBeLessThan(
        backupRequests.length / 2,
      );
    },
  );

  it('releases the reserved quota of a canceled upload', async () => {
    const { uploader, api, httpClient, createUploadRequest } = createUploadFixture();
    const request = await createUploadRequest({ sizeBytes: PART_SIZE_BYTES + 1 });
    httpClient.interceptRequests(/parts\/2$/, dropRequest);
    await uploader.uploadFile(request);

    await uploader.cancelUpload(request.metadata.id);

    expect(await unwrapResponse(api.GET('/plan'))).toMatchObject({ reservedBytes: 0 });
  });
});

describe('progress', () => {
  it('reports the acknowledged total after each part', async () => {
    const { uploader, createUploadRequest } = createUploadFixture();
    const request = await createUploadRequest({ sizeBytes: 2 * PART_SIZE_BYTES });
    const onPartUploaded = jest.fn();

    await uploader.uploadFile({ ...request, onPartUploaded });

    expect(onPartUploaded.mock.calls).toEqual([[PART_SIZE_BYTES], [2 * PART_SIZE_BYTES]]);
  });

  it.each([2_000, PART_SIZE_BYTES + 1])('ends at the size of a %i-byte file', async (sizeBytes) => {
    const { uploader, createUploadRequest } = createUploadFixture();
    const onProgress = jest.fn();

    await uploader.uploadFile({ ...(await createUploadRequest({ sizeBytes })), onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(sizeBytes);
  });
});

describe('verification', () => {
  it('asks again while the server is hashing', async () => {
    const { uploader, httpClient, createUploadRequest } = createUploadFixture();
    const request = await createUploadRequest({ sizeBytes: PART_SIZE_BYTES + 1 });
    httpClient.interceptRequests(/complete$/, async () => new Response(null, { status: 202 }), 2);

    const outcome = await uploader.uploadFile(request);

    expect(outcome.status).toBe('verified');
    expect(httpClient.countRequests(/complete$/)).toBe(3);
  });

  it.each([2_000, PART_SIZE_BYTES + 1])(
    'stores nothing when a %i-byte file differs from its hash',
    async (sizeBytes) => {
      const { uploader, server, createUploadRequest } = createUploadFixture();
      const request = await createUploadRequest({ sizeBytes });
      request.metadata.sha256 = '0'.repeat(64);

      const outcome = await uploader.uploadFile(request);

      expect(outcome).toMatchObject({ status: 'failed', reason: 'hash_mismatch' });
      expect(server.listFiles(EMAIL)).toEqual([]);
    },
  );

  it('does not verify a successful response that carries another hash', async () => {
    const { uploader, httpClient, createUploadRequest } = createUploadFixture();
    httpClient.interceptRequests(/direct$/, async () => Response.json({ sha256: '0'.repeat(64) }));

    const outcome = await uploader.uploadFile(await createUploadRequest());

    expect(outcome).toMatchObject({ status: 'failed', reason: 'hash_mismatch' });
  });
});
