import { useEffect, useRef, type CSSProperties, type ReactElement } from "react";

import { clamp, type ScreenPoint } from "@/domain/canvas/geometry";
import { useStableCallback } from "@/hooks/useStableCallback";
import { t } from "@/libs/i18n";

import type { TouchSurfaceProps } from "./props";

const SURFACE: CSSProperties = { position: "absolute", inset: 0, touchAction: "none", userSelect: "none", cursor: "crosshair" };

/** The surface fills the window, so the window's coordinates are its own. */
const placeOf = ({ clientX, clientY }: MouseEvent): ScreenPoint => ({ x: clientX, y: clientY });

/** Uses the browser's own events: the gesture library drops the samples that arrive between two frames. */
export function TouchSurface({ pen, onAction }: TouchSurfaceProps): ReactElement {
  const surface = useRef<HTMLDivElement>(null);
  const touch = useStableCallback((fingers: ScreenPoint[], time: number) => onAction({ type: "touch", fingers, time, pen }));

  useEffect(() => {
    const element = surface.current;
    if (!element) return;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false, capture: true };
    const down = new Map<number, ScreenPoint>();

    const follow = (event: PointerEvent): void =>
      touch([...down.set(event.pointerId, placeOf(event)).values()], event.timeStamp);

    const press = (event: PointerEvent): void => {
      if (event.button !== 0) return;
      element.setPointerCapture(event.pointerId);
      follow(event);
    };
    const move = (event: PointerEvent): void => {
      if (down.has(event.pointerId)) [...(event.getCoalescedEvents?.() ?? []), event].forEach(follow);
    };
    const lift = (event: PointerEvent): void => {
      if (down.delete(event.pointerId)) touch([...down.values()], event.timeStamp);
    };
    const wheel = (event: WheelEvent): void => {
      event.preventDefault();
      const factor = Math.exp(-clamp(event.deltaY, -24, 24) / 100);
      if (event.ctrlKey || event.metaKey) onAction({ type: "zoom", at: placeOf(event), factor });
      else onAction({ type: "scroll", by: { x: event.deltaX, y: event.deltaY } });
    };
    const key = (event: KeyboardEvent): void => {
      if (!(event.ctrlKey || event.metaKey) || !/^[yz]$/i.test(event.key)) return;
      event.preventDefault();
      event.stopImmediatePropagation();
      onAction({ type: event.shiftKey || /y/i.test(event.key) ? "redo" : "undo" });
    };

    element.addEventListener("pointerdown", press, options);
    element.addEventListener("pointermove", move, options);
    element.addEventListener("pointerup", lift, options);
    element.addEventListener("pointercancel", lift, options);
    element.addEventListener("wheel", wheel, options);
    window.addEventListener("keydown", key, options);
    return () => listening.abort();
  }, [touch, onAction]);

  return <div ref={surface} role="img" aria-label={t("drawing.surface")} style={SURFACE} />;
}
