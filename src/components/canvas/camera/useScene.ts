import { useState } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { seenBy, type Camera } from "@/domain/canvas/camera";
import { coverageFor, stillCovers, type Coverage } from "@/domain/canvas/coverage";
import type { BoardPoint } from "@/domain/canvas/geometry";
import { originFor, READABLE_ZOOM } from "@/domain/canvas/scene";
import { useStableCallback } from "@/hooks/useStableCallback";

import type { Pilot } from "./useCamera";

export interface Scene {
  /** Where every card shows, if only as a shape in its colour. */
  sketched: Coverage;
  /** Where cards are mounted. It waits for the end of a pinch that would mount them by the hundred. */
  mounted: Coverage;
  origin: BoardPoint;
  /** The zoom at which the camera last stood still. */
  restingZoom: number;
}

const MOUNTS_DURING_PINCH_FROM = 0.7;

/** What to draw. It changes when the camera nears the edge of what is drawn or comes to rest, never on each frame. */
export function useScene({ rig, view, remember }: Pilot): Scene {
  const { camera, moving } = rig;
  const [scene, setScene] = useState((): Scene => {
    // The first frame has only what is in view. The margin follows it.
    const coverage = { region: seenBy(camera.get(), view), zoom: camera.get().zoom };
    return { sketched: coverage, mounted: coverage, origin: originFor(coverage), restingZoom: coverage.zoom };
  });
  const covered = useSharedValue(scene.sketched);

  const redraw = useStableCallback((coverage: Coverage, pinching: boolean, resting: Camera | null) => {
    setScene((last) => ({
      sketched: coverage,
      mounted: pinching && coverage.zoom >= READABLE_ZOOM && coverage.zoom < MOUNTS_DURING_PINCH_FROM ? last.mounted : coverage,
      origin: originFor(coverage, last.origin),
      restingZoom: resting?.zoom ?? last.restingZoom,
    }));
    if (resting) remember(resting);
  });

  useAnimatedReaction(
    () => ({ now: camera.get(), isMoving: moving.get() }),
    ({ now, isMoving }, last) => {
      const before = isMoving && last ? last.now : now;
      const cameToRest = !isMoving && last !== null && (last.isMoving || last.now !== now);
      if (!cameToRest && stillCovers(covered.get(), now, before, view)) return;
      const coverage = coverageFor(now, before, view);
      covered.set(coverage);
      scheduleOnRN(redraw, coverage, now.zoom !== before.zoom, cameToRest ? now : null);
    }
  );

  return scene;
}
