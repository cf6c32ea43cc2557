import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BellIcon, EllipsisVerticalIcon, MicrophoneIcon, PaperClipIcon } from "react-native-heroicons/outline";

import { RADIUS, SPACE } from "@/constants/theme";
import { changesOf, type Board } from "@/domain/records";
import { useLibraryQuery } from "@/hooks/useLibraryQuery";
import { usePalette } from "@/hooks/usePalette";
import type { Commit } from "@/libs/database";
import { readBoardSummary } from "@/libs/database/boardSummaries";
import { t } from "@/libs/i18n";
import { formatMegabytes, formatNumber } from "@/libs/locale";

import { IconButton } from "../ui/IconButton";
import { Icon } from "../ui/icons";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { BoardThumbnail } from "./BoardThumbnail";

const COUNTS = [
  ["alarms", BellIcon],
  ["voiceMemos", MicrophoneIcon],
  ["attachments", PaperClipIcon],
] as const;

const touches = ({ faces, changes }: Commit, boardId: string): boolean =>
  [...faces.values()].some((face) => face?.boardId === boardId) ||
  changesOf("notes", changes).some(({ before }) => before?.boardId === boardId);

interface Props {
  board: Board;
  current: boolean;
  showsThumbnail: boolean;
  onOpen: () => void;
  onMenu: () => void;
}

export function BoardRow({ board, current, showsThumbnail, onOpen, onMenu }: Props): ReactElement {
  const palette = usePalette();
  const summary = useLibraryQuery(
    board.id,
    (reader) => readBoardSummary(reader, board.id),
    (commit) => touches(commit, board.id)
  );
  const size = summary ? `${t("common.notes", { count: summary.notes })} · ${formatMegabytes(summary.bytes)}` : " ";
  const spokenCounts = summary ? COUNTS.map(([kind]) => t(`boards.${kind}`, { count: summary[kind] })) : [];

  return (
    <View style={[styles.row, { backgroundColor: palette.surface, borderColor: current ? palette.accent : palette.surface }]}>
      <Touchable
        aria-label={[board.name, size, ...spokenCounts].join(", ")}
        aria-current={current}
        onPress={onOpen}
        style={styles.open}
      >
        {showsThumbnail && <BoardThumbnail outlines={summary?.outlines ?? []} />}
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1}>
            {board.name}
          </Text>
          <Text variant="detail" tone="muted">
            {size}
          </Text>
          <View style={styles.counts}>
            {COUNTS.map(([kind, glyph]) => (
              <View key={kind} style={styles.count}>
                <Icon glyph={glyph} size={15} color={palette.muted} />
                <Text variant="detail" tone="muted">
                  {summary ? formatNumber(summary[kind]) : " "}
                </Text>
              </View>
            ))}
          </View>
        </View>
      </Touchable>
      <IconButton icon={EllipsisVerticalIcon} label={t("boards.menu", { name: board.name })} onPress={onMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.bar, borderWidth: 2, userSelect: "none" },
  open: { flex: 1, flexDirection: "row", alignItems: "center", padding: 10, paddingRight: 0, gap: SPACE.md },
  words: { flex: 1 },
  counts: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md, marginTop: SPACE.xs },
  count: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
});
