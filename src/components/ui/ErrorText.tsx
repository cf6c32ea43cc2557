import type { ReactElement } from "react";

import { Text } from "./Text";

/** A refusal beside the field or button that it is about. */
export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="assertive" variant="small" tone="danger">
      {message}
    </Text>
  );
}
