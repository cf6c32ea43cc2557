import { lazy, Suspense, type ReactElement } from "react";

import type { PlaceFormProps } from "./PlaceForm";

const PlaceForm = lazy(() => import("./PlaceForm"));

/** The Location Reminder Sheet, loaded on first use. */
export function PlaceSheet(props: PlaceFormProps): ReactElement {
  return (
    <Suspense>
      <PlaceForm {...props} />
    </Suspense>
  );
}
