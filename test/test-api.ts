import { createApiClient } from '../src/api/client';

/** A client with a fixed token. A 401 rejects the call and has no other effect. */
export function createTestApi({ baseUrl, httpClient, token }) {
  return createApiClient({
    baseUrl,
    httpClient,
    getToken: () => token,
    onUnauthorized: () => undefined,
  });
}
