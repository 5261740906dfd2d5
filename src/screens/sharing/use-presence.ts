import { useIsFocused } from '@react-navigation/native';

import { usePresenceReporter, useViewerEmails } from '../../state/presence';
import { useItemSharesQuery } from '../../state/shares';

/**
 * Reports the user as viewing `itemId` while the screen is focused, and returns the addresses of
 * the other viewers. Nothing is reported for an item outside every share.
 */
export function usePresence(itemId: string | undefined): string[] {
  const isFocused = useIsFocused();
  const isShared = Boolean(useItemSharesQuery(itemId).data?.length);
  const viewedItemId = isFocused && isShared ? itemId : undefined;
  usePresenceReporter(viewedItemId);
  return useViewerEmails(viewedItemId);
}
