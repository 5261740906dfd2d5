import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { compileProvider, runProviderCommand } from './kotlin-provider';
import { createTemporaryDirectory, PROJECT_DIRECTORY } from './project-files';
import { lockFile, overwriteStoredObject, replaceContent, waitForThumbnail } from './server-steps';
import { TestAccount } from '../../dev/accounts/test-account';
import { findFreePort } from '../../dev/stack/ports';
import { startServerStack } from '../../dev/stack/server-stack';

const DIRECTORY_MIME_TYPE = 'vnd.android.document/directory';

const directory = createTemporaryDirectory();
const jarPath = path.join(directory, 'provider.jar');

let stack;
let account;
let cacheDirectory;

function callProvider(command, documentId, overrides = {}) {
  const options = { jarPath, apiUrl: stack.apiUrl, token: account.session.token, cacheDirectory };
  return runProviderCommand(command, documentId, { ...options, ...overrides });
}

function getNames(listing) {
  return listing.documents.map((document) => document.displayName);
}

function listCachedFiles() {
  const entries = readdirSync(cacheDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile());
}

beforeAll(async () => {
  compileProvider(jarPath);
  stack = await startServerStack();
});

beforeEach(async () => {
  account = new TestAccount(stack.apiUrl, await stack.signIn(`${randomUUID()}@example.com`));
  cacheDirectory = mkdtempSync(path.join(directory, 'cache-'));
});

afterAll(async () => {
  await stack?.stop();
  rmSync(directory, { recursive: true, force: true });
});

describe('listing', () => {
  it('acceptance 10: lists the root folders', async () => {
    const photos = await account.createFolder('Photos');
    const documents = await account.createFolder('Documents');

    const [listing] = await callProvider('list', 'root');

    expect(listing.documents).toMatchObject([
      { id: documents.id, displayName: 'Documents', mimeType: DIRECTORY_MIME_TYPE },
      { id: photos.id, displayName: 'Photos', mimeType: DIRECTORY_MIME_TYPE },
    ]);
  });

  it('gives the name, type, size and date of a nested file', async () => {
    const parent = await account.createFolder('Documents');
    const folder = await account.createFolder('2026', parent.id);
    const file = await account.uploadFile('Résumé "final" 📄.txt', 'hello', folder.id);

    const [listing] = await callProvider('list', folder.id);

    expect(listing.documents).toMatchObject([
      {
        displayName: 'Résumé "final" 📄.txt',
        mimeType: 'text/plain',
        sizeBytes: 5,
        lastModifiedMs: Date.parse(file.updatedAt),
        hasThumbnail: false,
      },
    ]);
  });

  it('returns the first page at once, and every page after the notification', async () => {
    await Promise.all(['a', 'b', 'c', 'd', 'e'].map((name) => account.uploadFile(name, name)));

    const listings = await callProvider('list', 'root', { pageSize: 2 });

    expect(listings.map((listing) => [listing.isLoading, getNames(listing)])).toEqual([
      [true, ['a', 'b']],
      [false, ['a', 'b', 'c', 'd', 'e']],
    ]);
  });

  it('acceptance 9: omits a locked file', async () => {
    await account.uploadFile('notes.txt', 'notes');
    await lockFile(account, await account.uploadFile('passport.txt', 'secret'));

    const [listing] = await callProvider('list', 'root');

    expect(getNames(listing)).toEqual(['notes.txt']);
  });
});

describe('opening a file', () => {
  it.each([0, 3_000_000])('acceptance 10: downloads its %i bytes', async (sizeBytes) => {
    const content = randomBytes(sizeBytes);
    const file = await account.uploadFile('attachment.bin', content);

    const copy = await callProvider('open', file.id);

    expect(readFileSync(copy.path).equals(content)).toBe(true);
  });

  it('reuses the downloaded copy', async () => {
    const file = await account.uploadFile('notes.txt', 'downloaded once');
    await callProvider('open', file.id);
    overwriteStoredObject(stack, 'downloaded once');

    const copy = await callProvider('open', file.id);

    expect(readFileSync(copy.path, 'utf8')).toBe('downloaded once');
  });

  it('downloads again after the content is replaced', async () => {
    const file = await account.uploadFile('notes.txt', 'first');
    await callProvider('open', file.id);
    await replaceContent(account, file, 'second');

    const copy = await callProvider('open', file.id);

    expect(readFileSync(copy.path, 'utf8')).toBe('second');
  });

  it('discards a download whose hash differs', async () => {
    const file = await account.uploadFile('notes.txt', 'to be corrupted');
    overwriteStoredObject(stack, 'to be corrupted');

    expect(await callProvider('open', file.id)).toEqual({ failure: 'CORRUPT' });
    expect(listCachedFiles()).toEqual([]);
  });

  it.each([
    ['locked', (file) => lockFile(account, file)],
    ['trashed', ({ id }) => account.api.DELETE('/files/{id}', { params: { path: { id } } })],
  ])('refuses and deletes the copy of a file that was %s', async (_state, removeFile) => {
    const file = await account.uploadFile('passport.txt', 'secret');
    const copy = await callProvider('open', file.id);
    await removeFile(file);

    expect(await callProvider('open', file.id)).toEqual({ failure: 'NOT_FOUND' });
    expect(existsSync(copy.path)).toBe(false);
  });

  it('stops downloading when it is canceled', async () => {
    const file = await account.uploadFile('video.bin', randomBytes(3_000_000));

    const download = await callProvider('cancel', file.id);

    expect(download.isInterrupted).toBe(true);
    expect(download.sizeBytes).toBeLessThan(file.sizeBytes);
  });

  it('refuses a folder', async () => {
    const folder = await account.createFolder('Documents');

    expect(await callProvider('open', folder.id)).toEqual({ failure: 'NOT_FOUND' });
  });
});

describe('the download cache', () => {
  it('deletes the least recently used copy when it is full', async () => {
    const [first, second, third] = await Promise.all(
      ['a', 'b', 'c'].map((name) => account.uploadFile(name, name.repeat(10))),
    );
    const copies = [];

    for (const file of [first, second, first, third]) {
      copies.push(await callProvider('open', file.id, { capacityBytes: 25 }));
    }

    expect(copies.map((copy) => existsSync(copy.path))).toEqual([true, false, true, true]);
  });

  it('opens a file larger than its capacity', async () => {
    const file = await account.uploadFile('notes.txt', 'twelve bytes');

    const copy = await callProvider('open', file.id, { capacityBytes: 5 });

    expect(readFileSync(copy.path, 'utf8')).toBe('twelve bytes');
  });

  it('deletes an evicted copy', async () => {
    const file = await account.uploadFile('notes.txt', 'notes');
    await callProvider('open', file.id);

    await callProvider('evict', file.id);

    expect(listCachedFiles()).toEqual([]);
  });
});

describe('thumbnails', () => {
  let photo;

  beforeEach(async () => {
    const content = readFileSync(path.join(PROJECT_DIRECTORY, 'assets/icon.png'));
    photo = await account.uploadFile('photo.png', content);
    await waitForThumbnail(account, photo);
  });

  it('are flagged once the server has made them', async () => {
    expect(await callProvider('query', photo.id)).toMatchObject({ hasThumbnail: true });
  });

  it('download as JPEG', async () => {
    const thumbnail = await callProvider('thumbnail', photo.id);

    expect(readFileSync(thumbnail.path, 'hex')).toMatch(/^ffd8.*ffd9$/);
  });
});

describe('failures', () => {
  it('reports a revoked token as signed out', async () => {
    await account.api.DELETE('/auth/session');

    expect(await callProvider('list', 'root')).toEqual({ failure: 'SIGNED_OUT' });
  });

  it('reports a refused connection as unreachable', async () => {
    const apiUrl = `http://127.0.0.1:${await findFreePort()}`;

    expect(await callProvider('list', 'root', { apiUrl })).toEqual({ failure: 'UNREACHABLE' });
  });

  it.each(['list', 'query', 'open', 'evict'])(
    '%s rejects an id that is a path',
    async (command) => {
      expect(await callProvider(command, '../plan')).toEqual({ failure: 'NOT_FOUND' });
    },
  );
});
