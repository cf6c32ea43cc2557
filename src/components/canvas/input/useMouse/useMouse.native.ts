import { useRef, type RefObject } from "react";
import type { View } from "react-native";

import type { Pilot } from "../../camera/useCamera";
import type { Modifier } from "../useHandling";

/** A phone's pointer arrives as touches. */
export const useMouse = (_surface: RefObject<View | null>, _pilot: Pilot): RefObject<Modifier> => useRef<Modifier>(null);
