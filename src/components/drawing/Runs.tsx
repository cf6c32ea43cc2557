import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import type { Run } from "@/domain/drawing/picture";

export function Runs({ runs }: { runs: readonly Run[] }): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {runs.map(({ path, color, width }, index) => (
        <Path key={index} d={path} fill="none" stroke={color} strokeWidth={width} />
      ))}
    </G>
  );
}
