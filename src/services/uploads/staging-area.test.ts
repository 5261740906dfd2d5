import { PART_SIZE_BYTES } from './parts';
import { STAGING_CAPACITY_BYTES, StagingArea } from './staging-area';
import { createByteSource } from '../../../test/fakes/byte-source';
import { FakeFileSystem } from '../../../test/fakes/fake-file-system';
import { dropRequest } from '../../../test/fakes/request-handlers';
import { createUploadFixture } from '../../../test/upload-fixture';

describe('disk space', () => {
  it('uploads a 2 GB video from a phone with 100 MB free', async () => {
    const { uploader, fileSystem, httpClient, createUploadRequest } = createUploadFixture();
    const sha256 = 'a'.repeat(64);
    const request = await createUploadRequest({ sizeBytes: 2_000_000_000, sha256 });
    fileSystem.setFreeBytes(100_000_000);
    // The in-memory server would hold all 2 GB, so the parts are only measured.
    let sentBytes = 0;
    httpClient.uploadFile = async ({ fileUri }) => {
      sentBytes += fileSystem.getContent(fileUri).sizeBytes;
      return { status: 204, body: '' };
    };
    httpClient.interceptRequests(/complete$/, async () => Response.json({ sha256 }));

    const outcome = await uploader.uploadFile(request);

    expect(outcome.status).toBe('verified');
    expect(sentBytes).toBe(2_000_000_000);
  });

  it('shares one staging capacity among all uploads', async () => {
    const { uploader, fileSystem, createUploadRequest } = createUploadFixture();
    const sizeBytes = 3 * PART_SIZE_BYTES;
    const requests = await Promise.all([1, 2, 3].map(() => createUploadRequest({ sizeBytes })));

    const outcomes = await Promise.all(requests.map((request) => uploader.uploadFile(request)));

    expect(outcomes.map((outcome) => outcome.status)).toEqual(['verified', 'verified', 'verified']);
    expect(fileSystem.peakUsedBytes).toBeLessThanOrEqual(STAGING_CAPACITY_BYTES);
  });

  it.each([
    { partCount: 24, freeBytes: 30e9, expected: 4 },
    { partCount: 1_280, freeBytes: 30e9, expected: 40 },
    { partCount: 1_280, freeBytes: 100e6, expected: 4 },
  ])(
    'stages $expected of $partCount parts at a time with $freeBytes bytes free',
    async ({ partCount, freeBytes, expected }) => {
      const fileSystem = new FakeFileSystem();
      fileSystem.setFreeBytes(freeBytes);

      const batchSize = await new StagingArea(fileSystem).chooseBatchSize(
        partCount,
        PART_SIZE_BYTES,
      );

      expect(batchSize).toBe(expected);
    },
  );

  it('reports a phone with no space to stage the file', async () => {
    const { uploader, fileSystem, createUploadRequest } = createUploadFixture();
    fileSystem.setFreeBytes(1_999);

    const outcome = await uploader.uploadFile(await createUploadRequest({ sizeBytes: 2_000 }));

    expect(outcome).toMatchObject({ status: 'failed', reason: 'device_storage_full' });
  });
});

it.each(['unreadable', 'hanging'])('fails when the source is %s', async (readBehavior) => {
  const { uploader, createUploadRequest } = createUploadFixture({ readTimeoutMs: 1 });

  const outcome = await uploader.uploadFile(await createUploadRequest({ readBehavior }));

  expect(outcome).toMatchObject({ status: 'failed', reason: 'source_unreadable' });
});

describe('cleanup', () => {
  it('deletes the staged parts of an interrupted upload', async () => {
    const { uploader, fileSystem, httpClient, createUploadRequest } = createUploadFixture();
    httpClient.interceptRequests(/parts\/2$/, dropRequest);

    await uploader.uploadFile(await createUploadRequest({ sizeBytes: PART_SIZE_BYTES + 1 }));

    expect(fileSystem.listFileUris()).toEqual([]);
  });

  it('sweeps the files that a killed process left', async () => {
    const { uploader, fileSystem } = createUploadFixture();
    fileSystem.writeFile('file:///cache/upload-staging/1-1/1.part', createByteSource('orphan'));

    await uploader.sweepStagingArea();

    expect(fileSystem.listFileUris()).toEqual([]);
  });

  it('keeps the files of a running upload during a sweep', async () => {
    const { uploader, fileSystem, httpClient, createUploadRequest } = createUploadFixture();
    let stagedFileUris = [];
    httpClient.interceptRequests(/direct$/, async (request, forward) => {
      await uploader.sweepStagingArea();
      stagedFileUris = fileSystem.listFileUris();
      return forward(request);
    });

    await uploader.uploadFile(await createUploadRequest());

    expect(stagedFileUris).toHaveLength(1);
  });
});
