import type { FileMutation } from './file-mutation';
import type { ApiClient } from '../../api/client';
import {
  ApiError,
  type ApiErrorCode,
  hasErrorCode,
  isSessionError,
  isTransientError,
} from '../../api/errors';
import { MAX_ITEMS_PER_REQUEST } from '../../api/limits';
import { splitIntoBatches } from '../../lib/batches';
import { forEachConcurrently } from '../../lib/concurrency';
import type { FileItem } from '../files/file-item';

const REQUEST_CONCURRENCY = 4;

interface SendOptions {
  api: ApiClient;
  signal: AbortSignal;
  /** Makes `internal_error` a refusal, so that one failing request cannot block the queue. */
  isLastAttempt: boolean;
}

/**
 * Returns the error code of each item that the server refused, and rejects if the mutation must be
 * sent again. Every request is idempotent, so a repeat after a lost reply has no second effect.
 */
export async function sendMutation(
  mutation: FileMutation,
  { api, signal, isLastAttempt }: SendOptions,
): Promise<Map<FileItem, ApiErrorCode>> {
  const refusalCodes = new Map<FileItem, ApiErrorCode>();

  for (const items of splitIntoBatches(mutation.items, MAX_ITEMS_PER_REQUEST)) {
    if (items.length > 1 && (mutation.type === 'trash' || mutation.type === 'restore')) {
      const path = mutation.type === 'trash' ? '/trash' : '/trash/restore';
      const request = api.POST(path, { body: { ids: items.map(({ id }) => id) }, signal });
      // A batch is all or nothing. After a refusal, single requests find the items at fault.
      if ((await catchRefusal(request, isLastAttempt)) === null) continue;
    }
    const options = { concurrency: REQUEST_CONCURRENCY, signal };
    await forEachConcurrently(items, options, async (item, itemSignal) => {
      const request = sendItemRequest(api, mutation, item, itemSignal);
      const code = await catchRefusal(request, isLastAttempt);
      if (code !== null) refusalCodes.set(item, code);
    });
  }
  return refusalCodes;
}

function sendItemRequest(
  api: ApiClient,
  mutation: FileMutation,
  { id, name, parentId }: FileItem,
  signal: AbortSignal,
): Promise<unknown> {
  const params = { path: { id } };
  switch (mutation.type) {
    case 'create_folder':
      return api.POST('/files', { body: { kind: 'folder', id, name, parentId }, signal });
    case 'rename':
      return api.PATCH('/files/{id}', { params, body: { name: mutation.name }, signal });
    case 'move':
      return api.PATCH('/files/{id}', { params, body: { parentId: mutation.parentId }, signal });
    case 'trash':
      return api.DELETE('/files/{id}', { params, signal });
    case 'restore':
      return api.POST('/files/{id}/restore', { params, signal });
  }
}

async function catchRefusal(
  request: Promise<unknown>,
  isLastAttempt: boolean,
): Promise<ApiErrorCode | null> {
  try {
    await request;
    return null;
  } catch (error) {
    if (isLastAttempt && hasErrorCode(error, 'internal_error')) return 'internal_error';
    // A 401 waits for the next sign-in. An uncoded reply is from a proxy or a captive portal.
    if (isSessionError(error) || hasErrorCode(error, 'unknown')) throw error;
    if (!(error instanceof ApiError) || isTransientError(error)) throw error;
    return error.code;
  }
}
