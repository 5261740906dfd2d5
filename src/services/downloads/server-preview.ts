import { type ApiClient, unwrapResponse } from '../../api/client';
import { hasErrorCode } from '../../api/errors';
import { waitForDelay } from '../../lib/delay';
import { ContentError } from '../files/content-error';

const POLL_INTERVAL_MS = 500;

/** Has the server make a JPEG or PDF of a file. */
export async function waitForPreview(
  api: ApiClient,
  fileId: string,
  signal: AbortSignal,
): Promise<void> {
  for (;;) {
    const { state, failure } = await unwrapResponse(
      api.POST('/files/{id}/preview', { params: { path: { id: fileId } }, signal }),
    ).catch((error: unknown) => {
      throw hasErrorCode(error, 'unsupported_conversion')
        ? new ContentError('unsupported_type')
        : error;
    });
    if (state === 'ready') return;
    if (state === 'failed') throw new ContentError(failure ?? 'converter_crashed');
    await waitForDelay(POLL_INTERVAL_MS, signal);
  }
}
