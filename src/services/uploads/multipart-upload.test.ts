import { PART_SIZE_BYTES } from './parts';
import { dropRequest, respondWithError, stallRequest } from '../../../test/fakes/request-handlers';
import { createUploadFixture } from '../../../test/upload-fixture';

it('sends 14 more parts after a kill at part 10 of 24', async () => {
  const { uploader, relaunchUploader, httpClient, createUploadRequest } = createUploadFixture();
  const request = await createUploadRequest({ sizeBytes: 200_000_000 });
  const controller = new AbortController();
  const stopStalling = httpClient.interceptRequests(/parts\/(1[1-9]|2\d)$/, stallRequest);
  await uploader.uploadFile({
    ...request,
    signal: controller.signal,
    onPartUploaded(acknowledgedBytes) {
      if (acknowledgedBytes === 10 * PART_SIZE_BYTES) controller.abort();
    },
  });
  stopStalling();
  httpClient.requestLines = [];

  const outcome = await relaunchUploader().uploadFile(request);

  expect(outcome.status).toBe('verified');
  expect(httpClient.countRequests(/^PUT/)).toBe(14);
});

it('starts the progress of a resumed upload at the bytes that the server has', async () => {
  const { uploader, httpClient, createUploadRequest } = createUploadFixture({ retryDelaysMs: [] });
  const request = await createUploadRequest({ sizeBytes: PART_SIZE_BYTES + 1 });
  httpClient.interceptRequests(/complete$/, dropRequest, 1);
  await uploader.uploadFile(request);
  const onProgress = jest.fn();

  await uploader.uploadFile({ ...request, onProgress });

  expect(onProgress.mock.calls).toEqual([[PART_SIZE_BYTES + 1]]);
});

it('restarts an upload that expired', async () => {
  const { uploader, server, httpClient, createUploadRequest } = createUploadFixture();
  const request = await createUploadRequest({ sizeBytes: PART_SIZE_BYTES + 1 });
  const expireBeforeForwarding = (completeRequest, forward) => {
    server.expireUploads();
    return forward(completeRequest);
  };
  httpClient.interceptRequests(/complete$/, expireBeforeForwarding, 1);

  const outcome = await uploader.uploadFile(request);

  expect(outcome.status).toBe('verified');
  expect(httpClient.countRequests(/parts\/1$/)).toBe(2);
});

it('fails an upload that expires a second time', async () => {
  const { uploader, httpClient, createUploadRequest } = createUploadFixture();
  const request = await createUploadRequest({ sizeBytes: PART_SIZE_BYTES + 1 });
  httpClient.interceptRequests(/^PUT/, respondWithError(410, 'upload_expired'));

  const outcome = await uploader.uploadFile(request);

  expect(outcome).toMatchObject({ status: 'failed', error: { code: 'upload_expired' } });
  expect(httpClient.countRequests(/^POST \/uploads$/)).toBe(2);
});

it('starts no part after an abort', async () => {
  const { uploader, httpClient, createUploadRequest } = createUploadFixture();
  const request = await createUploadRequest({ sizeBytes: 6 * PART_SIZE_BYTES });
  const controller = new AbortController();
  httpClient.interceptRequests(/parts\/4$/, (partRequest, forward) => {
    controller.abort();
    return forward(partRequest);
  });

  const outcome = await uploader.uploadFile({ ...request, signal: controller.signal });

  expect(outcome).toEqual({ status: 'paused', reason: 'aborted' });
  expect(httpClient.countRequests(/^PUT/)).toBe(4);
});
