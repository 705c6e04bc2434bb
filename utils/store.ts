export type Store<State> = {
  getState: () => State;
  setState: (state: State) => void;
  subscribe: (listener: () => void) => () => void;
};

/** State that lives outside React. Components read it with `useStore`. */
export function createStore<State>(initialState: State): Store<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
