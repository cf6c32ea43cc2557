import type { ReactElement } from "react";
import { Portal } from "react-native-paper";

import type { TopLayerProps } from "./props";

export function TopLayer({ overlay, children }: TopLayerProps): ReactElement {
  return (
    <>
      <Portal.Host>{children}</Portal.Host>
      {overlay}
    </>
  );
}
