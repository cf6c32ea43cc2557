import type { ReactElement } from "react";

import { t } from "@/libs/i18n";

import { Text } from "./Text";

/** Shown above a pinned submit button, as the invalid field and its error may be scrolled out of view. */
export function InvalidFormNotice(): ReactElement {
  return (
    <Text variant="small" tone="danger">
      {t("common.invalidForm")}
    </Text>
  );
}
