import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ArrowsPointingInIcon, PencilIcon, TrashIcon } from "react-native-heroicons/outline";

import { hashed } from "@/domain/tags/tags";
import { useAction, useAppDispatch } from "@/hooks/store";
import type { CountedTag } from "@/libs/database/tags";
import { t } from "@/libs/i18n";
import { deleteTag, renameTag } from "@/store/tags/actions";

import { NameDialog } from "../ui/NameDialog";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { TagPicker } from "./TagPicker";

interface Props {
  tag: CountedTag;
  /** The tags that it can be merged into. */
  others: readonly CountedTag[];
  onClose: () => void;
}

export function TagMenu({ tag, others, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const act = useAction();
  const [stage, setStage] = useState<"menu" | "renaming" | "merging">("menu");

  function remove(): void {
    onClose();
    void act(deleteTag(tag));
  }

  if (stage === "renaming") {
    return (
      <NameDialog
        title={t("tags.renameTitle")}
        label={t("tags.name")}
        initial={tag.name}
        submitLabel={t("common.rename")}
        onSubmit={(name) => dispatch(renameTag(tag, name))}
        onClose={onClose}
      />
    );
  }
  if (stage === "merging") {
    return (
      <TagPicker
        title={t("tags.mergeTitle", { from: hashed(tag) })}
        tags={others}
        onChoose={({ name }) => act(renameTag(tag, name))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={hashed(tag)} aside={t("common.notes", { count: tag.notes })} onClose={onClose}>
      <View>
        <Row icon={PencilIcon} label={t("common.rename")} onPress={() => setStage("renaming")} />
        {others.length > 0 && <Row icon={ArrowsPointingInIcon} label={t("tags.merge")} onPress={() => setStage("merging")} />}
        <Row icon={TrashIcon} label={t("common.delete")} detail={t("tags.deleteDetail")} danger onPress={remove} />
      </View>
    </Sheet>
  );
}
