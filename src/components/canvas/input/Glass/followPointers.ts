import type { ScreenPoint } from "@/domain/canvas/geometry";
import type { TouchInput } from "@/domain/canvas/touch";

import { feed } from "../../camera/rig";
import type { Pilot } from "../../camera/useCamera";
import type { Modifier, SignalListener } from "../useHandling";

/**
 * Hands a browser's fingers, pen and mouse to the rig, until the function that it gives is called. The gesture library's
 * web build tells neither buttons nor keys, loses a finger whose card is unmounted, and forces a layout on each move.
 */
export function followPointers(element: HTMLElement, { rig, view }: Pilot, onSignal: SignalListener): () => void {
  const listening = new AbortController();
  const on = <Name extends keyof WindowEventMap>(name: Name, listener: (event: WindowEventMap[Name]) => unknown): void =>
    window.addEventListener(name, listener, { signal: listening.signal, capture: true });

  const fingers = new Map<number, ScreenPoint>();
  let corner = { left: 0, top: 0 };
  let waitingFrame = 0;
  let spaceHeld = false;

  function send(kind: TouchInput["kind"], modifier?: Modifier): void {
    cancelAnimationFrame(waitingFrame);
    waitingFrame = 0;
    const signal = feed(rig, view, kind, [...fingers.values()]);
    if (signal) onSignal(signal, modifier);
  }

  function track({ pointerId, clientX, clientY }: PointerEvent): void {
    fingers.set(pointerId, { x: clientX - corner.left, y: clientY - corner.top });
  }

  function cancel(): void {
    fingers.clear();
    send("cancel");
  }

  on("keydown", ({ code }) => (spaceHeld ||= code === "Space"));
  on("keyup", () => (spaceHeld = false));

  on("pointerdown", (event) => {
    if (!element.contains(event.target as Node) || event.button > 1 || event.ctrlKey) return;
    if (waitingFrame) send("move");
    if (event.isPrimary) cancel();
    element.setPointerCapture(event.pointerId);
    corner = element.getBoundingClientRect();
    track(event);
    send("down", spaceHeld || event.button === 1 ? "pan" : event.shiftKey || event.metaKey ? "select" : undefined);
  });

  // Nothing else has a use for these moves, and React would look through the tree for a handler of each.
  on("touchmove", (event) => fingers.size > 0 && event.stopPropagation());
  on("pointermove", (event) => {
    if (!fingers.has(event.pointerId)) return;
    event.stopPropagation();
    track(event);
    // Each finger's move is an event of its own. A pinch takes them together, later in the same frame.
    if (fingers.size === 1) send("move");
    else waitingFrame ||= requestAnimationFrame(() => send("move"));
  });

  on("pointerup", ({ pointerId }) => {
    if (waitingFrame) send("move");
    if (fingers.delete(pointerId)) send("up");
  });
  on("pointercancel", ({ pointerId }) => fingers.has(pointerId) && cancel());

  return () => {
    listening.abort();
    cancel();
  };
}
