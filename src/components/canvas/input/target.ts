import type { ViewProps } from "react-native";

export const TARGET_PREFIX = "on-board-";

/**
 * Makes a view the button for a card, frame or connector. It has no handlers of its own: touches are looked up by
 * their place, and a browser's keys by this id.
 */
export const targetProps = (id: string, label: string): ViewProps => ({
  id: TARGET_PREFIX + id,
  accessible: true,
  role: "button",
  // When a modal returns the focus, react-native-web sets `tabindex="-1"` on a button that has no `tabindex`.
  tabIndex: 0,
  "aria-label": label,
});
