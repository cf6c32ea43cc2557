import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TrashIcon } from "react-native-heroicons/outline";

import { ON_NOTE } from "@/constants/noteColors";
import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import type { Drawing } from "@/domain/records";
import { useAction } from "@/hooks/store";
import { useNoteParts } from "@/hooks/useNoteParts";
import { t } from "@/libs/i18n";
import { readDrawing, removeDrawing } from "@/store/drawing/actions";

import { IconButton } from "../ui/IconButton";
import { Touchable } from "../ui/Touchable";
import { DrawingLayer } from "./DrawingLayer";
import { DrawingPicture } from "./DrawingPicture";

/** A note's drawings in the editor. A tap opens one to be drawn on again. */
export function NoteDrawings({ noteId }: { noteId: string }): ReactElement {
  const act = useAction();
  const [editing, setEditing] = useState<Drawing>();
  const drawings = useNoteParts("drawings", noteId);

  return (
    <>
      {drawings?.map((drawing) => (
        <View key={drawing.id}>
          <Touchable
            aria-label={t("drawing.edit")}
            onPress={async () => setEditing(await act(readDrawing(drawing.id)))}
            style={styles.frame}
          >
            <DrawingPicture shapes={drawing.shapes} />
          </Touchable>
          <IconButton
            icon={TrashIcon}
            label={t("drawing.remove")}
            color={ON_NOTE.muted}
            onPress={() => act(removeDrawing(drawing.id))}
            style={styles.remove}
          />
        </View>
      ))}
      {editing && <DrawingLayer noteId={noteId} drawing={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: SPACE.sm,
    paddingRight: SIZE.target,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: ON_NOTE.chip,
  },
  remove: { position: "absolute", top: 0, right: 0 },
});
