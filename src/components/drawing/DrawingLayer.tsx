import { lazy, Suspense, type ReactElement } from "react";

import type { DrawingPageProps } from "./DrawingPage";

const DrawingPage = lazy(async () => ({ default: (await import("./DrawingPage")).DrawingPage }));

/** The Drawing Layer, loaded on first use. */
export function DrawingLayer(props: DrawingPageProps): ReactElement {
  return (
    <Suspense>
      <DrawingPage {...props} />
    </Suspense>
  );
}
