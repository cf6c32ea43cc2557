import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { TagIcon } from "react-native-heroicons/outline";

import { hashed, tagsLike } from "@/domain/tags/tags";
import type { CountedTag } from "@/libs/database/tags";
import { t } from "@/libs/i18n";

import { Field } from "../ui/Field";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

/** With more tags than fit a small screen, a field narrows them. */
const FEW = 7;
const SHOWN = 40;

interface Props {
  title: string;
  /** Undefined while they load. */
  tags: readonly CountedTag[] | undefined;
  onChoose: (tag: CountedTag) => unknown;
  onClose: () => void;
}

/** A sheet for choosing one tag. Choosing closes it. */
export function TagPicker({ title, tags, onChoose, onClose }: Props): ReactElement | null {
  const [typed, setTyped] = useState("");
  if (!tags) return null;
  const found = tagsLike(tags, typed);

  function choose(tag: CountedTag): void {
    onClose();
    onChoose(tag);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {tags.length > FEW && (
        <Field autoCapitalize="none" autoCorrect={false} label={t("tags.find")} value={typed} onChangeText={setTyped} />
      )}
      <View>
        {found.slice(0, SHOWN).map((tag) => (
          <Row
            key={tag.id}
            icon={TagIcon}
            label={tag.name}
            value={t("common.notes", { count: tag.notes })}
            aria-label={t("tags.counted", { tag: hashed(tag), count: tag.notes })}
            onPress={() => choose(tag)}
          />
        ))}
        {found.length === 0 && <Text tone="muted">{t(tags.length > 0 ? "tags.noneLike" : "tags.empty.message")}</Text>}
        {found.length > SHOWN && <Text tone="muted">{t("tags.typeForMore", { count: found.length - SHOWN })}</Text>}
      </View>
    </Sheet>
  );
}
