import { lazy, Suspense, type ReactElement } from "react";

import type { PlaceFormProps } from "./PlaceForm";

const PlaceForm = lazy(async () => ({ default: (await import("./PlaceForm")).PlaceForm }));

/** The Location Reminder Sheet, loaded on first use. */
export function PlaceSheet(props: PlaceFormProps): ReactElement {
  return (
    <Suspense>
      <PlaceForm {...props} />
    </Suspense>
  );
}
