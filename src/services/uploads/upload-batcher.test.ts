import { MAX_CONCURRENT_TRANSFERS } from './upload-api';
import { pollUntil } from '../../../dev/poll-until';
import { holdRequests } from '../../../test/request-spies';
import { createUploadFixture, EMAIL } from '../../../test/upload-fixture';

const SINGLE_UPLOAD = /direct$/;
const BATCH_UPLOAD = /batch$/;

/** Starts `requests` while every connection is busy, and then frees the connections. */
async function uploadAfterWaiting({ uploader, httpClient, createUploadRequest }, requests) {
  const { releaseRequests } = holdRequests(httpClient, SINGLE_UPLOAD);
  for (let count = 1; count <= MAX_CONCURRENT_TRANSFERS; count++) {
    void uploader.uploadFile(await createUploadRequest());
    await pollUntil('a busy connection', () => httpClient.countRequests(SINGLE_UPLOAD) === count);
  }
  const outcomes = requests.map(uploader.uploadFile);
  releaseRequests();
  return Promise.all(outcomes);
}

async function createBatchFixture(fileOptions = [{}, {}, {}]) {
  const fixture = createUploadFixture();
  const requests = await Promise.all(fileOptions.map(fixture.createUploadRequest));
  const uploadAll = async () =>
    (await uploadAfterWaiting(fixture, requests)).map(({ status, reason }) => reason ?? status);
  return { ...fixture, requests, uploadAll };
}

it('sends the small files that waited for a connection in one request', async () => {
  const { httpClient, uploadAll } = await createBatchFixture([
    { sizeBytes: 10 },
    { sizeBytes: 0 },
    { sizeBytes: 3_000 },
  ]);

  expect(await uploadAll()).toEqual(['verified', 'verified', 'verified']);
  expect(httpClient.requestLines.slice(MAX_CONCURRENT_TRANSFERS)).toEqual([
    'POST /uploads/direct/batch',
  ]);
});

it('sends photos of 3 MB in pairs until the link has proved fast', async () => {
  const { httpClient, uploadAll } = await createBatchFixture(Array(4).fill({ sizeBytes: 3e6 }));

  expect(await uploadAll()).toEqual(Array(4).fill('verified'));
  expect(httpClient.requestLines.slice(MAX_CONCURRENT_TRANSFERS)).toEqual(
    Array(2).fill('POST /uploads/direct/batch'),
  );
});

it('fails only the file that the server refuses', async () => {
  const { uploadAll } = await createBatchFixture([{}, { sha256: '0'.repeat(64) }, {}]);

  expect(await uploadAll()).toEqual(['verified', 'hash_mismatch', 'verified']);
});

it('fails only the file that cannot be read', async () => {
  const { requests, uploadAll } = await createBatchFixture();
  requests[1].source = { copyRanges: () => Promise.reject(new Error('Read failed')) };

  expect(await uploadAll()).toEqual(['verified', 'source_unreadable', 'verified']);
});

it('stages a batch without a second copy of its files', async () => {
  const { fileSystem, uploadAll } = await createBatchFixture(Array(2).fill({ sizeBytes: 3e6 }));

  await uploadAll();

  expect(fileSystem.peakUsedBytes).toBeLessThan(7e6);
});

it('pauses only the file that is aborted during a batch', async () => {
  const { httpClient, requests, uploadAll } = await createBatchFixture();
  const controller = new AbortController();
  requests[1].signal = controller.signal;
  void holdRequests(httpClient, BATCH_UPLOAD).firstRequest.then(() => controller.abort());

  expect(await uploadAll()).toEqual(['verified', 'aborted', 'verified']);
});

it('stores each file once when the reply to a batch is lost', async () => {
  const { server, httpClient, uploadAll } = await createBatchFixture();
  httpClient.interceptRequests(BATCH_UPLOAD, async (request, forward) => {
    await forward(request);
    throw new TypeError('Network request failed');
  });

  expect(await uploadAll()).toEqual(['verified', 'verified', 'verified']);
  expect(server.listFiles(EMAIL)).toHaveLength(MAX_CONCURRENT_TRANSFERS + 3);
});

it('sends a batch for each destination folder', async () => {
  const { server, httpClient, requests, uploadAll } = await createBatchFixture([{}, {}, {}, {}]);
  const folder = server.addFolder(EMAIL, { name: 'Folder' });
  requests[0].metadata.parentId = folder.id;
  requests[2].metadata.parentId = folder.id;

  await uploadAll();

  expect(httpClient.countRequests(BATCH_UPLOAD)).toBe(2);
});
