import { useEffect, type RefObject } from "react";
import type { View } from "react-native";

import { panned, toBoard, zoomedAbout } from "@/domain/canvas/camera";
import { clamp, type ScreenPoint } from "@/domain/canvas/geometry";
import { hitAt } from "@/domain/canvas/hit";
import { useAction, useAppDispatch, useAppStore } from "@/hooks/store";
import { selectContent } from "@/store/canvas/content";
import { menuSet } from "@/store/canvas/slice";
import { toggleTask } from "@/store/notes/actions";

import { nudge } from "../../camera/rig";
import type { Pilot } from "../../camera/useCamera";
import { choose, openMenuOf } from "../intents";
import { TARGET_PREFIX } from "../target";

const LINE_HEIGHT = 32;

/** The id of the item that an element stands for and, for a checkbox, its place in the checklist. */
function targetOf({ target }: Event): string[] {
  return target instanceof Element && target.id.startsWith(TARGET_PREFIX)
    ? target.id.slice(TARGET_PREFIX.length).split(":")
    : [];
}

/** What a browser adds to touch: the wheel and trackpad, the right button, and keyboard focus. */
export function useMouse(surface: RefObject<View | null>, pilot: Pilot): void {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const act = useAction();

  useEffect(() => {
    const { rig, view } = pilot;
    const element = surface.current as unknown as HTMLElement;
    const listening = new AbortController();
    const { signal } = listening;
    const on = <Name extends keyof HTMLElementEventMap>(
      name: Name,
      listener: (event: HTMLElementEventMap[Name]) => void
    ): void => element.addEventListener(name, listener, { signal, passive: false });
    const placeOf = ({ clientX, clientY }: MouseEvent): ScreenPoint => {
      const { left, top } = element.getBoundingClientRect();
      return { x: clientX - left, y: clientY - top };
    };

    // A card that took the focus from a click would open at the next Space, which is meant to pan.
    on("mousedown", (event) => {
      event.preventDefault();
      if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
    });

    // A click would follow the touch, on whatever the touch has just opened.
    on("touchend", (event) => event.cancelable && event.preventDefault());

    on("wheel", (event) => {
      event.preventDefault();
      const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : LINE_HEIGHT;
      const [x, y] = [event.deltaX * unit, event.deltaY * unit];
      const camera = rig.camera.get();
      // A trackpad's pinch arrives as a wheel with Ctrl, in far smaller steps than a mouse's notch.
      const zoom = camera.zoom * Math.exp(-clamp(y, -24, 24) / 100);
      if (event.ctrlKey || event.metaKey) nudge(rig, zoomedAbout(camera, view, placeOf(event), zoom, rig.lowestZoom.get()));
      else nudge(rig, panned(camera, event.shiftKey && x === 0 ? { x: y, y: 0 } : { x, y }));
    });

    on("contextmenu", (event) => {
      event.preventDefault();
      if (rig.touch.get().phase !== "idle") return;
      const at = toBoard(rig.camera.get(), view, placeOf(event));
      const hit = hitAt(selectContent(store.getState()), at, rig.zoom.get(), new Set());
      const id = targetOf(event)[0] ?? (hit?.item ? hit.item.id : hit?.arrow.id);
      if (id) dispatch(openMenuOf(id));
      else dispatch(menuSet({ kind: "board", at }));
    });

    // Only a key or a screen reader clicks an item: a pointer's click goes to the surface, which holds it.
    on("click", (event) => {
      const [id, task] = targetOf(event);
      if (id) void act(task ? toggleTask(id, Number(task)) : choose(id, { selecting: event.shiftKey }));
    });

    on("keyup", (event) => {
      const [id, task] = targetOf(event);
      if (id && task && event.key === " ") void act(toggleTask(id, Number(task)));
      const card = event.key === "Tab" && store.getState().openBoard.faces.find((face) => face.id === id);
      if (card) pilot.reveal(card);
    });

    return () => listening.abort();
  }, [surface, pilot, store, dispatch, act]);
}
