import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { pictureOf, viewBoxOf } from "@/domain/drawing/picture";
import { parseShapes } from "@/domain/drawing/shapes";
import { t } from "@/libs/i18n";

import { Runs } from "./Runs";

const TALLEST = 360;

/** A stored drawing, to lie on its note's colour: at the size it was drawn, or smaller where that does not fit. */
export const DrawingPicture = memo(function DrawingPicture({ shapes }: { shapes: string }): ReactElement {
  const { box, runs } = pictureOf(parseShapes(shapes), TALLEST);
  const frame = { aspectRatio: box.width / box.height, maxWidth: box.width * Math.min(1, TALLEST / box.height) };
  return (
    <View accessible role="img" aria-label={t("drawing.name")} style={[styles.picture, frame]}>
      <Svg aria-hidden width="100%" height="100%" viewBox={viewBoxOf(box)}>
        <Runs runs={runs} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { width: "100%", alignSelf: "center" },
});
