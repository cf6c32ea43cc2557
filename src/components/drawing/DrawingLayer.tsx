import { lazy, Suspense, type ReactElement } from "react";

import type { DrawingPageProps } from "./DrawingPage";

const DrawingPage = lazy(() => import("./DrawingPage"));

/** The Drawing Layer, loaded on first use. */
export function DrawingLayer(props: DrawingPageProps): ReactElement {
  return (
    <Suspense>
      <DrawingPage {...props} />
    </Suspense>
  );
}
