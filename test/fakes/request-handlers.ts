import type { RequestHandler } from './fake-http-client';
import { createNetworkError } from './platform-errors';

/** The request does not reach the server, and the client receives an API error. */
export function respondWithError(status: number, code: string): RequestHandler {
  return async () => Response.json({ code, message: `Injected ${code} error` }, { status });
}

/** The request does not reach the server, and the client sees a network failure. */
export const dropRequest: RequestHandler = async () => {
  throw createNetworkError();
};

/** The server processes the request, and the client sees a network failure. */
export const dropResponse: RequestHandler = async (request, forward) => {
  await forward(request);
  throw createNetworkError();
};

/** The request does not reach the server, and stays pending until it is aborted. */
export const stallRequest: RequestHandler = () => new Promise(() => undefined);
