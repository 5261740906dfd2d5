import type { ApiClient } from '../../api/client';
import { ignoreServerFailure } from '../../api/ignore-server-failure';

/** The server ends a presence after 45 s, so one renewal can fail without effect. */
export const RENEWAL_INTERVAL_MS = 20_000;

/** Tells the other members that this device shows `itemId`, until `stop` is called. */
export function startPresenceReporter(api: ApiClient, itemId: string): { stop(): Promise<void> } {
  const options = { params: { path: { id: itemId } } };
  const renewPresence = () => ignoreServerFailure(() => api.PUT('/files/{id}/presence', options));

  let latestRenewal = renewPresence();
  const timer = setInterval(() => (latestRenewal = renewPresence()), RENEWAL_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      // A renewal that overtook the deletion would bring the presence back.
      await latestRenewal;
      await ignoreServerFailure(() => api.DELETE('/files/{id}/presence', options));
    },
  };
}
