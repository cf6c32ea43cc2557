import { orderBy } from "es-toolkit/array";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { PlusIcon, XMarkIcon } from "react-native-heroicons/outline";

import { checkedTagName, fittedTagName, hashed, tagNamed, tagsLike } from "@/domain/tags/tags";
import { useAction, useAppDispatch } from "@/hooks/store";
import { explain, t } from "@/libs/i18n";
import { addTag, removeTag } from "@/store/tags/actions";

import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { ChipRow } from "../ui/ChipRow";
import { Field } from "../ui/Field";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { useCountedTags, useTagsOn } from "./useTags";

const SUGGESTIONS = 8;

/** Adds and removes the tags of one note or several. With a locked one among them, pass the Lock Gate first. */
export function TagSheet({ noteIds, onClose }: { noteIds: readonly string[]; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const act = useAction();
  const library = useCountedTags() ?? [];
  const held = useTagsOn(noteIds) ?? [];
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string>();

  const onAll = new Set(held.filter(({ notes }) => notes === noteIds.length).map(({ id }) => id));
  const unused = library.filter(({ id }) => !onAll.has(id));
  const suggested = tagsLike(orderBy(unused, ["notes"], ["desc"]), typed).slice(0, SUGGESTIONS);
  const newName = tagNamed([...library, ...held], typed) ? "" : fittedTagName(typed);

  /** The field empties before the tag is stored, so that the next can be typed at once. */
  async function add(name: string): Promise<boolean> {
    try {
      const checked = checkedTagName(name);
      setTyped("");
      setError(undefined);
      await dispatch(addTag(noteIds, checked));
      return true;
    } catch (failure) {
      setTyped((since) => since || typed);
      setError(explain(failure));
      return false;
    }
  }

  async function finish(): Promise<void> {
    if (!typed.trim() || (await add(typed))) onClose();
  }

  return (
    <Sheet
      title={t("common.sections.tags")}
      aside={noteIds.length > 1 ? t("common.notes", { count: noteIds.length }) : undefined}
      onClose={onClose}
    >
      {held.length > 0 && (
        <ChipRow>
          {held.map((tag) => {
            const label = onAll.has(tag.id) ? hashed(tag) : t("tags.onSome", { tag: hashed(tag), count: tag.notes });
            return (
              <Chip
                key={tag.id}
                selected
                icon={XMarkIcon}
                label={label}
                aria-label={t("tags.remove", { tag: label })}
                onPress={() => act(removeTag(noteIds, tag))}
              />
            );
          })}
        </ChipRow>
      )}
      <Field
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        label={t("tags.add")}
        placeholder={t("tags.example")}
        value={typed}
        error={error}
        onChange={() => setError(undefined)}
        onChangeText={setTyped}
        onSubmitEditing={() => void add(typed)}
        submitBehavior="submit"
        blurOnSubmit={false}
      />
      {(suggested.length > 0 || newName !== "") && (
        <View role="group" aria-label={t("tags.suggestions")}>
          <Text aria-hidden variant="detail" tone="muted">
            {t("tags.suggestions")}
          </Text>
          <ChipRow>
            {suggested.map((tag) => (
              <Chip key={tag.id} label={hashed(tag)} onPress={() => add(tag.name)} />
            ))}
            {newName !== "" && (
              <Chip icon={PlusIcon} label={t("tags.create", { tag: hashed({ name: newName }) })} onPress={() => add(typed)} />
            )}
          </ChipRow>
        </View>
      )}
      <Button label={t("common.done")} onPress={finish} />
    </Sheet>
  );
}
