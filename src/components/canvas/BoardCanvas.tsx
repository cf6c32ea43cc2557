import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { PencilSquareIcon } from "react-native-heroicons/outline";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_FONT_SCALE, SPACE } from "@/constants/theme";
import type { Size } from "@/domain/canvas/geometry";
import type { Board } from "@/domain/records";
import { useAction, useAppSelector } from "@/hooks/store";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { selectBounds } from "@/store/canvas/content";
import { selectIsChoosing } from "@/store/canvas/slice";

import { TagFocus } from "../tags/TagFocus";
import { EmptyState } from "../ui/EmptyState";
import { PLUS_CLEARANCE, PlusButton } from "../ui/PlusButton";
import { MaxFontScale } from "../ui/Text";
import { BackToNotes } from "./bars/BackToNotes";
import { TOP_CLEARANCE } from "./bars/Bar";
import { ChoosingBars } from "./bars/ChoosingBars";
import { TopBar } from "./bars/TopBar";
import { ViewBar } from "./bars/ViewBar";
import { useCamera } from "./camera/useCamera";
import { writeNewNote } from "./input/intents";
import { Keys } from "./input/Keys";
import { Menus } from "./menus/Menus";
import { NoteList } from "./NoteList";
import { Surface } from "./surface/Surface";

function OpenBoard({ boardId, width, height }: Size & { boardId: string }): ReactElement {
  const insets = useSafeAreaInsets();
  const bars = Math.max(insets.top + TOP_CLEARANCE, insets.bottom + PLUS_CLEARANCE);
  const pilot = useCamera(
    boardId,
    useMemo(() => ({ width, height, bars }), [width, height, bars])
  );
  const listed = useAppSelector((state) => state.device.listView);
  const isEmpty = useAppSelector((state) => (listed ? state.openBoard.faces.length === 0 : selectBounds(state) === null));
  const choosing = useAppSelector(selectIsChoosing);
  const act = useAction();
  const adding = useSubmit(() => act(writeNewNote(pilot.aimed())));

  return (
    <>
      {listed ? (
        <NoteList />
      ) : (
        <MaxFontScale value={MAX_FONT_SCALE.card}>
          <Surface pilot={pilot} />
        </MaxFontScale>
      )}
      {!listed && <BackToNotes pilot={pilot} boardId={boardId} />}
      {!listed && <TagFocus style={[styles.tagFocus, { top: insets.top + TOP_CLEARANCE, right: insets.right + SPACE.lg }]} />}
      {isEmpty && (
        <View style={styles.hint}>
          <EmptyState
            icon={PencilSquareIcon}
            color="butter"
            title={t("canvas.empty.title")}
            message={t("canvas.empty.message")}
          />
        </View>
      )}
      {!choosing && <ViewBar pilot={pilot} listed={listed} />}
      {!choosing && <PlusButton label={t("canvas.newNote")} onPress={adding.submit} />}
      <Menus pilot={pilot} boardId={boardId} />
      <Keys pilot={pilot} boardId={boardId} />
    </>
  );
}

export function BoardCanvas({ board }: { board: Board }): ReactElement {
  const boardId = useAppSelector((state) => state.openBoard.boardId);
  const choosing = useAppSelector(selectIsChoosing);
  const canvas = useRef<View>(null);
  const [size, setSize] = useState<Size | null>(null);

  // A screen that another covers has no size in a browser. The canvas then keeps the one that it had.
  const measured = ({ width, height }: Size): void =>
    void (
      width > 0 &&
      height > 0 &&
      setSize((last) => (last?.width === width && last.height === height ? last : { width, height }))
    );
  useLayoutEffect(() => {
    if (canvas.current) measured(canvas.current.getBoundingClientRect());
  }, []);

  return (
    <View ref={canvas} onLayout={({ nativeEvent }) => measured(nativeEvent.layout)} style={styles.canvas}>
      {choosing && size ? <ChoosingBars width={size.width} /> : <TopBar name={board.name} />}
      {size && boardId !== null && <OpenBoard key={boardId} boardId={boardId} {...size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  tagFocus: { position: "absolute" },
  hint: { position: "absolute", inset: 0, pointerEvents: "none" },
});
