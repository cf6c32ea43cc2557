import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  ArrowUturnLeftIcon,
  ArrowUturnRightIcon,
  ChevronLeftIcon,
  EllipsisHorizontalIcon,
  SwatchIcon,
} from "react-native-heroicons/outline";

import { ON_NOTE } from "@/constants/noteColors";
import { SPACE } from "@/constants/theme";
import { useAction, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { setPinned } from "@/store/notes/actions";
import { selectNextStep, type Direction } from "@/store/undo/slice";

import { goBack } from "../navigation/goBack";
import { IconButton } from "../ui/IconButton";
import { PinIcon } from "../ui/icons";
import type { SheetName } from "./EditorSheet";
import { KEEPS_FOCUS } from "./keepsFocus";
import type { OpenEditor } from "./useOpenEditor";

function TravelButton({ editor, direction }: { editor: OpenEditor; direction: Direction }): ReactElement {
  const possible = useAppSelector((state) => selectNextStep(state, "editor", direction) !== undefined);
  const act = useAction();
  return (
    <IconButton
      icon={direction === "undo" ? ArrowUturnLeftIcon : ArrowUturnRightIcon}
      label={t(`common.${direction}`)}
      color={ON_NOTE.ink}
      disabled={!possible}
      onPress={() => act(() => editor.session.steps.travel(direction))}
    />
  );
}

export function EditorHeader({ editor, onSheet }: { editor: OpenEditor; onSheet: (sheet: SheetName) => void }): ReactElement {
  const { id, pinned } = editor.note;
  const act = useAction();
  return (
    <View style={styles.header} {...KEEPS_FOCUS}>
      <IconButton icon={ChevronLeftIcon} label={t("common.back")} color={ON_NOTE.ink} onPress={goBack} style={styles.back} />
      <TravelButton editor={editor} direction="undo" />
      <TravelButton editor={editor} direction="redo" />
      <IconButton
        icon={PinIcon}
        label={t(pinned ? "common.unpin" : "common.pin")}
        color={pinned ? ON_NOTE.onPin : ON_NOTE.ink}
        onPress={() => act(setPinned([id], !pinned))}
        style={pinned && styles.pinned}
      />
      <IconButton icon={SwatchIcon} label={t("editor.background")} color={ON_NOTE.ink} onPress={() => onSheet("background")} />
      <IconButton icon={EllipsisHorizontalIcon} label={t("editor.menu")} color={ON_NOTE.ink} onPress={() => onSheet("menu")} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", paddingHorizontal: SPACE.sm, paddingTop: SPACE.sm },
  back: { marginRight: "auto" },
  pinned: { backgroundColor: ON_NOTE.pin },
});
