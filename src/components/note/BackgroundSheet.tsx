import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CheckIcon, PhotoIcon } from "react-native-heroicons/outline";

import { ILLUSTRATION_NAMES } from "@/constants/illustrations";
import { ON_NOTE } from "@/constants/noteColors";
import { RADIUS, SPACE } from "@/constants/theme";
import { useAction, useAppDispatch } from "@/hooks/store";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { pickBackgroundPhoto } from "@/store/attachments/pick";
import { setBackground } from "@/store/editor/actions";
import type { OpenNote } from "@/store/editor/EditorSession";

import { Button } from "../ui/Button";
import { ColorGrid } from "../ui/ColorGrid";
import { ErrorText } from "../ui/ErrorText";
import { Icon } from "../ui/icons";
import { Sheet } from "../ui/Sheet";
import { Touchable } from "../ui/Touchable";
import { NoteBackground } from "./NoteBackground";

export function BackgroundSheet({ note, onClose }: { note: OpenNote; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const act = useAction();

  function choose(bgType: OpenNote["bgType"], bgValue: string): void {
    onClose();
    void act(setBackground(note.id, { bgType, bgValue }));
  }

  const photo = useSubmit(async () => {
    const fileKey = await dispatch(pickBackgroundPhoto());
    if (fileKey) choose("photo", fileKey);
  });
  const chosen = (type: OpenNote["bgType"]): string | null => (note.bgType === type ? note.bgValue : null);

  return (
    <Sheet title={t("editor.background")} onClose={onClose}>
      <ColorGrid value={chosen("color")} onChange={(color) => choose("color", color)} />
      <View role="radiogroup" aria-label={t("editor.illustration")} style={styles.grid}>
        {ILLUSTRATION_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`editor.illustrations.${name}`)}
            aria-checked={name === chosen("illustration")}
            onPress={() => choose("illustration", name)}
            style={styles.cell}
          >
            <View style={styles.picture}>
              <NoteBackground bgType="illustration" bgValue={name} />
              <View>{name === chosen("illustration") && <Icon glyph={CheckIcon} color={ON_NOTE.ink} strokeWidth={2.4} />}</View>
            </View>
          </Touchable>
        ))}
      </View>
      <Button kind="quiet" icon={PhotoIcon} label={t("editor.choosePhoto")} busy={photo.busy} onPress={photo.submit} />
      <ErrorText message={photo.error} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -SPACE.xs },
  cell: { width: "25%", padding: SPACE.xs },
  picture: { aspectRatio: 1.25, borderRadius: RADIUS.card, overflow: "hidden", alignItems: "center", justifyContent: "center" },
});
