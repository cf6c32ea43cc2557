import { useEffect, useLayoutEffect, useRef, type ReactElement } from "react";
import { Modal } from "react-native";

import type { LayerProps } from "./props";

export function Layer({ label, onDismiss, children }: LayerProps): ReactElement {
  // A layer that closes gives the focus back to its opener, even from the field of the layer that takes its place.
  const field = useRef<HTMLElement>(null);
  useLayoutEffect(() => void (field.current = document.querySelector("[aria-modal] :focus")), []);
  useEffect(() => field.current?.focus(), []);

  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
