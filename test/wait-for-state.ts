import type { StoreApi } from 'zustand/vanilla';

/** Resolves to the first state of `store` that satisfies `predicate`, starting with the current one. */
export function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
): Promise<State> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(state: State) {
      if (!predicate(state)) return;
      unsubscribe();
      resolve(state);
    }
    checkState(store.getState());
  });
}
