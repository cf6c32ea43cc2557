import { useState, type ReactElement } from "react";

import { t } from "@/libs/i18n";

import { Banner } from "../ui/Banner";

const AT_FIRST = 2;
const MORE = 100;

/** What an import leaves out, each with its name and the reason. */
export function SkippedList({ messages }: { messages: readonly string[] }): ReactElement | null {
  const [shown, setShown] = useState(AT_FIRST);
  const more = Math.min(MORE, messages.length - shown);
  if (messages.length === 0) return null;
  return (
    <Banner
      warning
      message={messages.slice(0, shown).join("\n\n")}
      action={
        more > 0 ? { label: t("transfer.import.showMore", { count: more }), onPress: () => setShown(shown + more) } : undefined
      }
    />
  );
}
