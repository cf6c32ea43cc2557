import { setItems } from "expo-quick-actions";
import { useQuickActionCallback } from "expo-quick-actions/hooks";
import { router } from "expo-router";
import { useEffect } from "react";
import { Platform } from "react-native";

import { t } from "@/libs/i18n";

const ID = "newNote";

const follow = ({ id }: { id: string }): void => void (id === ID && router.navigate("/new"));

/** "New note", on a long press of the app's icon. */
export function NewNoteShortcut(): null {
  useEffect(() => void setItems([{ id: ID, title: t("canvas.newNote"), icon: Platform.select({ ios: "compose" }) }]), []);
  useQuickActionCallback(follow);
  return null;
}
