import { useState, type ReactElement } from "react";
import { FolderIcon, LockClosedIcon, PhotoIcon, RectangleGroupIcon } from "react-native-heroicons/outline";

import type { Board } from "@/domain/records";
import { useAppDispatch } from "@/hooks/store";
import { useLibraryQuery } from "@/hooks/useLibraryQuery";
import { t } from "@/libs/i18n";
import { exportBoard } from "@/store/transfer/exporting";

import { SwitchRow } from "../ui/SwitchRow";
import { ExportSheet } from "./ExportSheet";
import { useRasteriser } from "./useRasteriser";

const FORMATS = { canvas: RectangleGroupIcon, folder: FolderIcon, picture: PhotoIcon };

export function BoardExport({ board, onClose }: { board: Board; onClose: () => void }): ReactElement | null {
  const dispatch = useAppDispatch();
  const [withLocked, setWithLocked] = useState(false);
  const { pngOf, stage } = useRasteriser();
  const hasLocked = useLibraryQuery(
    `hasLocked/${board.id}`,
    async (reader) => (await reader.boardFaces(board.id)).some(({ locked }) => locked),
    ({ types }) => types.has("notes")
  );

  if (hasLocked === undefined) return null;
  return (
    <>
      <ExportSheet
        name={board.name}
        formats={FORMATS}
        onExport={(format, report) => dispatch(exportBoard(board, { format, withLocked, pngOf, report }))}
        onClose={onClose}
      >
        {hasLocked && (
          <SwitchRow
            icon={LockClosedIcon}
            label={t("transfer.export.withLocked")}
            detail={t("transfer.export.lockedDetail")}
            on={withLocked}
            onChange={setWithLocked}
          />
        )}
      </ExportSheet>
      {stage}
    </>
  );
}
