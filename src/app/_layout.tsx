import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { Reminders } from "@/components/alarms/ringing/Reminders";
import { RecoveryScreen } from "@/components/feedback/Interruption";
import { NoticeBar } from "@/components/feedback/NoticeBar";
import { LockHost } from "@/components/lock/LockHost";
import { AppProvider } from "@/providers/AppProvider";
import { ThemeProvider } from "@/providers/ThemeProvider";

/** Whatever a link opens, the canvas lies under it. */
export const unstable_settings = { anchor: "index" };

const RAIL_ROUTES = ["boards", "favourites", "tags", "places", "trash"];

export function ErrorBoundary(): ReactElement {
  return (
    <ThemeProvider choice="system">
      <RecoveryScreen fault="crashed" />
    </ThemeProvider>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppProvider>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="index" />
            {RAIL_ROUTES.map((name) => (
              <Stack.Screen key={name} name={name} options={{ animation: "fade" }} />
            ))}
          </Stack>
          <NoticeBar />
          <Reminders />
          <LockHost />
        </AppProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
