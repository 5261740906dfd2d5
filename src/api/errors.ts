import type { Schemas } from './types';

/** `unknown` stands for a response without a coded body, such as a reverse proxy's error page. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'unknown';

/** The server answered with an error status. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** No response arrived from the server. It may still have processed the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the server no longer accepts the session's token. */
export function isSessionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** True when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) return error.status >= 500 || [408, 429].includes(error.status);
  return error instanceof NetworkError;
}

/** What a reverse proxy answers while the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

export function createResponseError(status: number, body: string): ApiError | NetworkError {
  const errorBody = parseErrorBody(body);
  if (errorBody) return new ApiError(status, errorBody.code, errorBody.message);
  if (GATEWAY_STATUSES.includes(status)) return new NetworkError(`Gateway returned HTTP ${status}`);
  return new ApiError(status, 'unknown', `HTTP ${status} without an error code`);
}

function parseErrorBody(body: string): Schemas['ErrorResponse'] | null {
  try {
    const { code, message } = JSON.parse(body) as Partial<Schemas['ErrorResponse']>;
    return typeof code === 'string' ? { code, message: message ?? code } : null;
  } catch {
    return null;
  }
}
