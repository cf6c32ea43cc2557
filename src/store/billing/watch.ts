import { coalesce } from "@/libs/async/coalesce";
import { onEnterFront } from "@/libs/foreground";

import { whileSignedIn } from "../account/session";
import { reportFailure } from "../feedback/report";
import type { Watcher } from "../root";
import { isVerdict, resumePurchase } from "./pending";

const RETRY_MS = 180_000;

export const watchPurchases: Watcher = (dispatch) =>
  dispatch(
    whileSignedIn((session) => {
      const resume = coalesce(() =>
        dispatch(resumePurchase(session)).catch((error: unknown) => isVerdict(error) && dispatch(reportFailure(error)))
      );
      void resume();
      const timer = setInterval(resume, RETRY_MS);
      const stopListening = onEnterFront(resume);
      return () => {
        clearInterval(timer);
        stopListening();
      };
    })
  );
