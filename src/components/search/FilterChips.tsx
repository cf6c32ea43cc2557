import { memo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { BellIcon, Squares2X2Icon, TagIcon, XMarkIcon } from "react-native-heroicons/outline";

import { SPACE } from "@/constants/theme";
import type { Board } from "@/domain/records";
import { hashed, type TagGroup } from "@/domain/tags/tags";
import { t } from "@/libs/i18n";

import { BoardChoices } from "../boards/BoardChoices";
import { TagPicker } from "../tags/TagPicker";
import { useCountedTags } from "../tags/useTags";
import { Chip } from "../ui/Chip";
import { ChipRow } from "../ui/ChipRow";
import { Sheet } from "../ui/Sheet";

export interface Filters {
  tagId?: string;
  boardId?: string;
  alarm?: boolean;
}

interface Props {
  tag: TagGroup | undefined;
  board: Board | undefined;
  alarm: boolean;
  onChange: (change: Filters) => void;
}

function TagFilterSheet({ onChange, onClose }: Pick<Props, "onChange"> & { onClose: () => void }): ReactElement {
  const tags = useCountedTags();
  return (
    <TagPicker title={t("search.filters.byTag")} tags={tags} onChoose={({ id }) => onChange({ tagId: id })} onClose={onClose} />
  );
}

/** A filter that is on shows its choice, and pressing it again takes it off. */
export const FilterChips = memo(function FilterChips({ tag, board, alarm, onChange }: Props): ReactElement {
  const [choosing, setChoosing] = useState<"tag" | "board">();
  const close = (): void => setChoosing(undefined);
  const chips = [
    { filter: "tagId", icon: TagIcon, choice: tag && hashed(tag), turnOn: () => setChoosing("tag") },
    { filter: "boardId", icon: Squares2X2Icon, choice: board?.name, turnOn: () => setChoosing("board") },
    { filter: "alarm", icon: BellIcon, choice: alarm && t("search.filters.alarm"), turnOn: () => onChange({ alarm: true }) },
  ] as const;

  function chooseBoard(boardId: string): void {
    close();
    onChange({ boardId });
  }

  return (
    <>
      <ChipRow role="group" aria-label={t("search.filters.title")} style={styles.chips}>
        {chips.map(({ filter, icon, choice, turnOn }) => (
          <Chip
            key={filter}
            selected={Boolean(choice)}
            icon={choice ? XMarkIcon : icon}
            label={choice || t(`search.filters.${filter}`)}
            aria-label={choice ? t("search.filters.remove", { name: choice }) : undefined}
            onPress={choice ? () => onChange({ [filter]: undefined }) : turnOn}
          />
        ))}
      </ChipRow>
      {choosing === "tag" && <TagFilterSheet onChange={onChange} onClose={close} />}
      {choosing === "board" && (
        <Sheet title={t("search.filters.byBoard")} onClose={close}>
          <BoardChoices chosen={[]} onChoose={chooseBoard} />
        </Sheet>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACE.lg },
});
