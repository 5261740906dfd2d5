import { createContext, use } from 'react';

interface ViewerLayout {
  /** The heights that the floating bars cover, measured from the edges of the screen. */
  topInset: number;
  bottomInset: number;
  areControlsVisible: boolean;
  toggleControls: () => void;
  /** Mounts the current page again. */
  reloadPage: () => void;
  openElsewhere?: () => void;
}

export const ViewerContext = createContext<ViewerLayout | null>(null);

export function useViewer(): ViewerLayout {
  const viewer = use(ViewerContext);
  if (!viewer) throw new Error('useViewer requires a FileViewer ancestor');
  return viewer;
}
