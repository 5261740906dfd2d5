import { createHash, randomUUID } from 'node:crypto';

import { ApiError } from '../../../src/api/errors';
import type { Schemas } from '../../../src/api/types';
import { PART_SIZE_BYTES, splitIntoParts } from '../../../src/services/uploads/parts';
import { getFileType } from '../file-types';
import { findAvailableName, insertItem, requireParentId } from '../items';
import { requireQuota } from '../quota';
import { defineRoute } from '../router';
import type { Account, Upload } from '../state';

export const uploadRoutes = [
  defineRoute('post', '/uploads', async ({ account, body }) => {
    const upload = findOrBuildUpload(account, body);
    account.uploads.set(upload.id, upload);
    return { uploadId: upload.id, partSizeBytes: PART_SIZE_BYTES };
  }),

  defineRoute('post', '/uploads/direct', async ({ account, request }) => {
    const { metadata, bytes } = await readForm<Schemas['UploadRequest']>(request);
    return storeDirectUpload(account, metadata, bytes);
  }),

  defineRoute('post', '/uploads/direct/batch', async ({ account, request }) => {
    const { metadata, bytes } = await readForm<{ uploads: Schemas['UploadRequest'][] }>(request);
    return runAtomically(account, () => {
      const results: Schemas['UploadResultResponse'][] = [];
      let offset = 0;
      for (const upload of metadata.uploads) {
        const content = bytes.subarray(offset, offset + upload.sizeBytes);
        results.push(storeDirectUpload(account, upload, content));
        offset += upload.sizeBytes;
      }
      return { results };
    });
  }),

  defineRoute('get', '/uploads/{id}', async ({ account, params }) => {
    const partNumbers = [...requireUpload(account, params.id).parts.keys()];
    return { receivedPartNumbers: partNumbers.sort((first, second) => first - second) };
  }),

  defineRoute('put', '/uploads/{id}/parts/{n}', async ({ account, params, request }) => {
    const bytes = Buffer.from(await request.arrayBuffer());
    storePart(requireUpload(account, params.id), Number(params.n), bytes);
  }),

  defineRoute('post', '/uploads/{id}/complete', async ({ account, params }) =>
    completeUpload(account, requireUpload(account, params.id)),
  ),

  defineRoute('delete', '/uploads/{id}', async ({ account, params }) => {
    if (!account.uploads.get(params.id)?.result) account.uploads.delete(params.id);
  }),
];

/** Undoes the changes of an `operation` that throws, as the server's transaction does. */
function runAtomically<Result>(account: Account, operation: () => Result): Result {
  const snapshot = {
    items: new Map(account.items),
    uploads: new Map(account.uploads),
    hashStates: new Map(account.hashStates),
  };
  try {
    return operation();
  } catch (error) {
    Object.assign(account, snapshot);
    throw error;
  }
}

async function readForm<Metadata>(
  request: Request,
): Promise<{ metadata: Metadata; bytes: Buffer }> {
  // React Native types the result as its own FormData, which has no `get`.
  const form = (await request.formData()) as unknown as FormData;
  const bytes = Buffer.from(await (form.get('file') as Blob).arrayBuffer());
  return { metadata: JSON.parse(String(form.get('metadata'))), bytes };
}

function storeDirectUpload(account: Account, metadata: Schemas['UploadRequest'], bytes: Buffer) {
  const upload = findOrBuildUpload(account, metadata);
  if (upload.metadata.sizeBytes > 0) storePart(upload, 1, bytes);
  return completeUpload(account, upload);
}

function findOrBuildUpload(account: Account, metadata: Schemas['UploadRequest']): Upload {
  const id = metadata.id ?? randomUUID();
  const existingUpload = account.uploads.get(id);
  if (existingUpload?.metadata.sha256 === metadata.sha256) return existingUpload;
  if (existingUpload) throw new ApiError(409, 'id_conflict', `Upload ${id} has another sha256`);
  requireParentId(account, metadata.parentId);
  requireQuota(account, metadata.sizeBytes);
  return { id, metadata, parts: new Map(), result: null };
}

function requireUpload(account: Account, uploadId: string): Upload {
  const upload = account.uploads.get(uploadId);
  if (!upload) throw new ApiError(410, 'upload_expired', `No upload has id ${uploadId}`);
  return upload;
}

function storePart(upload: Upload, partNumber: number, bytes: Buffer): void {
  const part = splitIntoParts(upload.metadata.sizeBytes, PART_SIZE_BYTES)[partNumber - 1];
  if (bytes.length !== part?.length) {
    throw new ApiError(422, 'invalid_part', `Part ${partNumber} cannot have ${bytes.length} bytes`);
  }
  if (!upload.parts.has(partNumber)) upload.parts.set(partNumber, bytes);
}

function hashParts(upload: Upload): string {
  const hash = createHash('sha256');
  for (const { partNumber } of splitIntoParts(upload.metadata.sizeBytes, PART_SIZE_BYTES)) {
    const bytes = upload.parts.get(partNumber);
    if (!bytes) throw new ApiError(409, 'upload_incomplete', `Part ${partNumber} is missing`);
    hash.update(bytes);
  }
  return hash.digest('hex');
}

function completeUpload(account: Account, upload: Upload): Schemas['UploadResultResponse'] {
  if (upload.result) return upload.result;
  const { name, sizeBytes, sha256, media } = upload.metadata;
  if (hashParts(upload) !== sha256) {
    account.uploads.delete(upload.id);
    throw new ApiError(422, 'hash_mismatch', 'sha256 does not match the received bytes');
  }

  const parentId = requireParentId(account, upload.metadata.parentId);
  const file = insertItem(account, {
    id: upload.id,
    kind: 'file',
    parentId,
    name: findAvailableName(account, parentId, name),
    ...getFileType(name),
    sizeBytes,
    sha256,
    capturedAt: media?.capturedAt ?? null,
    captureOffsetMinutes: media?.captureOffsetMinutes ?? null,
    width: media?.width ?? null,
    height: media?.height ?? null,
    durationMs: media?.durationMs ?? null,
  });
  account.hashStates.delete(sha256);
  upload.result = { sha256, file, lockedItem: null };
  account.uploads.set(upload.id, upload);
  return upload.result;
}
