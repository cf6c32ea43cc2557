import { keepStorage } from "@/libs/files/persistence";

import type { Watcher } from "../root";

/** Some browsers put the question to the user, so it waits for the first change that there would be to lose. */
export const watchStorage: Watcher = (_dispatch, _getState, { library }) => {
  const stop = library.subscribe(({ origin }) => {
    if (origin === "upkeep") return;
    stop();
    void keepStorage();
  });
  return stop;
};
