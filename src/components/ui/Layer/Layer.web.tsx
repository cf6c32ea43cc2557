import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from "react";
import { Modal } from "react-native";

import type { LayerProps } from "./props";

export function Layer({ label, onDismiss, children }: LayerProps): ReactElement {
  // A layer that closes gives the focus back to its opener, even from the field of the layer that takes its place.
  const field = useRef<HTMLElement>(null);
  useLayoutEffect(() => void (field.current = document.querySelector("[aria-modal] :focus")), []);
  useEffect(() => field.current?.focus(), []);

  // Modal records its opener after an `autoFocus` field has taken the focus, and then has nothing to restore.
  const [opener] = useState(() => document.querySelector<HTMLElement>("button:focus"));
  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener?.focus();
    },
    [opener]
  );

  // Modal leaves the layer under it exposed to screen readers.
  useLayoutEffect(() => {
    const coveredLayer = [...document.querySelectorAll("[aria-modal]")].at(-2);
    coveredLayer?.setAttribute("inert", "");
    return () => coveredLayer?.removeAttribute("inert");
  }, []);

  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
