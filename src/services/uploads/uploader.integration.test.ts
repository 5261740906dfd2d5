import { PART_SIZE_BYTES } from './parts';
import { createUniqueEmail } from '../../../dev/accounts/sign-in';
import { startServerStack } from '../../../dev/stack/server-stack';
import { stallRequest } from '../../../test/fakes/request-handlers';
import { createUploadClient } from '../../../test/upload-fixture';

let stack;

beforeAll(async () => {
  stack = await startServerStack();
}, 120_000);
afterAll(() => stack.stop());

async function createRealServerClient() {
  const { token } = await stack.signIn(createUniqueEmail());
  return createUploadClient({ baseUrl: stack.apiUrl, fetch, token });
}

it('resends no acknowledged part after the server is killed', async () => {
  const { uploader, httpClient, createUploadRequest } = await createRealServerClient();
  const request = await createUploadRequest({ sizeBytes: 2 * PART_SIZE_BYTES });
  const controller = new AbortController();
  httpClient.interceptRequests(/parts\/2$/, stallRequest, 1);
  await uploader.uploadFile({
    ...request,
    signal: controller.signal,
    onPartUploaded: () => controller.abort(),
  });
  await stack.restartApi('SIGKILL');

  const outcome = await uploader.uploadFile(request);

  expect(outcome.status).toBe('verified');
  expect(httpClient.countRequests(/parts\/1$/)).toBe(1);
});

it.each(['a:b "c".pdf', 'Café 🌅.jpg', 'صورة.jpg'])('keeps the name %s intact', async (name) => {
  const { uploader, createUploadRequest } = await createRealServerClient();
  const request = await createUploadRequest();
  request.metadata.name = name;

  expect(await uploader.uploadFile(request)).toMatchObject({ result: { file: { name } } });
});
