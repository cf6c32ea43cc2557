const listeners = new Set();

export function addEventListener(_event, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** The system hands the running app a link. */
export const followLink = (url) => listeners.forEach((listener) => listener({ url }));
