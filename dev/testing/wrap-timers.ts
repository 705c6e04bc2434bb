import { act } from 'react';

type Callback = (...parameters: unknown[]) => void;

// Debounces, lists, navigators and React's scheduler set state from real timers. On a busy machine
// one can fire between a test's own steps, where React reports an update outside act.
for (const name of ['setTimeout', 'setInterval', 'setImmediate'] as const) {
  const startTimer: (callback: Callback, ...parameters: never[]) => unknown = globalThis[name];
  Reflect.set(globalThis, name, (callback: Callback, ...parameters: never[]) =>
    startTimer(wrapInAct(callback), ...parameters),
  );
}

function wrapInAct(callback: Callback): Callback {
  return (...parameters) => {
    // The flag is off during waitFor, where updates need no act.
    if (!Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT')) return callback(...parameters);
    act(() => void callback(...parameters));
  };
}
