import { useMemo, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import Animated, { useAnimatedProps, type SharedValue } from "react-native-reanimated";
import { Path, type PathProps } from "react-native-svg";

import { FONT } from "@/constants/theme";
import { arrowPath, curveBetween } from "@/domain/canvas/arrows";
import type { Arrow, Item } from "@/domain/canvas/content";
import { shifted, type BoardPoint, type Box } from "@/domain/canvas/geometry";
import { ARROW_LABEL, arrowLabelBox } from "@/domain/canvas/hit";
import { within } from "@/domain/canvas/nearby";
import { labelsToMount } from "@/domain/canvas/scene";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import type { Scene } from "../camera/useScene";
import { targetProps } from "../input/target";
import { nameOf } from "../noteLabel";
import { Sketch } from "./Sketch";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props {
  arrows: readonly Arrow[];
  scene: Scene;
}

function useStroke({ sketched }: Scene): PathProps {
  const strokeWidth = Math.max(1, 2 * sketched.zoom);
  return { fill: "none", stroke: usePalette().muted, strokeWidth, strokeLinecap: "round", strokeLinejoin: "round" };
}

/** The middle of a connector. One with no label still has a button there, for a keyboard or a screen reader. */
function ArrowLabel({ arrow, origin }: { arrow: Arrow; origin: BoardPoint }): ReactElement {
  const palette = usePalette();
  const { x, y, width, height } = arrowLabelBox(arrow);
  const name = [arrow.label, t("canvas.connector.between", { from: nameOf(arrow.from), to: nameOf(arrow.to) })]
    .filter(Boolean)
    .join(", ");
  const backgroundColor = arrow.label ? palette.raised : undefined;
  return (
    <View
      {...targetProps(arrow.id, name)}
      style={[styles.label, { left: x - origin.x, top: y - origin.y, width, height, backgroundColor }]}
    >
      {arrow.label !== "" && (
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.words, { color: palette.text }]}>
          {arrow.label}
        </Text>
      )}
    </View>
  );
}

/** The connectors in view, as one path. */
export function Arrows({ arrows, scene }: Props): ReactElement | null {
  const stroke = useStroke(scene);
  const { sketched, mounted, origin } = scene;
  const path = useMemo(
    () =>
      within(arrows, sketched.region)
        .map(({ from, to }) => arrowPath(curveBetween(from, to), sketched.region, sketched.zoom))
        .join(""),
    [arrows, sketched]
  );
  const labels = useMemo(
    () => labelsToMount(arrows, mounted).map((arrow) => <ArrowLabel key={arrow.id} arrow={arrow} origin={origin} />),
    [arrows, mounted, origin]
  );
  if (!path) return null;
  return (
    <>
      <Sketch scene={scene}>
        <Path d={path} {...stroke} />
      </Sketch>
      {labels}
    </>
  );
}

/** The connectors of which one end is being dragged. */
export function StretchedArrows({
  arrows,
  scene,
  lifted,
  dragged,
}: Props & { lifted: ReadonlySet<string>; dragged: SharedValue<BoardPoint> }): ReactElement {
  const { region, zoom } = scene.sketched;
  const endOf = ({ id, x, y, width, height }: Item): Box & { moves: boolean } => ({
    x,
    y,
    width,
    height,
    moves: lifted.has(id),
  });
  const ends = arrows.map(({ from, to }) => [endOf(from), endOf(to)] as const);
  const following = useAnimatedProps(() => {
    const now = (end: Box & { moves: boolean }): Box => (end.moves ? { ...end, ...shifted(end, dragged.get()) } : end);
    return { d: ends.map(([from, to]) => arrowPath(curveBetween(now(from), now(to)), region, zoom)).join("") };
  });
  return (
    <Sketch scene={scene}>
      <AnimatedPath animatedProps={following} {...useStroke(scene)} />
    </Sketch>
  );
}

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    paddingHorizontal: ARROW_LABEL.padding,
    borderRadius: ARROW_LABEL.height / 2,
    justifyContent: "center",
    cursor: "pointer",
  },
  words: { fontFamily: FONT.semibold, fontSize: ARROW_LABEL.fontSize, textAlign: "center" },
});
