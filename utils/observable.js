/** A value with listeners, in the shape that `useSyncExternalStore` takes. */
export function createObservable(initialState) {
  let state = initialState;
  const listeners = new Set();
  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
      listeners.forEach((listener) => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
