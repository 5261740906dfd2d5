interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

export interface FileUploadRequest extends TransferRequest {
  method: 'PUT' | 'POST';
  fileUri: string;
  /** When set, the body is multipart/form-data; otherwise it is the file's bytes. */
  multipart?: { fileFieldName: string; fields: Record<string, string> };
}

export interface FileDownloadRequest extends TransferRequest {
  destinationUri: string;
}

export interface TransferResponse {
  status: number;
  /** Empty for a successful download, whose body is in the destination file. */
  body: string;
}

/** Each call resolves for any HTTP status, and rejects on a network failure or an abort. */
export interface HttpClient {
  fetch(request: Request): Promise<Response>;
  /** Streams the request body from disk. */
  uploadFile(request: FileUploadRequest): Promise<TransferResponse>;
  /** Streams the response body to disk. A rejected call can leave a partial destination file. */
  downloadFile(request: FileDownloadRequest): Promise<TransferResponse>;
}
