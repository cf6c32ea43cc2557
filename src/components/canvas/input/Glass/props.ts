import type { ViewProps } from "react-native";

import type { Pilot } from "../../camera/useCamera";
import type { SignalListener } from "../useHandling";

/** The one view that takes every touch on the canvas and hands it to the rig. */
export interface GlassProps extends ViewProps {
  pilot: Pilot;
  onSignal: SignalListener;
}
