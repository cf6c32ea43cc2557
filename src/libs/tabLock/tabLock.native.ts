/** A phone runs one copy of the app, so the library is always its own. */
export const holdLibrary: (onWaiting: () => void) => Promise<void> = () => Promise.resolve();

export const askOtherTabToLeave = (): void => undefined;
