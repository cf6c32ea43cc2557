import { clamp } from "es-toolkit/math";
import { useEffect, useState, type RefObject } from "react";
import type { FlatList } from "react-native";
import { useSharedValue, type SharedValue } from "react-native-reanimated";

import { useStableCallback } from "@/hooks/useStableCallback";
import { tick } from "@/libs/haptics";

/** The row in the hand: where it came from, where it would land, how far it has come and how tall it is. */
export interface Lifted {
  from: number;
  to: number;
  shift: number;
  pitch: number;
}

export interface RowDrag {
  lifted: SharedValue<Lifted | null>;
  /** True from the lift until just after the drop, when a browser still sends the row a click. */
  isBusy(): boolean;
  measured(sizes: { offset?: number; viewport?: number; content?: number }): void;
  lift(index: number, pitch: number, fingerY: number): void;
  move(fingerY: number): void;
  drop(completed: boolean): Promise<void>;
}

const SCROLL_PER_FRAME = 14;
const CLICK_FOLLOWS_WITHIN_MS = 100;

interface Host {
  count(): number;
  scrollTo(offset: number): void;
  onMove(from: number, to: number): Promise<unknown>;
}

function createRowDrag(lifted: SharedValue<Lifted | null>, host: Host): RowDrag {
  const list = { offset: 0, viewport: 0, content: 0 };
  let held: { from: number; pitch: number; origin: number; fingerY: number } | null = null;
  let frame = 0;
  let busyUntil = 0;

  function place(): Lifted | null {
    if (!held) return null;
    const { from, pitch, origin, fingerY } = held;
    const shift = clamp(fingerY + list.offset - origin, -from * pitch, (host.count() - 1 - from) * pitch);
    return { from, to: from + Math.round(shift / pitch), shift, pitch };
  }

  /** Each frame, the row follows the finger and the list scrolls for as long as the row overhangs it. */
  function follow(): void {
    const row = place();
    if (!row) return;
    lifted.set(row);
    const top = row.from * row.pitch + row.shift - list.offset;
    const overhang = Math.min(top, 0) + Math.max(top + row.pitch - list.viewport, 0);
    if (overhang !== 0) {
      list.offset = clamp(list.offset + clamp(overhang, -SCROLL_PER_FRAME, SCROLL_PER_FRAME), 0, list.content - list.viewport);
      host.scrollTo(list.offset);
    }
    frame = requestAnimationFrame(follow);
  }

  return {
    lifted,
    isBusy: () => held !== null || performance.now() < busyUntil,
    measured: (sizes) => void Object.assign(list, sizes),
    lift(from, pitch, fingerY) {
      held = { from, pitch, origin: fingerY + list.offset, fingerY };
      tick();
      follow();
    },
    move(fingerY) {
      if (held) held.fingerY = fingerY;
    },
    async drop(completed) {
      cancelAnimationFrame(frame);
      const row = place();
      if (!row) return;
      held = null;
      busyUntil = performance.now() + CLICK_FOLLOWS_WITHIN_MS;
      if (completed && row.to !== row.from) await host.onMove(row.from, row.to);
      lifted.set(null);
    },
  };
}

export function useRowDrag(list: RefObject<FlatList | null>, rows: number, onMove: Host["onMove"]): RowDrag {
  const lifted = useSharedValue<Lifted | null>(null);
  const host = {
    count: useStableCallback(() => rows),
    scrollTo: useStableCallback((offset: number) => list.current?.scrollToOffset({ offset, animated: false })),
    onMove: useStableCallback(onMove),
  };
  const [drag] = useState(() => createRowDrag(lifted, host));
  useEffect(() => () => void drag.drop(false), [drag]);
  return drag;
}
