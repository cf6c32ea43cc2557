import { withTimeout } from "es-toolkit/promise";
import { createElement, useRef, useState, type ElementType, type ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import Svg, { Circle, G, Image, Path, Rect, Text, TSpan } from "react-native-svg";

import type { SvgElement } from "@/domain/transfer/picture/svg";
import { fileFromDataUri } from "@/libs/files/dataUri";

import type { Rasteriser } from "./props";

const COMPONENTS: Record<SvgElement["tag"], ElementType> = {
  svg: Svg,
  g: G,
  rect: Rect,
  circle: Circle,
  path: Path,
  text: Text,
  tspan: TSpan,
  image: Image,
};
/** Thumbnails are decoded after the first drawing. */
const SETTLE_MS = 500;
const GIVE_UP_MS = 60_000;

const drawn = (node: SvgElement | string): ReactNode =>
  typeof node === "string" ? node : createElement(COMPONENTS[node.tag], node.props, ...node.children.map(drawn));

/** A phone makes a bitmap only of a view that is mounted, so the picture is mounted behind a window of one point. */
export function useRasteriser(): Rasteriser {
  const [job, setJob] = useState<{ svg: SvgElement; done(base64: string): void }>();
  const view = useRef<Svg>(null);

  const pngOf: Rasteriser["pngOf"] = (svg) =>
    withTimeout(() => new Promise<string>((done) => setJob({ svg, done })), GIVE_UP_MS)
      .then((base64) => fileFromDataUri(`data:image/png;base64,${base64}`, ""))
      .finally(() => setJob(undefined));

  const stage = job ? (
    <Portal>
      <View aria-hidden style={styles.window} onLayout={() => setTimeout(() => view.current?.toDataURL(job.done), SETTLE_MS)}>
        <Svg
          ref={view}
          viewBox={String(job.svg.props.viewBox)}
          width={Number(job.svg.props.width) / PixelRatio.get()}
          height={Number(job.svg.props.height) / PixelRatio.get()}
        >
          {drawn({ ...job.svg, tag: "g", props: {} })}
        </Svg>
      </View>
    </Portal>
  ) : null;
  return { pngOf, stage };
}

const styles = StyleSheet.create({
  window: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
});
