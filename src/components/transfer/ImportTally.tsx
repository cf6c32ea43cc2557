import type { ReactElement } from "react";
import { View } from "react-native";
import { EllipsisHorizontalIcon, PaperClipIcon, Squares2X2Icon, TrashIcon } from "react-native-heroicons/outline";

import type { ImportedBoard } from "@/domain/transfer/imported";
import { t } from "@/libs/i18n";
import type { Tally } from "@/store/transfer/importing";

import { Banner } from "../ui/Banner";
import { Row } from "../ui/Row";

const BOARDS_NAMED = 4;

function describe(boards: readonly ImportedBoard[]): string {
  const notes = boards.flatMap((board) => board.notes).filter(({ trashed }) => !trashed).length;
  const frames = boards.flatMap((board) => board.frames).length;
  const connectors = boards.flatMap((board) => board.connectors).length;
  return [
    t("common.notes", { count: notes }),
    frames > 0 && t("transfer.import.frames", { count: frames }),
    connectors > 0 && t("transfer.import.connectors", { count: connectors }),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Where an import's notes go, or went. */
export function ImportTally({ tally: { plan, files } }: { tally: Tally }): ReactElement {
  const trashed = plan.boards.flatMap(({ notes }) => notes).filter((note) => note.trashed).length;
  const unnamed = plan.boards.slice(BOARDS_NAMED);
  return (
    <>
      <View>
        {plan.boards.slice(0, BOARDS_NAMED).map((board, index) => (
          <Row key={index} icon={Squares2X2Icon} label={board.name} detail={describe([board])} />
        ))}
        {unnamed.length > 0 && (
          <Row
            icon={EllipsisHorizontalIcon}
            label={t("transfer.import.moreBoards", { count: unnamed.length })}
            detail={describe(unnamed)}
          />
        )}
        {trashed > 0 && (
          <Row icon={TrashIcon} label={t("common.sections.trash")} detail={t("common.notes", { count: trashed })} />
        )}
        {files > 0 && (
          <Row
            icon={PaperClipIcon}
            label={t("transfer.import.attachments")}
            detail={t("transfer.import.files", { count: files })}
          />
        )}
      </View>
      {plan.known > 0 && <Banner message={t("transfer.import.known", { count: plan.known })} />}
    </>
  );
}
