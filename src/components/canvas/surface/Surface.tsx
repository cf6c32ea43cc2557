import { memo, useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { selectContent } from "@/store/canvas/content";
import { selectMarked } from "@/store/canvas/slice";

import type { Pilot } from "../camera/useCamera";
import { useScene } from "../camera/useScene";
import { inBrowser } from "../inBrowser";
import type { Drag } from "../input/drag";
import { Glass } from "../input/Glass";
import { useHandling } from "../input/useHandling";
import { Arrows } from "./Arrows";
import { Cards } from "./Cards";
import { Dots } from "./Dots";
import { Carried, Resizing } from "./Dragged";
import { FrameNames, Frames } from "./Frames";
import { Minimap } from "./Minimap";
import { SelectionBox } from "./SelectionBox";
import { World } from "./World";

function Board({ pilot, drag }: { pilot: Pilot; drag: Drag | null }): ReactElement {
  const content = useAppSelector(selectContent);
  const marked = useAppSelector(selectMarked);
  const scene = useScene(pilot);
  const lifted = drag?.lifted;
  const { frames, arrows } = useMemo(
    () =>
      lifted
        ? {
            frames: content.frames.filter(({ id }) => !lifted.has(id)),
            arrows: content.arrows.filter(({ from, to }) => !lifted.has(from.id) && !lifted.has(to.id)),
          }
        : content,
    [content, lifted]
  );
  const shared = { content, scene, marked, rig: pilot.rig };

  // A new origin gets a new layer, so that the cards' places and the layer's own change in the same frame.
  return (
    <World key={`${scene.origin.x} ${scene.origin.y}`} pilot={pilot} origin={scene.origin}>
      <Frames frames={frames} scene={scene} marked={marked} />
      <Arrows arrows={arrows} scene={scene} />
      <Cards faces={content.faces} scene={scene} marked={marked} absent={lifted} />
      <FrameNames frames={frames} scene={scene} zoom={pilot.rig.zoom} />
      {drag?.kind === "move" && <Carried {...shared} lifted={drag.lifted} />}
      {drag?.kind === "resize" && <Resizing {...shared} item={drag.item} />}
    </World>
  );
}

/** The board under glass. One view takes every touch, as Android drops those that fall outside a parent's bounds. */
export const Surface = memo(function Surface({ pilot }: { pilot: Pilot }): ReactElement {
  const { drag, onSignal } = useHandling(pilot);
  return (
    <Glass pilot={pilot} onSignal={onSignal} role="group" aria-label={t("canvas.name")} style={styles.surface}>
      <Dots pilot={pilot} />
      <Board pilot={pilot} drag={drag} />
      {drag?.kind === "box" && <SelectionBox pilot={pilot} from={drag.from} />}
      <Minimap pilot={pilot} />
    </Glass>
  );
});

const styles = StyleSheet.create({
  // A browser scrolls what is only hidden, when a card outside the view takes the focus.
  surface: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    ...inBrowser({
      overflow: "clip",
      contain: "strict",
      cursor: "grab",
      touchAction: "none",
      userSelect: "none",
      WebkitTouchCallout: "none",
    }),
  },
});
