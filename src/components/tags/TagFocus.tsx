import { useState, type ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { TagIcon, XMarkIcon } from "react-native-heroicons/outline";

import { hashed } from "@/domain/tags/tags";
import { useAppDispatch, useAppSelector } from "@/hooks/store";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";
import { selectFocusedTag, selectHasTaggedCards, tagFocused } from "@/store/tags/focus";
import { selectTagsById } from "@/store/tags/selectors";

import { Chip } from "../ui/Chip";
import { IconButton } from "../ui/IconButton";
import { TagPicker } from "./TagPicker";
import { countTags } from "./useTags";

function BoardTagPicker({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const onCards = useAppSelector((state) => state.openBoard.faces).map(({ tagIds }) => tagIds);
  const tags = countTags(useAppSelector(selectTagsById), onCards);
  return (
    <TagPicker title={t("tags.focus.choose")} tags={tags} onChoose={({ id }) => dispatch(tagFocused(id))} onClose={onClose} />
  );
}

/** Floats over a canvas that has tagged cards, and chooses the tag whose cards stand out. */
export function TagFocus({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const tag = useAppSelector(selectFocusedTag);
  const hasTags = useAppSelector(selectHasTaggedCards);
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      {tag && (
        <Chip
          selected
          icon={XMarkIcon}
          label={hashed(tag)}
          aria-label={t("tags.focus.stop", { tag: hashed(tag) })}
          onPress={() => dispatch(tagFocused(null))}
          style={style}
        />
      )}
      {!tag && hasTags && (
        <IconButton
          icon={TagIcon}
          label={t("tags.focus.choose")}
          onPress={() => setChoosing(true)}
          style={[{ backgroundColor: palette.surface, boxShadow: palette.shadow }, style]}
        />
      )}
      {choosing && <BoardTagPicker onClose={() => setChoosing(false)} />}
    </>
  );
}
