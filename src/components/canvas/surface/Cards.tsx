import { useMemo, type ReactElement } from "react";
import { Path } from "react-native-svg";

import { paperColor } from "@/constants/noteColors";
import { within } from "@/domain/canvas/nearby";
import { cardsToMount, densityAt, READABLE_ZOOM } from "@/domain/canvas/scene";
import { paperOf, sketchPaths, SMALLEST_MARK } from "@/domain/canvas/sketch";
import type { NoteFace } from "@/domain/notes/face";
import { useAppSelector } from "@/hooks/store";
import { usePalette } from "@/hooks/usePalette";
import { selectIsDimmed } from "@/store/tags/focus";

import type { Scene } from "../camera/useScene";
import { Card } from "../card/Card";
import { markOf } from "./Ring";
import { Sketch } from "./Sketch";

const DIMMED = 0.25;
const LIFTED_SHADOW = "0 14px 32px rgba(3, 8, 28, 0.45)";

interface Props {
  faces: readonly NoteFace[];
  scene: Scene;
  marked: ReadonlySet<string>;
  /** Cards that are drawn elsewhere for now. */
  absent?: ReadonlySet<string>;
  lifted?: boolean;
}

/** The cards in view: in full where they can be read or are few, and otherwise as one path for each colour. */
export function Cards({ faces, scene, marked, absent, lifted = false }: Props): ReactElement {
  const palette = usePalette();
  const isDimmed = useAppSelector(selectIsDimmed);
  const { sketched, origin, restingZoom } = scene;
  const mounted = useMemo(() => cardsToMount(faces, scene.mounted), [faces, scene.mounted]);

  const paths = useMemo(() => {
    const near = within(faces, sketched.region);
    const inFull = new Set(mounted.filter(({ height }) => height * sketched.zoom >= SMALLEST_MARK));
    const shows = (face: NoteFace): boolean => !inFull.has(face) && !absent?.has(face.id);
    const isRinged = (face: NoteFace): boolean =>
      marked.has(face.id) && !absent?.has(face.id) && (sketched.zoom < READABLE_ZOOM || shows(face));
    return {
      papers: [...sketchPaths(near, sketched, (face) => (shows(face) ? (isDimmed?.(face) ? "dimmed" : paperOf(face)) : null))],
      rings: marked.size > 0 ? sketchPaths(near, sketched, (face) => (isRinged(face) ? "ring" : null)).get("ring") : undefined,
    };
  }, [faces, mounted, sketched, marked, absent, isDimmed]);

  return (
    <>
      {(paths.papers.length > 0 || paths.rings !== undefined) && (
        <Sketch scene={scene}>
          {paths.rings !== undefined && (
            <Path d={paths.rings} fill="none" stroke={palette.text} strokeWidth={4} strokeLinejoin="round" />
          )}
          {paths.papers.map(([color, path]) => (
            <Path key={color} d={path} fill={color === "dimmed" ? palette.line : paperColor(color)} />
          ))}
        </Sketch>
      )}
      {mounted.map((face) => (
        <Card
          key={face.id}
          face={face}
          origin={origin}
          density={densityAt(restingZoom)}
          shadow={lifted ? LIFTED_SHADOW : palette.shadow}
          mark={markOf(face.id, marked)}
          opacity={isDimmed?.(face) ? DIMMED : 1}
          hidden={absent?.has(face.id) ?? false}
        />
      ))}
    </>
  );
}
