import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { TestAccount } from '../../dev/accounts/test-account';
import { pollUntil } from '../../dev/poll-until';
import { unwrapResponse } from '../../src/api/client';
import type { Schemas } from '../../src/api/types';

type FileItem = Schemas['FileItemResponse'];

/** Makes the app's requests. The server never reads keys or ciphertext, so random bytes serve. */
export async function lockFile(account: TestAccount, file: FileItem): Promise<void> {
  const lockId = randomUUID();
  const key = randomBytes(32).toString('base64');
  const lockResponse = account.api.POST('/private/lock', {
    body: {
      id: lockId,
      salt: key,
      proof: key,
      wrappedMasterKey: key,
      kdfParams: { algorithm: 'argon2id', memoryKib: 65_536, passes: 3, parallelism: 1 },
    },
  });
  const { accessToken } = await unwrapResponse(lockResponse);
  const id = randomUUID();
  const locked = { lockId, wrappedKey: key, encryptedMetadata: key };
  await uploadText(account, 'ciphertext', { id, name: id, sourceId: file.id, locked });
  await account.api.POST('/private/plaintext/purge', {
    headers: { 'X-Private-Token': accessToken },
    body: { files: [{ id: file.id, sha256: String(file.sha256) }] },
  });
}

export function replaceContent(account: TestAccount, file: FileItem, text: string): Promise<void> {
  const replaces = { fileId: file.id, baseVersion: file.version };
  return uploadText(account, text, { name: file.name, replaces });
}

/** `file` must be in the root folder. */
export async function waitForThumbnail(account: TestAccount, file: FileItem): Promise<void> {
  await pollUntil(`the thumbnail of ${file.name}`, async () =>
    (await account.listFiles()).find(
      (item) => item.id === file.id && item.thumbnailState === 'ready',
    ),
  );
}

/** Fills the stored object whose content is `text` with zeros. */
export function overwriteStoredObject(stack: { storageDirectory: string }, text: string): void {
  const directory = path.join(stack.storageDirectory, 'objects');
  const objectPath = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => path.join(directory, relativePath))
    .find((entry) => statSync(entry).isFile() && readFileSync(entry, 'utf8') === text);
  if (!objectPath) throw new Error(`No stored object has the content "${text}"`);
  writeFileSync(objectPath, Buffer.alloc(Buffer.byteLength(text)));
}

async function uploadText(
  account: TestAccount,
  text: string,
  fields: Partial<Schemas['UploadRequest']>,
): Promise<void> {
  const sha256 = createHash('sha256').update(text).digest('hex');
  const body = new FormData();
  body.set('metadata', JSON.stringify({ ...fields, sha256, sizeBytes: Buffer.byteLength(text) }));
  body.set('file', new Blob([text]));
  const { uri, headers } = account.api.getRemoteSource('/uploads/direct');
  const response = await fetch(uri, { method: 'POST', headers, body });
  if (!response.ok) throw new Error(`POST /uploads/direct failed: ${await response.text()}`);
}
