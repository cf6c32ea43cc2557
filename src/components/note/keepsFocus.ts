import { Platform } from "react-native";

/** Props for a bar whose buttons leave the caret and the keyboard where they are, as they do on a phone anyway. */
export const KEEPS_FOCUS: object = Platform.OS === "web" ? { onMouseDown: (event: Event) => event.preventDefault() } : {};
