import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { paperColor } from "@/constants/noteColors";
import { RADIUS } from "@/constants/theme";
import { layOutCard } from "@/domain/canvas/cardLayout";
import { boundsOf, centreOf } from "@/domain/canvas/geometry";
import type { Board } from "@/domain/records";
import { useAction, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { createNote } from "@/store/notes/actions";

import { openNote } from "../navigation/openNote";
import { PlusButton } from "../ui/PlusButton";
import { Touchable } from "../ui/Touchable";
import { TopBar } from "./bars/TopBar";
import { CardWords } from "./card/CardWords";
import { noteLabel } from "./noteLabel";

export function BoardCanvas({ board }: { board: Board }): ReactElement {
  const faces = useAppSelector((state) => state.openBoard.faces).slice(0, 50);
  const act = useAction();
  const bounds = boundsOf(faces);
  const centre = bounds ? centreOf(bounds) : { x: 0, y: 0 };

  async function add(): Promise<void> {
    const note = await act(createNote());
    if (note) await act(openNote(note.id));
  }

  return (
    <View style={styles.canvas}>
      <View style={styles.world}>
        {faces.map((face) => (
          <Touchable
            key={face.id}
            aria-label={noteLabel(face)}
            onPress={() => act(openNote(face.id))}
            style={[
              styles.card,
              {
                left: face.x - centre.x,
                top: face.y - centre.y,
                width: face.width,
                height: face.height,
                backgroundColor: paperColor(face.bgValue),
              },
            ]}
          >
            <CardWords face={face} layout={layOutCard(face)} density={1} />
          </Touchable>
        ))}
      </View>
      <TopBar name={board.name} />
      <PlusButton label={t("canvas.newNote")} onPress={add} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: "hidden" },
  world: { position: "absolute", left: "50%", top: "50%" },
  card: { position: "absolute", borderRadius: RADIUS.card },
});
