import { minBy } from "es-toolkit/array";
import { useEffect, useMemo, useState } from "react";
import { makeMutable, useReducedMotion } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

import {
  fitting,
  lowestZoom,
  openingCamera,
  panned,
  revealing,
  zoomedAbout,
  type Camera,
  type Viewport,
} from "@/domain/canvas/camera";
import { distance, type BoardPoint, type Box, type ScreenPoint } from "@/domain/canvas/geometry";
import type { Grab, Touch } from "@/domain/canvas/touch";
import { LIMITS } from "@/domain/limits";
import { useAppSelector, useAppStore } from "@/hooks/store";
import { onLeaveFront } from "@/libs/foreground";
import { selectBounds } from "@/store/canvas/content";
import { viewportSaved } from "@/store/device/slice";
import { revealDone, selectNoteToReveal } from "@/store/openBoard/reveal";

import { glide, type Rig } from "./rig";

/** The camera, and the moves that buttons and keys ask of it. */
export interface Pilot {
  rig: Rig;
  view: Viewport;
  /** Where the camera is, or will be when its glide ends. */
  aimed(): Camera;
  remember(camera: Camera): void;
  panBy(by: ScreenPoint): void;
  zoomTo(zoom: number, about?: ScreenPoint): void;
  zoomBy(factor: number): void;
  reveal(box: Box): void;
  fitAll(): void;
  backToNotes(): void;
}

function rigAt(camera: Camera): Rig {
  return {
    camera: makeMutable(camera),
    zoom: makeMutable(camera.zoom),
    lowestZoom: makeMutable<number>(LIMITS.canvasZoom.min),
    moving: makeMutable(false),
    motion: makeMutable({ turn: 0 }),
    touch: makeMutable<Touch>({ phase: "idle" }),
    grab: makeMutable<Grab>("unknown"),
    dragged: makeMutable<BoardPoint>({ x: 0, y: 0 }),
  };
}

export function useCamera(boardId: string, view: Viewport): Pilot {
  const store = useAppStore();
  const bounds = useAppSelector(selectBounds);
  const noteToReveal = useAppSelector(selectNoteToReveal);
  const still = useReducedMotion();
  const [rig] = useState(() => rigAt(openingCamera(store.getState().device.viewports[boardId], bounds, view)));

  const pilot = useMemo((): Pilot => {
    const aimed = (): Camera => rig.motion.get().goal ?? rig.camera.get();
    const remember = ({ x, y, zoom }: Camera): void =>
      void store.dispatch(viewportSaved({ boardId, viewport: { x, y, zoom } }));
    const all = (): Camera => fitting(selectBounds(store.getState()), view);
    const goTo = (goal: Camera): void => {
      remember(goal);
      rig.motion.set({ turn: rig.motion.get().turn + 1, goal });
      scheduleOnUI(glide, rig, goal, still);
    };
    const zoomTo = (zoom: number, about: ScreenPoint = { x: view.width / 2, y: view.height / 2 }): void =>
      goTo(zoomedAbout(aimed(), view, about, zoom, rig.lowestZoom.get()));

    return {
      rig,
      view,
      aimed,
      remember,
      zoomTo,
      zoomBy: (factor) => zoomTo(aimed().zoom * factor),
      panBy: (by) => goTo(panned(aimed(), by)),
      reveal: (box) => {
        const from = aimed();
        const goal = revealing(box, from, view);
        if (goal !== from) goTo(goal);
      },
      fitAll: () => goTo(all()),
      backToNotes: () => {
        const from = aimed();
        const nearest = minBy(store.getState().openBoard.faces, (face) => distance(from, face));
        goTo(nearest && all().zoom < LIMITS.canvasZoom.min ? fitting(nearest, view) : all());
      },
    };
  }, [rig, view, store, boardId, still]);

  useEffect(() => {
    rig.lowestZoom.set(lowestZoom(bounds, view));
    // A board that has never been looked at shows its notes, also where they arrive after it was opened.
    if (!bounds || store.getState().device.viewports[boardId]) return;
    if (distance(fitting(bounds, view), pilot.aimed()) === 0) pilot.remember(pilot.aimed());
    else pilot.fitAll();
  }, [rig, pilot, bounds, view, store, boardId]);

  useEffect(() => {
    const card = noteToReveal === null ? undefined : store.getState().openBoard.faces.find(({ id }) => id === noteToReveal);
    if (!card) return;
    pilot.reveal(card);
    store.dispatch(revealDone());
  }, [noteToReveal, pilot, store]);

  useEffect(() => onLeaveFront(() => rig.moving.get() && pilot.remember(pilot.aimed())), [rig, pilot]);

  return pilot;
}
