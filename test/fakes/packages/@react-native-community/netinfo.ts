const listeners = new Set();
let state = { isConnected: true };

export function setConnected(isConnected) {
  state = { isConnected };
  for (const listener of [...listeners]) listener(state);
}

export default {
  configure() {},
  /** Like the library, it tells a new listener the present state at once. */
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
