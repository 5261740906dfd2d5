import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { createInMemoryServer } from './server';
import { PART_SIZE_BYTES } from '../../src/services/uploads/parts';
import { startServerStack } from '../stack/server-stack';

async function startInMemoryServer() {
  const { baseUrl, fetch, getSignInCode } = createInMemoryServer();
  return { baseUrl, fetch, getSignInCode, stop: () => undefined };
}

async function startRealServer() {
  const { apiUrl, waitForSignInCode, stop } = await startServerStack();
  return { baseUrl: apiUrl, fetch, getSignInCode: waitForSignInCode, stop };
}

function createFile({ sizeBytes = 100, ...overrides } = {}) {
  const bytes = randomBytes(sizeBytes);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return { bytes, metadata: { id: randomUUID(), name: 'a.txt', sizeBytes, sha256, ...overrides } };
}

const matchError = (status, code) => ({ status, body: { code, message: expect.any(String) } });

describe.each([
  ['in-memory server', startInMemoryServer],
  ['real server', startRealServer],
])('%s', (_name, startServer) => {
  let server;
  let email;
  let token;

  /** Sends bytes and forms as they are, and any other body as JSON. */
  async function sendRequest(method, path, body = undefined) {
    const isJson = body !== undefined && !Buffer.isBuffer(body) && !(body instanceof FormData);
    const request = new Request(server.baseUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const response = await server.fetch(request);
    return { status: response.status, body: JSON.parse((await response.text()) || 'null') };
  }

  async function requestSignInCode() {
    email = `${randomUUID()}@example.com`;
    await sendRequest('POST', '/auth/codes', { email });
    return server.getSignInCode(email);
  }

  async function signInToNewAccount() {
    const code = await requestSignInCode();
    token = (await sendRequest('POST', '/auth/session', { email, code })).body.token;
  }

  function uploadDirectly({ metadata, bytes }, path = '/uploads/direct') {
    const form = new FormData();
    form.set('metadata', JSON.stringify(metadata));
    form.set('file', new Blob([bytes]));
    return sendRequest('POST', path, form);
  }

  function uploadBatch(files) {
    const metadata = { uploads: files.map((file) => file.metadata) };
    const bytes = Buffer.concat(files.map((file) => file.bytes));
    return uploadDirectly({ metadata, bytes }, '/uploads/direct/batch');
  }

  async function createUpload({ metadata }) {
    const { body } = await sendRequest('POST', '/uploads', metadata);
    return `/uploads/${body.uploadId}`;
  }

  const createFolder = (name) => sendRequest('POST', '/files', { kind: 'folder', name });
  const getPlan = async () => (await sendRequest('GET', '/plan')).body;

  beforeAll(async () => {
    server = await startServer();
  }, 120_000);
  afterAll(() => server.stop());
  beforeEach(signInToNewAccount);

  describe('sign-in', () => {
    it('gives a new account an empty 2 GB plan', async () => {
      expect(await getPlan()).toMatchObject({ plan: 'free', quotaBytes: 2e9, usedBytes: 0 });
    });

    it('ignores case and surrounding spaces in the address', async () => {
      const code = await requestSignInCode();

      const { body } = await sendRequest('POST', '/auth/session', {
        email: ` ${email.toUpperCase()} `,
        code,
      });

      expect(body.user.email).toBe(email);
    });

    it('refuses a wrong code', async () => {
      const code = (await requestSignInCode()) === '111111' ? '222222' : '111111';

      const response = await sendRequest('POST', '/auth/session', { email, code });

      expect(response).toEqual(matchError(422, 'invalid_code'));
    });

    it('refuses a used code', async () => {
      const code = await requestSignInCode();
      await sendRequest('POST', '/auth/session', { email, code });

      const response = await sendRequest('POST', '/auth/session', { email, code });

      expect(response).toEqual(matchError(422, 'code_expired'));
    });

    it('refuses a token after sign-out', async () => {
      await sendRequest('DELETE', '/auth/session');

      expect(await sendRequest('GET', '/plan')).toEqual(matchError(401, 'unauthorized'));
    });
  });

  describe('upload batches', () => {
    it('answers in the order of the files', async () => {
      const files = [createFile({ sizeBytes: 10 }), createFile({ sizeBytes: 20 })];

      const { body } = await uploadBatch(files);

      expect(body.results).toMatchObject(
        files.map(({ metadata }) => ({ sha256: metadata.sha256 })),
      );
    });

    it('stores nothing if one file is refused', async () => {
      const damagedFile = { ...createFile({ sizeBytes: 20 }), bytes: Buffer.alloc(20) };

      const response = await uploadBatch([createFile({ sizeBytes: 10 }), damagedFile]);

      expect(response).toEqual(matchError(422, 'hash_mismatch'));
      expect(await getPlan()).toMatchObject({ usedBytes: 0 });
    });
  });

  describe('direct uploads', () => {
    it.each([0, 100])('stores a file of %i bytes', async (sizeBytes) => {
      const file = createFile({ sizeBytes });

      const { body } = await uploadDirectly(file);

      expect(body).toMatchObject({ sha256: file.metadata.sha256, file: file.metadata });
    });

    it('charges a repeated upload once', async () => {
      const file = createFile({ sizeBytes: 100 });
      await uploadDirectly(file);

      const { body } = await uploadDirectly(file);

      expect(body.file.id).toBe(file.metadata.id);
      expect(await getPlan()).toMatchObject({ usedBytes: 100, reservedBytes: 0 });
    });

    it('keeps both files when the name is taken', async () => {
      await uploadDirectly(createFile({ name: 'A.txt' }));

      const { body } = await uploadDirectly(createFile({ name: 'a.txt' }));

      expect(body.file.name).toBe('a (2).txt');
    });

    it('stores nothing on a hash mismatch', async () => {
      const response = await uploadDirectly(createFile({ sha256: '0'.repeat(64) }));

      expect(response).toEqual(matchError(422, 'hash_mismatch'));
      expect(await getPlan()).toMatchObject({ usedBytes: 0, reservedBytes: 0 });
    });

    it('refuses an unknown parent', async () => {
      const response = await uploadDirectly(createFile({ parentId: randomUUID() }));

      expect(response).toEqual(matchError(404, 'not_found'));
    });
  });

  describe('resumable uploads', () => {
    it("uses the app's id and part size", async () => {
      const { metadata } = createFile();

      const { body } = await sendRequest('POST', '/uploads', metadata);

      expect(body).toEqual({ uploadId: metadata.id, partSizeBytes: PART_SIZE_BYTES });
    });

    it('assembles parts that arrive in any order', async () => {
      const file = createFile({ sizeBytes: PART_SIZE_BYTES + 1 });
      const uploadPath = await createUpload(file);
      await sendRequest('PUT', `${uploadPath}/parts/2`, file.bytes.subarray(PART_SIZE_BYTES));
      await sendRequest('PUT', `${uploadPath}/parts/1`, file.bytes.subarray(0, PART_SIZE_BYTES));

      const { body } = await sendRequest('POST', `${uploadPath}/complete`);

      expect(body).toMatchObject({ sha256: file.metadata.sha256, file: file.metadata });
    });

    it('keeps the received parts when the upload is created again', async () => {
      const file = createFile({ sizeBytes: PART_SIZE_BYTES + 1 });
      const uploadPath = await createUpload(file);
      await sendRequest('PUT', `${uploadPath}/parts/2`, file.bytes.subarray(PART_SIZE_BYTES));

      const { body } = await sendRequest('GET', await createUpload(file));

      expect(body).toEqual({ receivedPartNumbers: [2] });
    });

    it('refuses a part of the wrong length', async () => {
      const uploadPath = await createUpload(createFile({ sizeBytes: 100 }));

      const response = await sendRequest('PUT', `${uploadPath}/parts/1`, randomBytes(99));

      expect(response).toEqual(matchError(422, 'invalid_part'));
    });

    it('refuses to complete while a part is missing', async () => {
      const uploadPath = await createUpload(createFile());

      const response = await sendRequest('POST', `${uploadPath}/complete`);

      expect(response).toEqual(matchError(409, 'upload_incomplete'));
    });

    it('refuses an id that is in use for other content', async () => {
      const file = createFile();
      await createUpload(file);

      const response = await sendRequest(
        'POST',
        '/uploads',
        createFile({ id: file.metadata.id }).metadata,
      );

      expect(response).toEqual(matchError(409, 'id_conflict'));
    });

    it('counts unfinished uploads against the quota', async () => {
      const createLargeUpload = () =>
        sendRequest('POST', '/uploads', { ...createFile().metadata, sizeBytes: 1.2e9 });
      await createLargeUpload();

      expect(await createLargeUpload()).toEqual(matchError(413, 'quota_exceeded'));
    });

    it('reports a canceled upload as expired', async () => {
      const uploadPath = await createUpload(createFile());

      await sendRequest('DELETE', uploadPath);

      expect(await sendRequest('GET', uploadPath)).toEqual(matchError(410, 'upload_expired'));
    });
  });

  describe('hash lookup', () => {
    it('reports an uploaded hash as stored', async () => {
      const { sha256 } = (await uploadDirectly(createFile())).body;

      const { body } = await sendRequest('POST', '/hashes/lookup', { hashes: [sha256] });

      expect(body.states).toEqual({ [sha256]: 'stored' });
    });

    it("reports another account's hash as missing", async () => {
      const { sha256 } = (await uploadDirectly(createFile())).body;
      await signInToNewAccount();

      const { body } = await sendRequest('POST', '/hashes/lookup', { hashes: [sha256] });

      expect(body.states).toEqual({ [sha256]: 'missing' });
    });
  });

  describe('trash', () => {
    it('reports a hash inside a trashed folder as trashed', async () => {
      const folder = (await createFolder('Trips')).body;
      const { sha256 } = (await uploadDirectly(createFile({ parentId: folder.id }))).body;
      await sendRequest('DELETE', `/files/${folder.id}`);

      const { body } = await sendRequest('POST', '/hashes/lookup', { hashes: [sha256] });

      expect(body.states).toEqual({ [sha256]: 'trashed' });
    });

    it('numbers a restored item whose name is taken', async () => {
      const { id } = (await createFolder('Trips')).body;
      await sendRequest('DELETE', `/files/${id}`);
      await createFolder('Trips');

      const { body } = await sendRequest('POST', `/files/${id}/restore`);

      expect(body).toMatchObject({ name: 'Trips (2)', trashedAt: null });
    });
  });

  describe('shares', () => {
    let itemId;
    let share;

    const sendInvitation = (memberEmail) =>
      sendRequest('POST', '/shares', { itemId, email: memberEmail, role: 'viewer' });

    beforeEach(async () => {
      itemId = (await createFolder('Trips')).body.id;
      share = (await sendInvitation(' Sam@Example.com ')).body;
    });

    it('lists a shared item with the normalized address', async () => {
      const { body } = await sendRequest('GET', '/shared/by-me');

      expect(body.items).toMatchObject([
        { item: { isShared: true }, shares: [{ email: 'sam@example.com', ownerEmail: email }] },
      ]);
    });

    it('refuses a second share with the same address', async () => {
      expect(await sendInvitation(share.email)).toEqual(matchError(409, 'already_shared'));
    });

    it("refuses the owner's address", async () => {
      expect(await sendInvitation(email)).toEqual(matchError(422, 'share_with_self'));
    });

    it('changes a role', async () => {
      await sendRequest('PATCH', `/shares/${share.id}`, { role: 'editor' });

      const { body } = await sendRequest('GET', `/shares/${itemId}`);
      expect(body.items).toEqual([{ ...share, role: 'editor' }]);
    });

    it('logs an invitation', async () => {
      const { body } = await sendRequest('GET', `/activity?item=${itemId}`);

      expect(body.items).toMatchObject([{ action: 'share', memberEmail: share.email }]);
    });

    it('clears isShared when the last member is removed', async () => {
      await sendRequest('DELETE', `/shares/${share.id}`);

      expect((await sendRequest('GET', `/files/${itemId}`)).body.isShared).toBe(false);
    });

    it('reports a removed share as missing', async () => {
      await sendRequest('DELETE', `/shares/${share.id}`);

      const response = await sendRequest('DELETE', `/shares/${share.id}`);

      expect(response).toEqual(matchError(404, 'not_found'));
    });
  });

  describe('changes', () => {
    it('reports a purged item without its state', async () => {
      const { id } = (await createFolder('Trips')).body;
      await sendRequest('POST', '/trash', { ids: [id] });
      const { cursor } = (await sendRequest('GET', '/changes/cursor')).body;

      await sendRequest('DELETE', '/trash');

      const { body } = await sendRequest('GET', `/changes?cursor=${cursor}`);
      expect(body).toMatchObject({ items: [{ itemId: id, item: null }], hasMore: false });
    });
  });

  describe('search', () => {
    it.each([
      ['Café', 'CAFE'],
      ['Tromsø 2026', '2026 tromso'],
      ['Straße', 'strasse'],
    ])('finds "%s" by "%s"', async (name, searchText) => {
      await createFolder(name);
      await createFolder('Other');

      const { body } = await sendRequest('GET', `/search?q=${encodeURIComponent(searchText)}`);

      expect(body.items).toMatchObject([{ name }]);
    });
  });

  describe('files', () => {
    it('lists folders first, then files in natural order, page by page', async () => {
      await uploadDirectly(createFile({ name: '10.txt' }));
      await uploadDirectly(createFile({ name: '2.txt' }));
      await createFolder('Trips');

      const firstPage = (await sendRequest('GET', '/files?limit=2')).body;
      const lastPage = (await sendRequest('GET', `/files?limit=2&cursor=${firstPage.nextCursor}`))
        .body;

      expect(firstPage.items).toMatchObject([{ name: 'Trips' }, { name: '2.txt' }]);
      expect(lastPage).toMatchObject({ items: [{ name: '10.txt' }], nextCursor: null });
    });

    it('returns the same folder for a repeated path', async () => {
      const ensurePath = () => sendRequest('POST', '/files/paths', { names: ['Backups', '2026'] });
      const { id } = (await ensurePath()).body;

      expect((await ensurePath()).body).toMatchObject({ id, name: '2026' });
    });

    it("refuses to rename an item to a sibling's name", async () => {
      await createFolder('Trips');
      const { id } = (await createFolder('Work')).body;

      const response = await sendRequest('PATCH', `/files/${id}`, { name: 'trips' });

      expect(response).toEqual(matchError(409, 'name_conflict'));
    });
  });
});
