import { PART_SIZE_BYTES } from './parts';
import { dropResponse, respondWithError } from '../../../test/fakes/request-handlers';
import { createUploadFixture, EMAIL } from '../../../test/upload-fixture';
import { unwrapResponse } from '../../api/client';

const TWO_PART_SIZE_BYTES = PART_SIZE_BYTES + 1;

describe('recovery', () => {
  it.each([
    [/^POST \/uploads\/direct$/, 2_000],
    [/^POST \/uploads$/, TWO_PART_SIZE_BYTES],
    [/^GET \/uploads/, TWO_PART_SIZE_BYTES],
    [/^PUT \/uploads/, TWO_PART_SIZE_BYTES],
    [/complete$/, TWO_PART_SIZE_BYTES],
  ])('leaves one file, charged once, after a lost reply to %s', async (pattern, sizeBytes) => {
    const { uploader, api, server, httpClient, createUploadRequest } = createUploadFixture();
    httpClient.interceptRequests(pattern, dropResponse, 1);

    const outcome = await uploader.uploadFile(await createUploadRequest({ sizeBytes }));

    expect(outcome.status).toBe('verified');
    expect(server.listFiles(EMAIL)).toHaveLength(1);
    expect(await unwrapResponse(api.GET('/plan'))).toMatchObject({
      usedBytes: sizeBytes,
      reservedBytes: 0,
    });
  });

  it('verifies a file whose part succeeds on the third retry', async () => {
    const { uploader, httpClient, createUploadRequest } = createUploadFixture();
    const request = await createUploadRequest({ sizeBytes: TWO_PART_SIZE_BYTES });
    httpClient.interceptRequests(/parts\/2$/, respondWithError(500, 'internal_error'), 3);

    expect(await uploader.uploadFile(request)).toMatchObject({ status: 'verified' });
  });
});

describe('pauses', () => {
  it('pauses when the network is lost', async () => {
    const { uploader, networkMonitor, createUploadRequest } = createUploadFixture();
    const request = await createUploadRequest({ sizeBytes: TWO_PART_SIZE_BYTES });
    const onPartUploaded = () => networkMonitor.setConnectionType('offline');

    const outcome = await uploader.uploadFile({ ...request, onPartUploaded });

    expect(outcome).toEqual({ status: 'paused', reason: 'unreachable' });
  });

  it('pauses when the server times out waiting for the body', async () => {
    const { uploader, httpClient, createUploadRequest } = createUploadFixture();
    httpClient.interceptRequests(/direct$/, respondWithError(408, 'request_timeout'));

    const outcome = await uploader.uploadFile(await createUploadRequest());

    expect(outcome).toEqual({ status: 'paused', reason: 'unreachable' });
  });

  it('pauses when the file exceeds the quota', async () => {
    const { uploader, server, createUploadRequest } = createUploadFixture();
    server.setQuota(EMAIL, 1_999);

    const outcome = await uploader.uploadFile(await createUploadRequest({ sizeBytes: 2_000 }));

    expect(outcome).toEqual({ status: 'paused', reason: 'quota' });
  });

  it.each([
    [503, 'service_unavailable'],
    [507, 'server_storage_full'],
  ])('pauses during a %i %s outage', async (status, code) => {
    const { uploader, httpClient, createUploadRequest } = createUploadFixture();
    httpClient.interceptRequests(/uploads/, respondWithError(status, code));

    const outcome = await uploader.uploadFile(await createUploadRequest());

    expect(outcome).toEqual({ status: 'paused', reason: 'unreachable' });
  });

  it('pauses when the session is revoked', async () => {
    const { uploader, server, createUploadRequest } = createUploadFixture();
    server.revokeSessions();

    const outcome = await uploader.uploadFile(await createUploadRequest());

    expect(outcome).toEqual({ status: 'paused', reason: 'unauthorized' });
  });
});

describe('failures', () => {
  it('fails after retrying a part 3 times', async () => {
    const { uploader, httpClient, createUploadRequest } = createUploadFixture();
    const request = await createUploadRequest({ sizeBytes: TWO_PART_SIZE_BYTES });
    httpClient.interceptRequests(/parts\/2$/, respondWithError(500, 'internal_error'));

    const outcome = await uploader.uploadFile(request);

    expect(outcome).toMatchObject({ status: 'failed', reason: 'server_error' });
    expect(httpClient.countRequests(/parts\/2$/)).toBe(4);
  });

  it.each([
    [404, 'not_found'],
    [413, 'file_too_large'],
  ])('fails with the code of a %i %s refusal', async (status, code) => {
    const { uploader, httpClient, createUploadRequest } = createUploadFixture();
    httpClient.interceptRequests(/direct$/, respondWithError(status, code));

    const outcome = await uploader.uploadFile(await createUploadRequest());

    expect(outcome).toMatchObject({ status: 'failed', reason: 'rejected', error: { code } });
  });

  it("rethrows an error from the caller's callback", async () => {
    const { uploader, createUploadRequest } = createUploadFixture();
    const request = await createUploadRequest({ sizeBytes: TWO_PART_SIZE_BYTES });
    const onPartUploaded = () => Promise.reject(new Error('SQLITE_FULL'));

    await expect(uploader.uploadFile({ ...request, onPartUploaded })).rejects.toThrow(
      'SQLITE_FULL',
    );
  });
});
