import type { ReactElement } from "react";

import { t } from "@/libs/i18n";
import type { HeldOnlyHere } from "@/libs/sync/backlog";

import { Banner } from "../ui/Banner";

const NAMED = 5;

function listOf(all: readonly string[]): string {
  const names = all.slice(0, NAMED).join(", ");
  return all.length > NAMED ? t("account.notesHere.andMore", { names, count: all.length - NAMED }) : names;
}

/** Names the changes and files that the server lacks. */
export function OnlyHereWarning({ held: { changes, titles, files } }: { held: HeldOnlyHere }): ReactElement | null {
  if (changes === 0 && files.length === 0) return null;
  const fileNames = files.map((name) => name ?? t("account.notesHere.lockedFile"));
  const sentences = [
    changes > 0 && t("account.notesHere.unsentChanges", { count: changes }),
    titles.length > 0 && t("account.notesHere.unsentTitles", { names: listOf(titles) }),
    files.length > 0 && t("account.notesHere.unsentFiles", { count: files.length, names: listOf(fileNames) }),
    t("account.notesHere.lostIfRemoved"),
  ];
  return <Banner warning message={sentences.filter(Boolean).join(" ")} />;
}
