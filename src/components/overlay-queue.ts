import { createContext, useContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

interface OverlayQueue {
  /** The first overlay is on screen, or still being dismissed; the others wait for it. */
  overlayIds: string[];
  enqueueOverlay: (overlayId: string) => void;
  removeOverlay: (overlayId: string) => void;
}

/**
 * An iOS view controller presents one modal at a time, and drops a second presentation even while
 * the first is being dismissed. Sibling overlays therefore share a queue, and each overlay provides
 * a new queue to the overlays nested in it.
 */
export function createOverlayQueue(): StoreApi<OverlayQueue> {
  return createStore((set) => ({
    overlayIds: [],
    enqueueOverlay: (overlayId) =>
      set(({ overlayIds }) => ({ overlayIds: [...new Set([...overlayIds, overlayId])] })),
    removeOverlay: (overlayId) =>
      set(({ overlayIds }) => ({ overlayIds: overlayIds.filter((id) => id !== overlayId) })),
  }));
}

export const OverlayQueueContext = createContext(createOverlayQueue());

export function useOverlayQueue<Selected>(selector: (queue: OverlayQueue) => Selected): Selected {
  return useStore(useContext(OverlayQueueContext), selector);
}
