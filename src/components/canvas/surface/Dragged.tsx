import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedReaction, useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { resized, SIZE_STEP } from "@/domain/canvas/arrange";
import { isCard, type Content, type Item } from "@/domain/canvas/content";

import type { Rig } from "../camera/rig";
import type { Scene } from "../camera/useScene";
import { inBrowser } from "../inBrowser";
import { Arrows, StretchedArrows } from "./Arrows";
import { Cards } from "./Cards";
import { FrameNames, Frames } from "./Frames";

/** More connectors than this are not redrawn on every frame; they show again at the drop. */
const MOST_STRETCHED = 200;

interface Props {
  content: Content;
  scene: Scene;
  marked: ReadonlySet<string>;
  rig: Rig;
}

function Lifted({ content: { faces, frames, arrows }, scene, marked, rig }: Props): ReactElement {
  return (
    <>
      <Frames frames={frames} scene={scene} marked={marked} />
      <Arrows arrows={arrows} scene={scene} />
      <Cards faces={faces} scene={scene} marked={marked} lifted />
      <FrameNames frames={frames} scene={scene} zoom={rig.zoom} />
    </>
  );
}

/** What is being moved, as one layer that follows the finger. */
export function Carried({ content, lifted, ...props }: Props & { lifted: ReadonlySet<string> }): ReactElement {
  const { dragged } = props.rig;
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: dragged.get().x }, { translateY: dragged.get().y }] }));
  const { carried, stretched } = useMemo(() => {
    const isLifted = ({ id }: Item): boolean => lifted.has(id);
    const arrows = content.arrows.filter(({ from, to }) => isLifted(from) && isLifted(to));
    return {
      carried: { faces: content.faces.filter(isLifted), frames: content.frames.filter(isLifted), arrows },
      stretched: content.arrows.filter(({ from, to }) => isLifted(from) !== isLifted(to)).slice(0, MOST_STRETCHED),
    };
  }, [content, lifted]);

  return (
    <>
      {stretched.length > 0 && (
        <View style={styles.layer}>
          <StretchedArrows arrows={stretched} scene={props.scene} lifted={lifted} dragged={dragged} />
        </View>
      )}
      <Animated.View style={[styles.layer, following]}>
        <Lifted {...props} content={carried} />
      </Animated.View>
    </>
  );
}

/** The one item whose corner is being pulled. It alone is rendered at each step of its size, so that its words reflow. */
export function Resizing({ content, item, ...props }: Props & { item: Item }): ReactElement {
  const { dragged } = props.rig;
  const [pull, setPull] = useState({ x: 0, y: 0 });
  useAnimatedReaction(
    () => ({ x: SIZE_STEP * Math.round(dragged.get().x / SIZE_STEP), y: SIZE_STEP * Math.round(dragged.get().y / SIZE_STEP) }),
    (now, last) => {
      if (now.x !== last?.x || now.y !== last.y) scheduleOnRN(setPull, now);
    }
  );

  const sized = { ...item, ...resized(item, pull) };
  const endOf = (end: Item): Item => (end.id === item.id ? sized : end);
  const arrows = content.arrows
    .filter(({ from, to }) => from.id === item.id || to.id === item.id)
    .map((arrow) => ({ ...arrow, from: endOf(arrow.from), to: endOf(arrow.to) }));
  return (
    <Lifted
      {...props}
      content={isCard(sized) ? { faces: [sized], frames: [], arrows } : { faces: [], frames: [sized], arrows }}
    />
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", left: 0, top: 0, ...inBrowser({ willChange: "transform" }) },
});
