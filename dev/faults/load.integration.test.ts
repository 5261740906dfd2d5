import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';

import { createUniqueEmail } from '../accounts/sign-in';
import { startServerStack } from '../stack/server-stack';

const CLIENT_COUNT = 200;
const FILE_SIZE_BYTES = 10_000;
/** More than an API process has database connections or default threads. */
const SLOW_UPLOAD_COUNT = 60;
/** Over the 1 MiB that the server reads before it hands a body to a thread. */
const SLOW_FILE_SIZE_BYTES = 1_100_000;

jest.setTimeout(240_000);

let stack;

beforeAll(async () => {
  stack = await startServerStack();
});
afterAll(() => stack.stop());

async function createToken() {
  return (await stack.signIn(createUniqueEmail())).token;
}

/** Opens a connection of its own. The caller sends the body and ends `request`. */
function openRequest(token, requestLine, headers = {}) {
  const [method, path] = requestLine.split(' ');
  const request = createHttpRequest(stack.apiUrl + path, {
    method,
    agent: false,
    headers: { Authorization: `Bearer ${token}`, ...headers },
  });
  const result = once(request, 'response').then(async ([response]) => {
    const body = Buffer.concat(await response.toArray());
    if (response.statusCode >= 400) {
      throw new Error(`${requestLine}: ${response.statusCode} ${body}`);
    }
    const isJson = body.length > 0 && response.headers['content-type'] === 'application/json';
    return isJson ? JSON.parse(`${body}`) : body;
  });
  return { request, result };
}

/** Rejects on an error status. */
function sendRequest(token, { requestLine, contentType, body }) {
  const { request, result } = openRequest(token, requestLine, { 'Content-Type': contentType });
  request.end(body);
  return result;
}

function sendJson(token, requestLine, json = undefined) {
  const body = JSON.stringify(json);
  return sendRequest(token, { requestLine, contentType: 'application/json', body });
}

/** Sends the body once the route reads it, except for the last byte: the returned function does. */
async function startSlowRequest(token, { requestLine, contentType, body }) {
  const { request, result } = openRequest(token, requestLine, {
    'Content-Length': body.length,
    'Content-Type': contentType,
    Expect: '100-continue',
  });
  await once(request, 'continue');
  await new Promise((resolve) => request.write(body.subarray(0, -1), resolve));
  return () => {
    request.end(body.subarray(-1));
    return result;
  };
}

function createFile({ parentId = null, sizeBytes = FILE_SIZE_BYTES }) {
  const content = randomBytes(sizeBytes);
  const sha256 = createHash('sha256').update(content).digest('hex');
  return { content, metadata: { name: randomUUID(), parentId, sha256, sizeBytes } };
}

async function prepareDirectUpload(_token, fileOptions = {}) {
  const { content, metadata } = createFile(fileOptions);
  const form = new FormData();
  form.set('metadata', JSON.stringify(metadata));
  form.set('file', new Blob([content]));
  const encodedForm = new Response(form);
  return {
    requestLine: 'POST /uploads/direct',
    contentType: encodedForm.headers.get('Content-Type'),
    body: Buffer.from(await encodedForm.arrayBuffer()),
  };
}

async function preparePartUpload(token, fileOptions = {}) {
  const { content, metadata } = createFile(fileOptions);
  const { uploadId } = await sendJson(token, 'POST /uploads', metadata);
  return {
    uploadId,
    requestLine: `PUT /uploads/${uploadId}/parts/1`,
    contentType: 'application/octet-stream',
    body: content,
  };
}

/** Leaves two files in the account, one of them in the trash. */
async function runClient(token) {
  const folder = await sendJson(token, 'POST /files', { kind: 'folder', name: randomUUID() });
  const { file } = await sendRequest(
    token,
    await prepareDirectUpload(token, { parentId: folder.id }),
  );
  const partUpload = await preparePartUpload(token, { parentId: folder.id });
  await sendRequest(token, partUpload);
  await sendJson(token, `POST /uploads/${partUpload.uploadId}/complete`);
  await sendJson(token, `GET /files?parent=${folder.id}`);
  await sendJson(token, `GET /files/${file.id}/content`);
  await sendJson(token, 'GET /changes');
  await sendJson(token, 'POST /hashes/verify', { hashes: [file.sha256] });
  await sendJson(token, `PATCH /files/${folder.id}`, { name: randomUUID() });
  await sendJson(token, `DELETE /files/${file.id}`);
}

it('serves 200 concurrent clients of 10 accounts without an error', async () => {
  const tokens = await Promise.all(Array.from({ length: 10 }, createToken));
  const clientsPerAccount = CLIENT_COUNT / tokens.length;

  await Promise.all(tokens.flatMap((token) => Array(clientsPerAccount).fill(token)).map(runClient));

  for (const token of tokens) {
    expect(await sendJson(token, 'GET /plan')).toMatchObject({
      usedBytes: clientsPerAccount * 2 * FILE_SIZE_BYTES,
      reservedBytes: 0,
    });
  }
});

it('refuses an over-limit Content-Length without waiting for the body', async () => {
  const { request, result } = openRequest(await createToken(), 'POST /files', {
    'Content-Length': 10_000_000_000,
    'Content-Type': 'application/json',
  });

  request.flushHeaders();

  await expect(result.finally(() => request.destroy())).rejects.toThrow('body_too_large');
});

describe.each([
  ['direct', prepareDirectUpload],
  ['part', preparePartUpload],
])('while 60 %s uploads wait for their bodies', (_, prepareUpload) => {
  /** The server times a waiting upload out, so finishing them fails if `task` had to wait for one. */
  async function runDuringSlowUploads(token, task) {
    const finishers = await Promise.all(
      Array.from({ length: SLOW_UPLOAD_COUNT }, async () =>
        startSlowRequest(token, await prepareUpload(token, { sizeBytes: SLOW_FILE_SIZE_BYTES })),
      ),
    );
    const result = await task();
    await Promise.all(finishers.map((finishUpload) => finishUpload()));
    return result;
  }

  it('answers a listing', async () => {
    const token = await createToken();

    const listing = await runDuringSlowUploads(token, () => sendJson(token, 'GET /files'));

    expect(listing.items).toEqual([]);
  });

  it("stores another account's upload", async () => {
    const [slowToken, token] = [await createToken(), await createToken()];
    const upload = await prepareDirectUpload(token);

    const { file } = await runDuringSlowUploads(slowToken, () => sendRequest(token, upload));

    expect(file.sizeBytes).toBe(FILE_SIZE_BYTES);
  });
});
