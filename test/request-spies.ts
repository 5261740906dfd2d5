import type { FakeHttpClient } from './fakes/fake-http-client';
import { stallRequest } from './fakes/request-handlers';

/** Returns a live list of the JSON bodies, or multipart `metadata` fields, of matching requests. */
export function recordRequestBodies(httpClient: FakeHttpClient, pattern: RegExp) {
  const bodies = [];
  httpClient.interceptRequests(pattern, async (request, forward) => {
    const copy = request.clone();
    const isMultipart = copy.headers.get('Content-Type')?.startsWith('multipart/');
    bodies.push(
      JSON.parse(isMultipart ? (await copy.formData()).get('metadata') : await copy.text()),
    );
    return forward(request);
  });
  return bodies;
}

/** Runs `action` after the server has handled the next matching request, before its reply arrives. */
export function runBeforeResponse(
  httpClient: FakeHttpClient,
  pattern: RegExp,
  action: () => unknown,
) {
  const handleRequest = async (request, forward) => {
    const response = await forward(request);
    await action();
    return response;
  };
  httpClient.interceptRequests(pattern, handleRequest, 1);
}

/** Holds matching requests back from the server until `releaseRequests` is called. */
export function holdRequests(httpClient: FakeHttpClient, pattern: RegExp) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  const firstRequest = new Promise((resolve) => {
    httpClient.interceptRequests(pattern, async (request, forward) => {
      resolve(request);
      await released;
      request.signal.throwIfAborted();
      return forward(request);
    });
  });
  return { firstRequest, releaseRequests };
}

/** Leaves matching requests unanswered until `stopStalling` is called. */
export function stallRequests(httpClient: FakeHttpClient, pattern: RegExp) {
  let stopStalling;
  const firstRequest = new Promise((resolve) => {
    stopStalling = httpClient.interceptRequests(pattern, (request, forward) => {
      resolve(request);
      return stallRequest(request, forward);
    });
  });
  return { firstRequest, stopStalling };
}
