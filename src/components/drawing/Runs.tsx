import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import type { Run } from "@/domain/drawing/picture";

export function Runs({ runs }: { runs: readonly Run[] }): ReactElement[] {
  return runs.map(({ path, color, width }, index) => (
    <Path key={index} d={path} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round" />
  ));
}
