import { File, UploadType } from 'expo-file-system';

import { prepareDestination } from './prepare-destination';
import { rejectOnAbort } from './reject-on-abort';
import type {
  FileDownloadRequest,
  FileUploadRequest,
  HttpClient,
  TransferResponse,
} from '../interfaces/http-client';

/**
 * The iOS default, `background`, keeps sending on any network while the app is suspended, and
 * waits for a connection instead of failing.
 */
const SESSION_TYPE = 'foreground';

export function createHttpClient(): HttpClient {
  return { fetch: (request) => fetch(request), uploadFile, downloadFile };
}

async function uploadFile(request: FileUploadRequest): Promise<TransferResponse> {
  const { url, method, headers, fileUri, multipart, signal, onProgress } = request;
  const { status, body } = await new File(fileUri).upload(url, {
    httpMethod: method,
    headers,
    uploadType: multipart ? UploadType.MULTIPART : UploadType.BINARY_CONTENT,
    fieldName: multipart?.fileFieldName,
    parameters: multipart?.fields,
    sessionType: SESSION_TYPE,
    signal,
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
  return { status, body };
}

async function downloadFile(request: FileDownloadRequest): Promise<TransferResponse> {
  const { url, headers, destinationUri, signal, onProgress } = request;
  const task = File.createDownloadTask(url, prepareDestination(destinationUri), {
    headers,
    sessionType: SESSION_TYPE,
    signal,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  });
  try {
    // On Android, a task that is canceled between two reads of the body never settles.
    await rejectOnAbort(task.downloadAsync(), signal);
    return { status: 200, body: '' };
  } catch (error) {
    const errorResponse = signal.aborted ? null : await fetchErrorResponse(request);
    if (errorResponse) return errorResponse;
    throw error;
  }
}

/**
 * A download task rejects alike for an error status and a network failure, and drops the response.
 * A one-byte request tells them apart; it returns null if the server would serve the file.
 */
async function fetchErrorResponse(request: FileDownloadRequest): Promise<TransferResponse | null> {
  const { url, headers, signal } = request;
  const response = await fetch(url, { headers: { ...headers, Range: 'bytes=0-0' }, signal });
  return response.ok ? null : { status: response.status, body: await response.text() };
}
