import type { ReactElement } from "react";
import { Modal } from "react-native";

import type { LayerProps } from "./props";

export function Layer({ label, onDismiss, children }: LayerProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
