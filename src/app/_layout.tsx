import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { AccountSwitch } from "@/components/account/AccountSwitch";
import { Reminders } from "@/components/alarms/ringing/Reminders";
import { NewNoteShortcut } from "@/components/canvas/NewNoteShortcut";
import { RecoveryScreen } from "@/components/feedback/Interruption";
import { NoticeBar } from "@/components/feedback/NoticeBar";
import { LockHost } from "@/components/lock/LockHost";
import { EditorHost } from "@/components/note/EditorHost";
import { ShareHost } from "@/components/share/ShareHost";
import { TopLayer } from "@/components/ui/TopLayer";
import { useIsWide } from "@/hooks/useIsWide";
import { AppProvider } from "@/providers/AppProvider";
import { ThemeProvider } from "@/providers/ThemeProvider";

/** Whatever a link opens, the canvas lies under it. */
export const unstable_settings = { anchor: "index" };

const RAIL_ROUTES = ["boards", "favourites", "tags", "places", "trash"];
/** Routes that show the rail only in a wide window. */
const WIDE_RAIL_ROUTES = ["calendar", "settings/index"];

// The canvas stays under the editor. On iOS a modal route would cover the editor itself, and every sheet.
const NOTE_ROUTE = {
  animation: "none",
  gestureEnabled: false,
  contentStyle: { backgroundColor: "transparent" },
  presentation: Platform.OS === "ios" ? "card" : "transparentModal",
} as const;

export function ErrorBoundary(): ReactElement {
  return (
    <ThemeProvider choice="system">
      <RecoveryScreen fault="crashed" />
    </ThemeProvider>
  );
}

export default function RootLayout(): ReactElement {
  const isWide = useIsWide();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppProvider>
          <TopLayer overlay={<Reminders />}>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Screen name="index" />
              {RAIL_ROUTES.map((name) => (
                <Stack.Screen key={name} name={name} options={{ animation: "fade" }} />
              ))}
              {WIDE_RAIL_ROUTES.map((name) => (
                <Stack.Screen key={name} name={name} options={{ animation: isWide ? "fade" : "default" }} />
              ))}
              <Stack.Screen name="note/[id]" options={NOTE_ROUTE} />
            </Stack>
            <EditorHost />
            <ShareHost />
            <NoticeBar />
            <AccountSwitch />
            <LockHost />
            <NewNoteShortcut />
          </TopLayer>
        </AppProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
