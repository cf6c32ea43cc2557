import { once } from "es-toolkit/function";
import { useEffect, useState } from "react";

import { faultKindOf, type StorageFaultKind } from "@/libs/database";
import { holdLibrary } from "@/libs/tabLock";
import { runningApp } from "@/store/runningApp";
import type { App } from "@/store/startApp";

type Launch = { stage: "opening" | "waiting" } | { stage: "failed"; fault: StorageFaultKind } | { stage: "running"; app: App };

const launch = once((onWaiting: () => void) => holdLibrary(onWaiting).then(runningApp));

export function useLaunch(): Launch {
  const [state, setState] = useState<Launch>({ stage: "opening" });

  useEffect(() => {
    launch(() => setState({ stage: "waiting" })).then(
      (app) => setState({ stage: "running", app }),
      (error: unknown) => setState({ stage: "failed", fault: faultKindOf(error) })
    );
  }, []);

  return state;
}
