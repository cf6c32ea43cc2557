import { onEnterFront } from "@/libs/foreground";

import { reportFailure } from "../feedback/report";
import type { Watcher } from "../root";
import { purgeTrashByDeviceClock } from "./purge";

export const watchTrash: Watcher = (dispatch) => {
  const purge = (): void => void dispatch(purgeTrashByDeviceClock()).catch((error: unknown) => dispatch(reportFailure(error)));
  purge();
  return onEnterFront(purge);
};
