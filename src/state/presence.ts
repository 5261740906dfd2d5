import { focusManager, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOnline } from './device';
import { queryKeys } from './query-keys';
import { useAccount } from './services-context';
import { unwrapResponse } from '../api/client';
import { startPresenceReporter } from '../services/sharing/presence-reporter';

/** A timeout raises no event. Polling detects it without relying on the phone's clock. */
const TIMEOUT_POLL_INTERVAL_MS = 10_000;

/** Returns the other members who have the item, or anything inside it, on screen. */
export function useViewerEmails(itemId: string | undefined): string[] {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: [...queryKeys.presence, itemId],
    queryFn: itemId
      ? ({ signal }) =>
          unwrapResponse(
            api.GET('/files/{id}/presence', { params: { path: { id: itemId } }, signal }),
          )
      : skipToken,
    refetchInterval: ({ state }) => (state.data?.items.length ? TIMEOUT_POLL_INTERVAL_MS : false),
    gcTime: 0,
  });
  return isOnline && query.isSuccess ? query.data.items.map(({ email }) => email) : [];
}

/** Reports this device as viewing `itemId` while it is defined and the app is in the foreground. */
export function usePresenceReporter(itemId: string | undefined): void {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!itemId || !isOnline || !isAppActive) return undefined;
    const reporter = startPresenceReporter(api, itemId);
    return () => void reporter.stop();
  }, [api, itemId, isOnline, isAppActive]);
}
