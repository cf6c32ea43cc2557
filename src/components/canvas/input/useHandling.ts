import { useEffect, useRef, useState } from "react";

import { doubleTapZoom, toBoard } from "@/domain/canvas/camera";
import { distance, type BoardPoint, type ScreenPoint } from "@/domain/canvas/geometry";
import { hitAt, needsHold, type Hit } from "@/domain/canvas/hit";
import { READABLE_ZOOM } from "@/domain/canvas/scene";
import type { Signal } from "@/domain/canvas/touch";
import { useAction, useAppDispatch, useAppStore } from "@/hooks/store";
import { useStableCallback } from "@/hooks/useStableCallback";
import { tick } from "@/libs/haptics";
import { selectContent } from "@/store/canvas/content";
import { menuSet, selectionSet, selectIsChoosing, selectMarked, selectSelection } from "@/store/canvas/slice";
import { toggleTask } from "@/store/notes/actions";

import { openConflict } from "../../history/openHistory";
import type { Pilot } from "../camera/useCamera";
import { dragFrom, finishDrag, type Drag } from "./drag";
import { choose, openMenuOf } from "./intents";

/** What a key or a mouse button that is held makes of a press. */
export type Modifier = "pan" | "select";
export type SignalListener = (signal: Signal, modifier?: Modifier) => void;

interface Press {
  point: BoardPoint;
  hit: Hit | null;
  modifier?: Modifier;
  /** Whether what was hit is dragged without being held first. */
  follows: boolean;
  isSecondTap: boolean;
  held?: boolean;
  drag?: Drag;
}

const HOLD_MS = 480;
const DOUBLE_TAP = { ms: 300, reach: 40 };

/** Gives the rig's signals their meaning on the board. */
export function useHandling(pilot: Pilot): { drag: Drag | null; onSignal: SignalListener } {
  const { rig, view } = pilot;
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const act = useAction();
  const [drag, setDrag] = useState<Drag | null>(null);
  const pressed = useRef<Press | null>(null);
  const lastTap = useRef<{ at: ScreenPoint; time: number } | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);

  function onPress(at: ScreenPoint, time: number, modifier?: Modifier): void {
    const state = store.getState();
    const camera = rig.camera.get();
    const point = toBoard(camera, view, at);
    const hit = modifier === "pan" ? null : hitAt(selectContent(state), point, camera.zoom, selectMarked(state));
    const boxes = modifier ? modifier === "select" : selectSelection(state) !== null;
    const follows =
      hit?.item !== undefined && (selectMarked(state).has(hit.item.id) || !needsHold(hit, selectContent(state), camera, view));
    rig.grab.set(follows || boxes ? "thing" : "view");

    const first = lastTap.current;
    const isSecondTap = first !== null && time - first.time < DOUBLE_TAP.ms && distance(first.at, at) < DOUBLE_TAP.reach;
    const press = { point, hit, modifier, follows, isSecondTap };
    pressed.current = press;
    lastTap.current = null;
    timer.current = setTimeout(() => {
      pressed.current = { ...press, held: true };
      tick();
      if (!hit?.item) return;
      rig.grab.set("thing");
      dispatch(openMenuOf(hit.item.id));
    }, HOLD_MS);
  }

  function activate({ hit, modifier: held }: Press): void {
    const choosing = held === "select" || selectIsChoosing(store.getState());
    if (!hit) dispatch(selectionSet(null));
    else if (hit.part === "task" && !choosing) void act(toggleTask(hit.item.id, hit.index));
    else if (hit.part === "conflict" && !choosing) openConflict(hit.item);
    else void act(choose(hit.item ? hit.item.id : hit.arrow.id, { selecting: held === "select" }));
  }

  function onTap(press: Press, at: ScreenPoint, time: number): void {
    const { hit, held, point } = press;
    const { zoom } = rig.camera.get();
    if (press.modifier === "pan" || (held && hit?.item)) return;
    if (held && !hit) return void dispatch(menuSet({ kind: "board", at: point }));
    if (press.isSecondTap) return pilot.zoomTo(doubleTapZoom(zoom), at);

    // A card that can be read opens at once. Far out, the tap may be the first of two that zoom in.
    const mayZoom = zoom < READABLE_ZOOM && !press.modifier && selectSelection(store.getState()) === null;
    if (!hit || mayZoom) lastTap.current = { at, time };
    if (hit && mayZoom) timer.current = setTimeout(() => activate(press), DOUBLE_TAP.ms);
    else activate(press);
  }

  function onLift(press: Press): void {
    const begun = dragFrom(press.follows || press.held ? press.hit : null, press.point, store.getState());
    if (press.held) dispatch(menuSet(null));
    else tick();
    pressed.current = { ...press, drag: begun };
    setDrag(begun);
  }

  const onSignal = useStableCallback((signal: Signal, modifier?: Modifier) => {
    const press = pressed.current;
    clearTimeout(timer.current);
    pressed.current = null;
    if (press?.drag) setDrag(null);

    if (signal.kind === "press") onPress(signal.at, signal.time, modifier);
    else if (signal.kind === "tap" && press) onTap(press, signal.at, signal.time);
    else if (signal.kind === "lift" && press) onLift(press);
    else if (signal.kind === "drop" && press?.drag) void act(finishDrag(press.drag, signal.by));
  });

  return { drag, onSignal };
}
