import { useCallback, useState } from 'react';

export interface OverlayTarget<Target> {
  /** Outlasts `close`, so that the overlay keeps its content while it fades out. */
  target: Target | undefined;
  isVisible: boolean;
  open: (target: Target) => void;
  close: () => void;
}

/** The state of a sheet or dialog that is about one value, such as a file. */
export function useOverlayTarget<Target>(): OverlayTarget<Target> {
  const [state, setState] = useState<{ target?: Target; isVisible: boolean }>({ isVisible: false });
  const open = useCallback((target: Target) => setState({ target, isVisible: true }), []);
  const close = useCallback(() => setState(({ target }) => ({ target, isVisible: false })), []);
  return { target: state.target, isVisible: state.isVisible, open, close };
}
