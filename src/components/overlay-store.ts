import { createContext, useContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

interface OverlayState {
  /** The overlay that is on screen or still being dismissed. */
  presentedId: string | null;
  acquirePresentation: (overlayId: string) => void;
  releasePresentation: (overlayId: string) => void;
}

/**
 * An iOS view controller presents one modal at a time, and drops a second presentation even while
 * the first is being dismissed. Sibling overlays therefore share a store, and each overlay provides
 * a new store to the overlays nested in it.
 */
export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore((set, get) => ({
    presentedId: null,
    acquirePresentation(overlayId) {
      if (get().presentedId === null) set({ presentedId: overlayId });
    },
    releasePresentation(overlayId) {
      if (get().presentedId === overlayId) set({ presentedId: null });
    },
  }));
}

export const OverlayStoreContext = createContext(createOverlayStore());

export function useOverlayState(): OverlayState {
  return useStore(useContext(OverlayStoreContext));
}
