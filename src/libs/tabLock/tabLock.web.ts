const NAME = "corkbell-library";
/** On a reload, the page that is leaving holds the lock for a moment longer. */
const PATIENCE_MS = 700;

const channel = new BroadcastChannel(NAME);

/** Resolves once this tab alone may open the library, which it then holds until it closes or is asked to leave. */
export function holdLibrary(onWaiting: () => void): Promise<void> {
  const patience = setTimeout(onWaiting, PATIENCE_MS);
  return new Promise<void>((resolve, reject) => {
    navigator.locks
      .request(NAME, () => {
        // Reloading frees the database file and the lock, and puts this tab in the queue behind the other.
        channel.onmessage = () => location.reload();
        resolve();
        return new Promise(() => undefined);
      })
      .catch(reject);
  }).finally(() => clearTimeout(patience));
}

export const askOtherTabToLeave = (): void => channel.postMessage("leave");
